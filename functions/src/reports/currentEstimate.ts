import type { QuerySnapshot } from 'firebase-admin/firestore';

import { computeEstimate } from '@domain/estimates/computeEstimate';
import type { WaitEstimate } from '@domain/estimates/estimate';
import type { ResponseTimes } from '@domain/reports/callables';
import type { WaitReport } from '@domain/reports/report';
import type { ServerContext } from '@functions/core/context';
import type { ReportDocument } from '@functions/core/documents';

import { getNoGasReportedAt } from './noGasState';
import { toWaitReport } from './reportDocuments';

interface CurrentEstimate extends ResponseTimes {
  estimate: WaitEstimate;
  reports: WaitReport[];
}

/**
 * Computes one station's estimate without the instance cache. `pendingReports` must include every
 * accepted report of the station in the estimate window.
 */
export async function readCurrentEstimate(
  context: ServerContext,
  stationId: string,
  pendingReports: Promise<QuerySnapshot<ReportDocument>>,
): Promise<CurrentEstimate> {
  const [reportSnapshot, state] = await Promise.all([
    pendingReports,
    context.collections.stationStates.doc(stationId).get(),
  ]);
  const reports = reportSnapshot.docs.map(toWaitReport);
  const serverTime = context.getCurrentTime();
  return {
    serverTime,
    readAt: Math.min(reportSnapshot.readTime.toMillis(), state.readTime.toMillis()),
    estimate: computeEstimate(stationId, reports, getNoGasReportedAt(state), serverTime),
    reports,
  };
}
