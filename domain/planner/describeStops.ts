import { MAX_STOP_COUNT } from '@domain/trips/plan';
import type { PlannedStop } from '@domain/trips/plan';

import { isAvailable } from './candidates';
import type { Candidate } from './candidates';
import { findMinimum } from './findMinimum';
import { canReach, getArrivalFillPct, getLegKm, getReachKm, ORIGIN } from './legs';
import type { StopProblem } from './selectStops';

/** Describes the first `MAX_STOP_COUNT` of `stops`. */
export function describeStops(problem: StopProblem, stops: Candidate[]): PlannedStop[] {
  return stops.slice(0, MAX_STOP_COUNT).map((stop, index) => {
    const backup = findBackup(problem, stops, index);
    return {
      stationId: stop.stationId,
      order: index + 1,
      kmFromStart: stop.kmFromStart,
      distanceFromRouteKm: stop.distanceFromRouteKm,
      arrivalFillPct: Math.round(getArrivalFillPct(problem.tank, stops[index - 1] ?? ORIGIN, stop)),
      driveMinutes: stop.driveMinutes,
      expectedWaitMinutes: stop.expectedWaitMinutes,
      expectedWaitSource: stop.expectedWaitSource,
      backup: backup ? { stationId: backup.stationId, kmFromStart: backup.kmFromStart } : null,
      warnings: stop.warnings,
    };
  });
}

/**
 * The usable station nearest to `stops[index]` that is reachable from the previous stop, preferring
 * one from which the rest of the plan still holds.
 */
function findBackup(
  { tank, candidates, destination }: StopProblem,
  stops: Candidate[],
  index: number,
): Candidate | undefined {
  const previous = stops[index - 1] ?? ORIGIN;
  const next = stops[index + 1] ?? destination;
  const alternatives = candidates.filter(
    (candidate) =>
      canReach(tank, previous, candidate) &&
      getReachKm(tank, candidate) > getReachKm(tank, previous) &&
      candidate.kmFromStart >= previous.kmFromStart &&
      isUsableOnArrival(candidate) &&
      !stops.includes(candidate),
  );
  const substitutes = alternatives.filter((candidate) => canReach(tank, candidate, next));
  return findMinimum(substitutes.length > 0 ? substitutes : alternatives, (candidate) =>
    getLegKm(stops[index], candidate),
  );
}

function isUsableOnArrival(candidate: Candidate): boolean {
  return isAvailable(candidate) && !candidate.warnings.includes('closed_on_arrival');
}
