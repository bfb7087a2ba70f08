import * as logger from 'firebase-functions/logger';

import type { SubmitReportResponse } from '@domain/reports/callables';
import type { ReportSubmission } from '@domain/reports/report';
import type { ServerContext } from '@functions/core/context';

import { readCurrentEstimate } from './currentEstimate';
import { recomputeNoGasState } from './noGasState';
import { readWindowReports } from './stationReports';
import { storeReport } from './storeReport';

export async function submitReport(
  context: ServerContext,
  submission: ReportSubmission,
  userId: string,
): Promise<SubmitReportResponse> {
  const result = await storeReport(context, submission, userId);
  if ('rejectionReason' in result) {
    logger.info('Rejected report', { rejectionReason: result.rejectionReason });
    return result;
  }

  // Also runs for a repeated `reportId`, whose first attempt may have failed at this step.
  const { stationId, pumpStatus } = result;
  if (pumpStatus === 'open' || pumpStatus === 'no_gas') {
    await recomputeNoGasState(context, stationId);
  }
  logger.info('Accepted report', { pumpStatus, ageMs: submission.ageMs });

  const { serverTime, readAt, estimate } = await readCurrentEstimate(
    context,
    stationId,
    readWindowReports(context, stationId, context.getCurrentTime()),
  );
  return { accepted: true, serverTime, readAt, estimate };
}
