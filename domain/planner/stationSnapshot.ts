import { isReportedUnavailable } from '@domain/estimates/estimate';
import type { WaitEstimate } from '@domain/estimates/estimate';
import type { TypicalWaits } from '@domain/estimates/typicalWaits';
import { ROAD_DISTANCE_FACTOR } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';
import { findNearestStations } from '@domain/nearby/nearestStations';
import type { Station } from '@domain/stations/station';
import { HOUR_MS } from '@domain/time';
import type { NearestStation } from '@domain/trips/plan';

import { roundKm } from './route';

const NO_GAS_EXCLUSION_MS = 6 * HOUR_MS;

/** What is known about the stations at the departure time `now`. */
export interface StationSnapshot {
  stations: readonly Station[];
  estimatesByStationId: ReadonlyMap<string, WaitEstimate>;
  typicalWaitsByStationId: ReadonlyMap<string, TypicalWaits>;
  now: number;
}

/** Whether `station` is closed or has a no-gas state under 6 h old. */
export function isExcluded(station: Station, snapshot: StationSnapshot): boolean {
  if (station.status === 'closed') return true;
  const noGasReportedAt = snapshot.estimatesByStationId.get(station.id)?.noGasReportedAt ?? null;
  return noGasReportedAt !== null && snapshot.now - noGasReportedAt < NO_GAS_EXCLUSION_MS;
}

/** The nearest station to `point` that is neither excluded nor reported unavailable. */
export function findNearestStation(
  point: Coordinates,
  snapshot: StationSnapshot,
): NearestStation | null {
  const { stations, estimatesByStationId } = snapshot;
  const predicate = (station: Station): boolean =>
    !isExcluded(station, snapshot) && !isReportedUnavailable(estimatesByStationId.get(station.id));
  const nearest = findNearestStations(stations, point, { maxCount: 1, predicate }).at(0);
  if (!nearest) return null;
  const distanceKm = roundKm(nearest.distanceKm * ROAD_DISTANCE_FACTOR);
  return { stationId: nearest.station.id, distanceKm };
}
