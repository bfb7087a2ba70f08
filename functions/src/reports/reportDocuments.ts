import { Timestamp } from 'firebase-admin/firestore';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { ESTIMATE_WINDOW_MS } from '@domain/estimates/estimate';
import type { WaitReport } from '@domain/reports/report';
import type { ServerContext } from '@functions/core/context';
import type { ReportDocument } from '@functions/core/documents';

export function toWaitReport(snapshot: QueryDocumentSnapshot<ReportDocument>): WaitReport {
  const document = snapshot.data();
  return {
    id: snapshot.id,
    stationId: document.stationId,
    userId: document.userId,
    waitMinutes: document.waitMinutes,
    vehicleCount: document.vehicleCount,
    pressure: document.pressure,
    pumpStatus: document.pumpStatus,
    note: document.note,
    state: document.state,
    createdAt: document.createdAt.toMillis(),
  };
}

/** The accepted reports of one station, newest first. */
export function queryAcceptedReports(
  context: ServerContext,
  stationId: string,
): Query<ReportDocument> {
  return context.collections.waitReports
    .where('stationId', '==', stationId)
    .where('state', '==', 'accepted')
    .orderBy('createdAt', 'desc');
}

export function restrictToEstimateWindow(
  reports: Query<ReportDocument>,
  now: number,
): Query<ReportDocument> {
  return reports.where('createdAt', '>', Timestamp.fromMillis(now - ESTIMATE_WINDOW_MS));
}
