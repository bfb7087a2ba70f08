import pLimit from 'p-limit';
import * as z from 'zod';

import type { Services } from '@/lib/services';
import type { CoreStores } from '@/store/coreStores';
import { subscribeToResume } from '@/store/deviceStore';
import { createPersistedStore, type PersistedStore } from '@/store/persistedStore';
import { ageQueuedReport, queuedReportSchema } from '@domain/reports/queuedReport';
import type { QueuedReport } from '@domain/reports/queuedReport';
import { reportResultSchema, type ReportResult } from '@domain/reports/reportResult';
import { SECOND_MS } from '@domain/time';

import { sendReport } from './sendReport';

const RETRY_DELAY_MS = 15 * SECOND_MS;

const schema = z.object({
  /** Oldest first. */
  reports: z.array(queuedReportSchema),
  /** Outcomes that the driver has not seen yet. */
  results: z.array(reportResultSchema),
});

interface ReportQueueState extends z.infer<typeof schema> {
  isSending: boolean;
  /** The latest report that was accepted or queued since launch. */
  latestSubmission: { stationId: string; userId: string; createdAt: number } | null;
  addReport(report: QueuedReport): void;
  /** Replaces a report with its result in one write, so that a killed app keeps one of the two. */
  settleReport(result: ReportResult): void;
  dismissResult(reportId: string): void;
  /** Sends the signed-in driver's reports until one gets no definite answer. Never rejects. */
  sendQueuedReports(): Promise<void>;
}

export type ReportQueueStore = PersistedStore<ReportQueueState>;

export function createReportQueueStore(
  { backend, storage }: Services,
  { device, estimates, session }: CoreStores,
): ReportQueueStore {
  const runExclusively = pLimit(1);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** The account whose token a request carries. At launch, `session` has only a stored copy. */
  let authenticatedUserId: string | null = null;

  const store = createPersistedStore<ReportQueueState>(
    { storage, name: 'reportQueue', version: 1, schema },
    (set) => ({
      reports: [],
      results: [],
      isSending: false,
      latestSubmission: null,
      addReport: (report) => set(({ reports }) => ({ reports: [...reports, report] })),
      settleReport: (result) =>
        set(({ reports, results }) => ({
          reports: reports.filter(({ reportId }) => reportId !== result.reportId),
          results: [...results, result].filter(hasExistingOwner),
        })),
      dismissResult: (reportId) =>
        set(({ results }) => ({
          results: results.filter((result) => result.reportId !== reportId),
        })),
      sendQueuedReports: () => runExclusively(processQueue),
    }),
  );

  function hasExistingOwner({ userId }: { userId: string }): boolean {
    return userId !== session.getState().deletedUserId;
  }

  function getOldestOwnReport(): QueuedReport | undefined {
    return store.getState().reports.find(({ userId }) => userId === authenticatedUserId);
  }

  /** Returns whether a report left the queue. */
  async function sendOldestReport(): Promise<boolean> {
    store.setState(({ reports }) => ({
      reports: reports.map((report) => ageQueuedReport(report, Date.now())),
    }));
    const report = getOldestOwnReport();
    if (!report || !device.getState().isOnline) return false;

    store.setState({ isSending: true });
    const result = await sendReport(backend, estimates, report);
    if (result) store.getState().settleReport(result);
    store.setState({ isSending: false });
    return result !== null;
  }

  async function processQueue(): Promise<void> {
    clearTimeout(retryTimer);
    while (getOldestOwnReport()) {
      const isSettled = await sendOldestReport();
      if (!isSettled) return scheduleRetry();
    }
  }

  /** A weak network times out without ever going offline, so no reconnection would follow. */
  function scheduleRetry(): void {
    if (device.getState().isForeground) retryTimer = setTimeout(startSending, RETRY_DELAY_MS);
  }

  function startSending(): void {
    void store.getState().sendQueuedReports();
  }

  subscribeToResume(device, startSending);
  backend.account.subscribeToUserId((userId) => {
    authenticatedUserId = userId;
    if (device.getState().isForeground) startSending();
  });
  session.subscribe(({ deletedUserId }, previous) => {
    if (deletedUserId === previous.deletedUserId) return;
    store.setState(({ reports, results }) => ({
      reports: reports.filter(hasExistingOwner),
      results: results.filter(hasExistingOwner),
    }));
  });
  return store;
}
