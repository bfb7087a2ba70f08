import type { Coordinates } from '@domain/geo/coordinates';
import { findNearestStations } from '@domain/nearby/nearestStations';
import type { Station } from '@domain/stations/station';

/** The number of regions that iOS monitors for one app. */
const MAX_REGION_COUNT = 20;
const REGION_RADIUS_M = 150;

export interface ReminderRegion extends Coordinates {
  stationId: string;
  radiusM: number;
}

/** The regions around the stations nearest to `position`, nearest first. */
export function selectRegions(
  stations: readonly Station[],
  position: Coordinates,
): ReminderRegion[] {
  return findNearestStations(stations, position, { maxCount: MAX_REGION_COUNT }).map(
    ({ station: { id, lat, lng } }) => ({ stationId: id, lat, lng, radiusM: REGION_RADIUS_M }),
  );
}
