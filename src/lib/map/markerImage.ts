import { getWaitLevel, isReportedUnavailable } from '@domain/estimates/estimate';
import type { WaitEstimate } from '@domain/estimates/estimate';

/** The name of a pre-rendered marker picture. */
export type MarkerImage =
  | `wait-${number}`
  | `wait-${number}-warning`
  | 'unknown'
  | 'no-gas'
  | `cluster-${number}`
  | `stop-${number}`
  | 'endpoint';

export function getStationMarkerImage(estimate: WaitEstimate | undefined): MarkerImage {
  if (getWaitLevel(estimate) === 'no_gas') return 'no-gas';
  if (!estimate || estimate.minutes === null) return 'unknown';
  const { minutes } = estimate;
  return isReportedUnavailable(estimate) ? `wait-${minutes}-warning` : `wait-${minutes}`;
}
