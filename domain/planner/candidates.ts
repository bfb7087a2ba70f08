import { getExpectedWait } from '@domain/estimates/expectedWait';
import { getTypicalMinutes } from '@domain/estimates/typicalWaits';
import { getDriveMinutes, LOCAL_SPEED_KMH } from '@domain/geo/driveTime';
import type { Station } from '@domain/stations/station';
import { MINUTE_MS } from '@domain/time';
import type { PlannedStop } from '@domain/trips/plan';
import { getStopWarnings } from '@domain/trips/stopWarnings';

import type { Route } from './route';
import { createRouteLocator } from './routeLocator';
import type { RouteLocation } from './routeLocator';
import { isExcluded } from './stationSnapshot';
import type { StationSnapshot } from './stationSnapshot';

const MAX_LIVE_DRIVE_MINUTES = 60;
const FILL_MINUTES = 5;

/** A station at which a trip can stop. */
export interface Candidate extends Omit<PlannedStop, 'order' | 'arrivalFillPct' | 'backup'> {
  /** The live estimate, however distant the station is. */
  liveWaitMinutes: number | null;
}

/** The candidates along `route`, in ascending `kmFromStart`. */
export function findCandidates(route: Route, snapshot: StationSnapshot): Candidate[] {
  const locateStation = createRouteLocator(route);
  const candidates: Candidate[] = [];
  for (const station of snapshot.stations) {
    const location = locateStation(station);
    if (location && !isExcluded(station, snapshot)) {
      candidates.push(createCandidate(station, location, snapshot));
    }
  }
  return candidates.sort((first, second) => first.kmFromStart - second.kmFromStart);
}

export function isAvailable({ warnings }: Candidate): boolean {
  return !warnings.includes('reported_unavailable');
}

/** The time that a stop adds to the trip: the wait, the fill and the detour both ways. */
export function getStopMinutes({ expectedWaitMinutes, distanceFromRouteKm }: Candidate): number {
  const detourMinutes = getDriveMinutes(2 * distanceFromRouteKm, LOCAL_SPEED_KMH);
  return expectedWaitMinutes + FILL_MINUTES + detourMinutes;
}

function createCandidate(
  station: Station,
  location: RouteLocation,
  snapshot: StationSnapshot,
): Candidate {
  const { kmFromStart, distanceFromRouteKm } = location;
  const driveMinutes = Math.round(
    location.driveMinutes + getDriveMinutes(distanceFromRouteKm, LOCAL_SPEED_KMH),
  );
  const arrivalTime = snapshot.now + driveMinutes * MINUTE_MS;
  const estimate = snapshot.estimatesByStationId.get(station.id);
  const liveWaitMinutes = estimate?.minutes ?? null;
  const expectedWait = getExpectedWait(
    driveMinutes <= MAX_LIVE_DRIVE_MINUTES ? liveWaitMinutes : null,
    getTypicalMinutes(snapshot.typicalWaitsByStationId.get(station.id), arrivalTime),
  );
  return {
    stationId: station.id,
    kmFromStart,
    distanceFromRouteKm,
    driveMinutes,
    liveWaitMinutes,
    warnings: getStopWarnings(station, estimate, arrivalTime),
    expectedWaitMinutes: expectedWait.minutes,
    expectedWaitSource: expectedWait.source,
  };
}
