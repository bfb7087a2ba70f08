import FlatQueue from 'flatqueue';

import { DEFAULT_WAIT_MINUTES } from '@domain/estimates/estimate';
import type { PlanStrategy } from '@domain/trips/plan';

import { getStopMinutes, isAvailable } from './candidates';
import type { Candidate } from './candidates';
import { findMinimum } from './findMinimum';
import { canReach, getReachKm, ORIGIN } from './legs';
import type { Tank, Waypoint } from './legs';
import { roundKm } from './route';

const WAIT_COMPARISON_WINDOW_KM = 10;

/** Exceeds the cost of any plan, so a plan has as few unavailable stations as possible. */
const UNAVAILABLE_COST = 1e9;

export interface StopProblem {
  tank: Tank;
  /** In ascending `kmFromStart`. */
  candidates: Candidate[];
  destination: Waypoint;
}

interface StrategyRules {
  /** An integer, so that equal sums compare as equal. */
  getStopCost: (candidate: Candidate) => number;
  /** Selects among next stops that lead to plans of equal cost, given the furthest first. */
  breakTie: (nextStops: Candidate[]) => Candidate | undefined;
}

const RULES_BY_STRATEGY: Record<PlanStrategy, StrategyRules> = {
  fewest_stops: { getStopCost: () => 1, breakTie: selectLowestWaitNearFurthest },
  least_time: {
    getStopCost: (candidate) => Math.round(getStopMinutes(candidate) * 60),
    breakTie: ([furthest]) => furthest,
  },
};

/** The optimal stops under `strategy`. `problem` must have no gap. */
export function selectStops(problem: StopProblem, strategy: PlanStrategy): Candidate[] {
  const { getStopCost, breakTie } = RULES_BY_STRATEGY[strategy];
  const remainingCosts = computeRemainingCosts(problem, getStopCost);
  const stops: Candidate[] = [];
  let waypoint = ORIGIN;
  while (!canReach(problem.tank, waypoint, problem.destination)) {
    const stop = breakTie(findOptimalNextStops(problem, waypoint, remainingCosts));
    if (!stop) throw new Error(`problem has a gap after kmFromStart ${waypoint.kmFromStart}`);
    stops.push(stop);
    waypoint = stop;
  }
  return stops;
}

/**
 * Maps each candidate from which the trip can be completed to the lowest cost of doing so, its own
 * stop included. Reach only decreases in this iteration order, so a waypoint that is out of reach
 * leaves the queue permanently, and the computation takes O(n log n).
 */
function computeRemainingCosts(
  { tank, candidates, destination }: StopProblem,
  getStopCost: StrategyRules['getStopCost'],
): Map<Candidate, number> {
  const remainingCosts = new Map<Candidate, number>();
  const nextWaypoints = new FlatQueue<Waypoint>();
  nextWaypoints.push(destination, 0);
  const candidatesByReach = [...candidates].sort(
    (first, second) => getReachKm(tank, second) - getReachKm(tank, first),
  );
  for (const candidate of candidatesByReach) {
    popWhile(nextWaypoints, (waypoint) => !canReach(tank, candidate, waypoint));
    const nextCost = nextWaypoints.peekValue();
    if (nextCost === undefined) break;
    const cost =
      nextCost + getStopCost(candidate) + (isAvailable(candidate) ? 0 : UNAVAILABLE_COST);
    remainingCosts.set(candidate, cost);
    nextWaypoints.push(candidate, cost);
  }
  return remainingCosts;
}

function popWhile(queue: FlatQueue<Waypoint>, predicate: (waypoint: Waypoint) => boolean): void {
  for (let head = queue.peek(); head && predicate(head); head = queue.peek()) queue.pop();
}

/** The reachable candidates with the lowest remaining cost, the furthest first. */
function findOptimalNextStops(
  { tank, candidates }: StopProblem,
  waypoint: Waypoint,
  remainingCosts: Map<Candidate, number>,
): Candidate[] {
  const reachable = candidates.filter((candidate) => canReach(tank, waypoint, candidate));
  const costs = reachable.map((candidate) => remainingCosts.get(candidate) ?? Infinity);
  const lowestCost = Math.min(...costs);
  return reachable.filter((candidate) => remainingCosts.get(candidate) === lowestCost).reverse();
}

function selectLowestWaitNearFurthest(nextStops: Candidate[]): Candidate | undefined {
  const [furthest] = nextStops;
  return findMinimum(
    nextStops.filter(
      ({ kmFromStart }) => roundKm(furthest.kmFromStart - kmFromStart) <= WAIT_COMPARISON_WINDOW_KM,
    ),
    ({ liveWaitMinutes }) => liveWaitMinutes ?? DEFAULT_WAIT_MINUTES,
  );
}
