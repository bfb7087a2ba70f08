import { randomUUID } from 'expo-crypto';

import type { Stores } from '@/store/runtime';
import type { ReportContent } from '@domain/reports/report';
import { checkReportFix } from '@domain/reports/reportFix';
import type { ReportFailure, ReportResult } from '@domain/reports/reportResult';
import type { Station } from '@domain/stations/station';

/**
 * Takes a new fix, stores the report and tries to send it. Returns `null` while it is still queued.
 * A result also stays in `reportQueue` until it is dismissed, in case the sheet has closed by then.
 */
export async function submitReport(
  { clock, location, queueTimer, reportQueue, session }: Stores,
  station: Station,
  content: ReportContent,
): Promise<ReportResult | null> {
  const { userId } = session.getState();
  if (userId === null) throw new Error('submitReport was called while session.userId is null');
  const { addReport, settleReport, sendQueuedReports } = reportQueue.getState();
  const ids = { reportId: randomUUID(), stationId: station.id, userId };

  function rejectReport(reason: ReportFailure['reason']): ReportResult {
    const result = { ...ids, failure: { reason } };
    settleReport(result);
    return result;
  }

  const fixCheck = checkReportFix(await location.getState().refreshPosition(), station);
  if (!fixCheck.isValid) return rejectReport(fixCheck.reason);

  addReport({ ...ids, ...content, ...fixCheck.location, capturedAt: Date.now(), ageMs: 0 });
  try {
    await reportQueue.waitUntilSaved();
  } catch {
    return rejectReport('storage_failed');
  }

  await sendQueuedReports();
  const result = reportQueue.getState().results.find(({ reportId }) => reportId === ids.reportId);
  if (result?.failure) return result;

  reportQueue.setState({ latestSubmission: { ...ids, createdAt: clock.getState().now } });
  const { timer, clearTimer } = queueTimer.getState();
  if (timer?.stationId === station.id) clearTimer();
  return result ?? null;
}
