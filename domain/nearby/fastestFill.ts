import { getWaitLevel, isReportedUnavailable } from '@domain/estimates/estimate';
import type { WaitEstimate } from '@domain/estimates/estimate';
import { getExpectedWait, type WaitSource } from '@domain/estimates/expectedWait';
import { ROAD_DISTANCE_FACTOR } from '@domain/geo/coordinates';
import { getDriveMinutes, LOCAL_SPEED_KMH } from '@domain/geo/driveTime';
import { getOpenState } from '@domain/stations/openingHours';
import type { Station } from '@domain/stations/station';
import { MINUTE_MS } from '@domain/time';

import type { NearbyStation } from './nearestStations';

/** What is known about the waits at the time `now`. */
export interface WaitSnapshot {
  estimatesByStationId: Readonly<Record<string, WaitEstimate | undefined>>;
  typicalMinutesByStationId: Readonly<Record<string, number | undefined>>;
  now: number;
}

export interface RankedStation extends NearbyStation {
  /** Approximate drive time plus expected wait, in whole minutes. */
  totalMinutes: number;
  waitSource: WaitSource;
  /** False when the station is closed now or on arrival, has no gas or is reported unavailable. */
  isRecommendable: boolean;
}

/** Recommendable stations first, then by total minutes; equal totals list the nearer one first. */
export function rankByFillTime(
  nearbyStations: readonly NearbyStation[],
  snapshot: WaitSnapshot,
): RankedStation[] {
  return nearbyStations
    .map((nearbyStation) => toRankedStation(nearbyStation, snapshot))
    .sort(
      (first, second) =>
        Number(second.isRecommendable) - Number(first.isRecommendable) ||
        first.totalMinutes - second.totalMinutes ||
        first.distanceKm - second.distanceKm,
    );
}

/** False when the opening hours or the reports say that `station` cannot fill a vehicle at `time`. */
export function isAvailable(
  station: Station,
  estimate: WaitEstimate | undefined,
  time: number,
): boolean {
  if (getWaitLevel(estimate) === 'no_gas' || isReportedUnavailable(estimate)) return false;
  return getOpenState(station.hours, time) !== 'closed';
}

function toRankedStation(
  { station, distanceKm }: NearbyStation,
  snapshot: WaitSnapshot,
): RankedStation {
  const { estimatesByStationId, now } = snapshot;
  const estimate = estimatesByStationId[station.id];
  const driveMinutes = Math.ceil(
    getDriveMinutes(distanceKm * ROAD_DISTANCE_FACTOR, LOCAL_SPEED_KMH),
  );
  const typicalMinutes = snapshot.typicalMinutesByStationId[station.id];
  const { minutes, source: waitSource } = getExpectedWait(estimate?.minutes, typicalMinutes);
  const isRecommendable =
    isAvailable(station, estimate, now) &&
    isAvailable(station, estimate, now + driveMinutes * MINUTE_MS);
  return { station, distanceKm, totalMinutes: driveMinutes + minutes, waitSource, isRecommendable };
}
