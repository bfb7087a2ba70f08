import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { ReportRejection } from '@domain/reports/callables';
import { checkSubmission } from '@domain/reports/checkSubmission';
import { checkRateLimits } from '@domain/reports/rateLimit';
import type { ReportSubmission } from '@domain/reports/report';
import { getReportDistanceM } from '@domain/reports/reportFix';
import type { ServerContext } from '@functions/core/context';
import type { ReportDocument } from '@functions/core/documents';
import { readStation } from '@functions/stations/readStation';

import { createRateLimitDocument, getRateLimitReference } from './rateLimitDocument';

type StoredReport = Omit<ReportDocument, 'updatedAt'>;

/** Stores `submission` if it passes every check. A repeated `reportId` returns the stored report. */
export async function storeReport(
  context: ServerContext,
  submission: ReportSubmission,
  userId: string,
): Promise<StoredReport | ReportRejection> {
  const now = context.getCurrentTime();
  const station = await readStation(context, submission.stationId);
  const position = { lat: submission.reportLat, lng: submission.reportLng };
  const report = createStoredReport(submission, userId, getReportDistanceM(position, station), now);
  const reportReference = context.collections.waitReports.doc(submission.reportId);
  const rateLimitReference = getRateLimitReference(context, userId);

  // The transaction reads only this driver's documents, so drivers never contend with each other.
  return context.firestore.runTransaction(async (transaction) => {
    const [user, existingReport, rateLimits] = await Promise.all([
      transaction.get(context.collections.users.doc(userId)).then((snapshot) => snapshot.data()),
      transaction.get(reportReference).then((snapshot) => snapshot.data()),
      transaction.get(rateLimitReference).then((snapshot) => snapshot.data()),
    ]);
    if (!user) throw new HttpsError('permission-denied', 'The account was deleted.');
    if (existingReport?.userId === userId) return existingReport;
    if (existingReport) {
      throw new HttpsError('invalid-argument', 'reportId: belongs to a report of another account');
    }

    const rejectionReason = checkSubmission({
      isAccountSuspended: user.isSuspended === true,
      isStationClosed: station.status === 'closed',
      ageMs: submission.ageMs,
      distanceM: report.distanceM,
      accuracyM: report.accuracyM,
    });
    if (rejectionReason) return { accepted: false, rejectionReason };

    const entries = rateLimits?.entries ?? [];
    const entry = { stationId: report.stationId, createdAt: report.createdAt.toMillis() };
    const rateLimitRejection = checkRateLimits(entries, entry);
    if (rateLimitRejection) return { accepted: false, ...rateLimitRejection };

    transaction.create(reportReference, { ...report, updatedAt: FieldValue.serverTimestamp() });
    transaction.set(rateLimitReference, createRateLimitDocument([...entries, entry], now));
    return report;
  });
}

function createStoredReport(
  { reportId, ageMs, note, ...fields }: ReportSubmission,
  userId: string,
  distanceM: number,
  now: number,
): StoredReport {
  return {
    ...fields,
    ...(note && { note }),
    userId,
    distanceM,
    state: 'accepted',
    flags: 0,
    createdAt: Timestamp.fromMillis(Math.round(Math.max(0, now - ageMs))),
  };
}
