import type { RouteGap } from '@domain/trips/plan';

import { canReach, getReachKm, getRequiredReachKm, ORIGIN } from './legs';
import type { Waypoint } from './legs';
import { roundKm } from './route';
import type { StopProblem } from './selectStops';

/** A shortfall is never displayed as 0 km. */
const MIN_SHORTFALL_KM = 0.1;

interface FirstGap extends Omit<RouteGap, 'fromKm'> {
  /** The furthest point of the route that any sequence of stops reaches. */
  rangeLimit: Waypoint;
}

/** The first leg that no sequence of stops can cover, or `null` when the trip is feasible. */
export function findFirstGap({ tank, candidates, destination }: StopProblem): FirstGap | null {
  const waypoints = [destination, ...candidates].sort(
    (first, second) => getRequiredReachKm(first) - getRequiredReachKm(second),
  );
  let lastFill = ORIGIN;
  for (const waypoint of waypoints.slice(0, waypoints.indexOf(destination) + 1)) {
    const reachKm = getReachKm(tank, lastFill);
    if (!canReach(tank, lastFill, waypoint)) {
      return {
        toKm: waypoint.kmFromStart,
        shortfallKm: Math.max(MIN_SHORTFALL_KM, roundKm(getRequiredReachKm(waypoint) - reachKm)),
        rangeLimit: { kmFromStart: reachKm, distanceFromRouteKm: 0 },
      };
    }
    if (getReachKm(tank, waypoint) > reachKm) lastFill = waypoint;
  }
  return null;
}
