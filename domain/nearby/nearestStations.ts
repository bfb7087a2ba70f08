import { getDistanceKm } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';
import { createPointIndex } from '@domain/geo/pointIndex';
import type { NearestQuery } from '@domain/geo/pointIndex';
import { memoizeByReference } from '@domain/memoize';
import type { Station } from '@domain/stations/station';

export const NEARBY_RADIUS_KM = 25;

export interface NearbyStation {
  station: Station;
  /** Great-circle distance. */
  distanceKm: number;
}

const getStationIndex = memoizeByReference(createPointIndex<Station>);

/**
 * Stations by increasing distance from `position`, without those whose status is `closed`.
 * The spatial index is built once for each `stations` array.
 */
export function findNearestStations(
  stations: readonly Station[],
  position: Coordinates,
  { predicate = () => true, ...limits }: NearestQuery<Station>,
): NearbyStation[] {
  const isMatch = (station: Station): boolean => station.status !== 'closed' && predicate(station);
  return getStationIndex(stations)
    .findNearest(position, { ...limits, predicate: isMatch })
    .map((station) => ({ station, distanceKm: getDistanceKm(position, station) }));
}
