import { MAX_STOP_COUNT } from '@domain/trips/plan';
import type { Arrival, PlanRequest, TripPlan } from '@domain/trips/plan';
import { getRangeKm } from '@domain/trips/vehicle';

import { findCandidates, getStopMinutes, isAvailable } from './candidates';
import type { Candidate } from './candidates';
import { describeStops } from './describeStops';
import { encodeRoute } from './encodeRoute';
import { findFirstGap } from './gap';
import { getArrivalFillPct, ORIGIN } from './legs';
import type { Waypoint } from './legs';
import { roundKm } from './route';
import type { Route } from './route';
import { selectStops } from './selectStops';
import type { StopProblem } from './selectStops';
import { findNearestStation } from './stationSnapshot';
import type { StationSnapshot } from './stationSnapshot';

interface PlanInput {
  request: PlanRequest;
  snapshot: StationSnapshot;
  fastestRoute: Route;
  /** Called only when the fastest route has a motorway and a gap. */
  findRouteWithoutMotorways: () => Route | null;
}

interface RouteProblem extends StopProblem {
  route: Route;
}

export function createTripPlan(input: PlanInput): TripPlan {
  const { origin, strategy = 'fewest_stops' } = input.request;
  const { route, ...tripProblem } = selectRoute(input);
  const gap = findFirstGap(tripProblem);
  // The stops up to a gap are those of a trip that ends where the usable gas does.
  const problem = gap ? { ...tripProblem, destination: gap.rangeLimit } : tripProblem;
  const stopsByStrategy = {
    fewest_stops: selectStops(problem, 'fewest_stops'),
    least_time: selectStops(problem, 'least_time'),
  };
  const savingMinutes =
    sumStopMinutes(stopsByStrategy.fewest_stops) - sumStopMinutes(stopsByStrategy.least_time);
  const stops = stopsByStrategy[strategy];
  const lastFill = stops.at(-1) ?? ORIGIN;
  const isTruncated = stops.length > MAX_STOP_COUNT;
  return {
    status: gap ? 'infeasible' : 'feasible',
    strategy,
    routeDistanceKm: roundKm(route.distanceKm),
    routePolyline: encodeRoute(route),
    driveMinutes: Math.round(route.driveMinutes),
    avoidsMotorways: route.avoidsMotorways,
    stops: describeStops(problem, stops),
    isTruncated,
    gap: gap && { fromKm: lastFill.kmFromStart, toKm: gap.toKm, shortfallKm: gap.shortfallKm },
    leastTimeSavingMinutes: Math.round(Math.max(0, savingMinutes)),
    arrival: gap || isTruncated ? null : describeArrival(input, problem, lastFill),
    nearestToOrigin: gap && lastFill === ORIGIN ? findNearestStation(origin, input.snapshot) : null,
  };
}

/** Tries each route without the stations reported unavailable, then each route with them. */
function selectRoute(input: PlanInput): RouteProblem {
  const fastest = createProblem(input, input.fastestRoute);
  const preferred = removeUnavailable(fastest);
  if (isFeasible(preferred)) return preferred;

  const hasMotorway = input.fastestRoute.segments.some((segment) => segment.isMotorway);
  const alternativeRoute = hasMotorway ? input.findRouteWithoutMotorways() : null;
  const alternatives = alternativeRoute ? [createProblem(input, alternativeRoute)] : [];
  const fallbacks = [...alternatives.map(removeUnavailable), fastest, ...alternatives];
  return fallbacks.find(isFeasible) ?? preferred;
}

function createProblem({ request, snapshot }: PlanInput, route: Route): RouteProblem {
  return {
    route,
    tank: { vehicle: request.vehicle, startFillPct: request.startFillPct },
    candidates: findCandidates(route, snapshot),
    destination: { kmFromStart: roundKm(route.distanceKm), distanceFromRouteKm: 0 },
  };
}

function removeUnavailable(problem: RouteProblem): RouteProblem {
  return { ...problem, candidates: problem.candidates.filter(isAvailable) };
}

function isFeasible(problem: StopProblem): boolean {
  return findFirstGap(problem) === null;
}

function sumStopMinutes(stops: Candidate[]): number {
  return stops.reduce((sum, stop) => sum + getStopMinutes(stop), 0);
}

function describeArrival(
  { request, snapshot }: PlanInput,
  { tank, destination }: StopProblem,
  lastFill: Waypoint,
): Arrival {
  const fillPct = getArrivalFillPct(tank, lastFill, destination);
  const nearestStation = findNearestStation(request.destination, snapshot);
  return {
    fillPct: Math.round(fillPct),
    nearestStation,
    // The reserve counts here: reaching a pump is what it is kept for.
    canReachNearestStation:
      nearestStation !== null && nearestStation.distanceKm <= getRangeKm(tank.vehicle, fillPct),
  };
}
