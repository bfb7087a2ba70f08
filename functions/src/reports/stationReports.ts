import type { Timestamp } from 'firebase-admin/firestore';

import { isInEstimateWindow } from '@domain/estimates/computeEstimate';
import type { WaitReport } from '@domain/reports/report';
import type { ServerContext } from '@functions/core/context';
import { MAX_WRITE_DELAY_MS } from '@functions/core/instanceCache';

import { queryAcceptedReports, restrictToEstimateWindow, toWaitReport } from './reportDocuments';

export const LISTED_REPORT_COUNT = 10;

export interface StationReports {
  /** Accepted reports, newest first, including all those in the estimate window. */
  reports: readonly WaitReport[];
  readAt: number;
}

export async function readWindowReports(
  context: ServerContext,
  stationId: string,
  now: number,
): Promise<StationReports> {
  const snapshot = await restrictToEstimateWindow(
    queryAcceptedReports(context, stationId),
    now,
  ).get();
  return { reports: snapshot.docs.map(toWaitReport), readAt: snapshot.readTime.toMillis() };
}

/**
 * The returned function gives the current reports of a station's detail. While none of them has
 * changed since its previous call, it reads one document and not all of them.
 */
export function createDetailReportReader(
  context: ServerContext,
): (stationId: string) => Promise<StationReports> {
  const previousResults = new Map<string, { version: Timestamp; reports: readonly WaitReport[] }>();
  return async (stationId) => {
    const { version, readAt } = await readReportsVersion(context, stationId);
    const previous = previousResults.get(stationId);
    if (version && previous?.version.isEqual(version)) return { reports: previous.reports, readAt };
    const reports = await readDetailReports(context, stationId);
    if (version) previousResults.set(stationId, { version, reports });
    return { reports, readAt };
  };
}

/** `version` identifies the latest change; `null` while an earlier write may still be in progress. */
async function readReportsVersion(
  context: ServerContext,
  stationId: string,
): Promise<{ version: Timestamp | null; readAt: number }> {
  const { docs, readTime } = await context.collections.waitReports
    .where('stationId', '==', stationId)
    .orderBy('updatedAt', 'desc')
    .limit(1)
    .get();
  const readAt = readTime.toMillis();
  const latestChange = docs.at(0);
  const isSettled =
    latestChange && readAt - latestChange.data().updatedAt.toMillis() > MAX_WRITE_DELAY_MS;
  return { version: isSettled ? latestChange.updateTime : null, readAt };
}

/** Reads the listed reports, or the whole estimate window if that reaches further back. */
async function readDetailReports(
  context: ServerContext,
  stationId: string,
): Promise<readonly WaitReport[]> {
  const { docs } = await queryAcceptedReports(context, stationId).limit(LISTED_REPORT_COUNT).get();
  const listedReports = docs.map(toWaitReport);
  const lastReport = listedReports.at(LISTED_REPORT_COUNT - 1);
  const now = context.getCurrentTime();
  if (!lastReport || !isInEstimateWindow(lastReport.createdAt, now)) return listedReports;
  return (await readWindowReports(context, stationId, now)).reports;
}
