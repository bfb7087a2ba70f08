import { checkReportLocation } from '@domain/reports/locationCheck';

import { rankByFillTime } from './fastestFill';
import type { RankedStation, WaitSnapshot } from './fastestFill';
import type { NearbyStation } from './nearestStations';

type Recommendation =
  | ({ kind: 'atPump' } & NearbyStation)
  /** `nearest`: no available station has a live or a typical wait. */
  | ({ kind: 'fastest' | 'nearest' } & RankedStation)
  | { kind: 'noneAvailable' | 'noneNearby' };

/** What the map's card offers. `nearbyStations` is nearest first, from a fix of `accuracyM`. */
export function getRecommendation(
  nearbyStations: readonly NearbyStation[],
  accuracyM: number | null,
  snapshot: WaitSnapshot,
): Recommendation {
  if (nearbyStations.length === 0) return { kind: 'noneNearby' };
  const [nearest] = nearbyStations;
  const canReport = checkReportLocation(nearest.distanceKm * 1000, accuracyM ?? Infinity) === null;
  if (canReport) return { kind: 'atPump', ...nearest };

  const candidates = rankByFillTime(nearbyStations, snapshot).filter(
    ({ isRecommendable }) => isRecommendable,
  );
  if (candidates.length === 0) return { kind: 'noneAvailable' };
  const hasWaitData = candidates.some(({ waitSource }) => waitSource !== 'default');
  return { kind: hasWaitData ? 'fastest' : 'nearest', ...candidates[0] };
}
