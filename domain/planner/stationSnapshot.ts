import { isReportedUnavailable } from '@domain/estimates/estimate';
import type { WaitEstimate } from '@domain/estimates/estimate';
import type { TypicalWaits } from '@domain/estimates/typicalWaits';
import { getDistanceKm, ROAD_DISTANCE_FACTOR } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';
import { memoizeByReference } from '@domain/nearby/memoizeByReference';
import type { Station } from '@domain/stations/station';
import { HOUR_MS } from '@domain/time';
import type { NearestStation } from '@domain/trips/plan';

import { toPosition } from './line';
import { roundKm } from './route';
import { createSpatialIndex, findNearestItem } from './spatialIndex';

const NO_GAS_EXCLUSION_MS = 6 * HOUR_MS;

/** What is known about the stations at the departure time `now`. */
export interface StationSnapshot {
  stations: readonly Station[];
  estimatesByStationId: ReadonlyMap<string, WaitEstimate>;
  typicalWaitsByStationId: ReadonlyMap<string, TypicalWaits>;
  now: number;
}

const getStationIndex = memoizeByReference((stations: readonly Station[]) =>
  createSpatialIndex(stations.map((station) => [toPosition(station)])),
);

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
  if (stations.length === 0) return null;
  const nearestIndex = findNearestItem(getStationIndex(stations), {
    position: toPosition(point),
    maxDistanceKm: Infinity,
    getDistanceKm: (index) => getDistanceKm(point, stations[index]),
    isAllowed: (index) =>
      !isExcluded(stations[index], snapshot) &&
      !isReportedUnavailable(estimatesByStationId.get(stations[index].id)),
  });
  if (nearestIndex === null) return null;
  const station = stations[nearestIndex];
  return {
    stationId: station.id,
    distanceKm: roundKm(getDistanceKm(point, station) * ROAD_DISTANCE_FACTOR),
  };
}
