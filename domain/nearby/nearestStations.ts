import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { getDistanceKm } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';
import type { Station } from '@domain/stations/station';

import { memoizeByReference } from './memoizeByReference';

export const NEARBY_RADIUS_KM = 25;

export interface NearbyStation {
  station: Station;
  /** Great-circle distance. */
  distanceKm: number;
}

interface SearchLimits {
  maxCount?: number;
  maxDistanceKm?: number;
}

const getSpatialIndex = memoizeByReference((stations: readonly Station[]) => {
  const index = new KDBush(stations.length);
  for (const { lng, lat } of stations) index.add(lng, lat);
  return index.finish();
});

/**
 * Stations by increasing distance from `position`, without those whose status is `closed`.
 * The spatial index is built once for each `stations` array.
 */
export function findNearestStations(
  stations: readonly Station[],
  position: Coordinates,
  { maxCount, maxDistanceKm }: SearchLimits,
): NearbyStation[] {
  const isOperating = (index: number): boolean => stations[index].status !== 'closed';
  const { lng, lat } = position;
  return around(getSpatialIndex(stations), lng, lat, maxCount, maxDistanceKm, isOperating).map(
    (index) => ({ station: stations[index], distanceKm: getDistanceKm(position, stations[index]) }),
  );
}
