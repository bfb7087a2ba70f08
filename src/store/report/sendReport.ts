import type { Backend } from '@/lib/backend/backend';
import { getErrorCode, type BackendErrorCode } from '@/lib/backend/backendError';
import { logError } from '@/lib/logError';
import type { EstimateStore } from '@/store/estimateStore';
import type { QueuedReport } from '@domain/reports/queuedReport';
import { reportFailureSchema, type ReportResult } from '@domain/reports/reportResult';

/**
 * Errors that a retry would repeat. `unauthenticated` is not one: when a token refresh fails on a
 * weak network, the SDK sends the request without a token.
 */
const PERMANENT_ERROR_CODES: BackendErrorCode[] = [
  'invalid-argument',
  'not-found',
  'permission-denied',
];

/** Makes one attempt. Returns `null` without a definite answer; the report may have arrived. */
export async function sendReport(
  backend: Backend,
  estimates: EstimateStore,
  { userId, capturedAt, ...submission }: QueuedReport,
): Promise<ReportResult | null> {
  const ids = { reportId: submission.reportId, stationId: submission.stationId, userId };
  const requestedAt = Date.now();
  try {
    const response = await backend.callFunction('submitReport', submission);
    if (response.accepted) {
      estimates.getState().applyEstimates([response.estimate], response, requestedAt);
      return { ...ids, failure: null };
    }
    const { rejectionReason: reason, retryAt } = response;
    return { ...ids, failure: reportFailureSchema.parse({ reason, retryAt }) };
  } catch (error) {
    logError('Sending a report', error);
    const isPermanent = PERMANENT_ERROR_CODES.includes(getErrorCode(error));
    return isPermanent ? { ...ids, failure: { reason: 'refused' } } : null;
  }
}
