import type { RejectionReason } from './report';

export const MAX_REPORT_DISTANCE_M = 300;
const MAX_REPORT_ACCURACY_M = 100;

export type LocationRejectionReason = Extract<
  RejectionReason,
  'distance_exceeded' | 'low_accuracy'
>;

/** Returns `null` when the location passes. The app and the server both run this check. */
export function checkReportLocation(
  distanceM: number,
  accuracyM: number,
): LocationRejectionReason | null {
  if (accuracyM > MAX_REPORT_ACCURACY_M) return 'low_accuracy';
  if (distanceM > MAX_REPORT_DISTANCE_M) return 'distance_exceeded';
  return null;
}
