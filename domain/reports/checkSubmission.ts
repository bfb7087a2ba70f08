import { checkReportLocation } from './locationCheck';
import { MAX_REPORT_AGE_MS } from './report';
import type { RejectionReason } from './report';

interface SubmissionConditions {
  isAccountSuspended: boolean;
  isStationClosed: boolean;
  ageMs: number;
  distanceM: number;
  accuracyM: number;
}

/** Runs every check except the rate limits. Returns `null` when the submission passes. */
export function checkSubmission(conditions: SubmissionConditions): RejectionReason | null {
  if (conditions.isAccountSuspended) return 'account_suspended';
  if (conditions.isStationClosed) return 'station_closed';
  if (conditions.ageMs > MAX_REPORT_AGE_MS) return 'expired';
  return checkReportLocation(conditions.distanceM, conditions.accuracyM);
}
