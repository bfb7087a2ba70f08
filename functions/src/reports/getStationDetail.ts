import type { QuerySnapshot } from 'firebase-admin/firestore';

import { isInEstimateWindow } from '@domain/estimates/computeEstimate';
import type { StationDetailResponse } from '@domain/reports/callables';
import type { PublicReport, WaitReport } from '@domain/reports/report';
import type { ServerContext } from '@functions/core/context';
import type { ReportDocument } from '@functions/core/documents';
import { readStation } from '@functions/stations/readStation';
import type { StationData } from '@functions/stations/stationData';

import { readCurrentEstimate } from './currentEstimate';
import { queryAcceptedReports, restrictToEstimateWindow } from './reportDocuments';

const LISTED_REPORT_COUNT = 10;

/** `callerId` is `null` for a guest. */
export async function getStationDetail(
  context: ServerContext,
  stationData: StationData,
  stationId: string,
  callerId: string | null,
): Promise<StationDetailResponse> {
  const [{ serverTime, readAt, estimate, reports }, typicalWaitsByStationId] = await Promise.all([
    readCurrentEstimate(context, stationId, readDetailReports(context, stationId)),
    stationData.getTypicalWaitsByStationId(),
  ]);
  // Stations are never deleted, so only an id without reports can be unknown.
  if (reports.length === 0) await readStation(context, stationId);
  return {
    serverTime,
    readAt,
    estimate,
    reports: reports
      .slice(0, LISTED_REPORT_COUNT)
      .map((report) => toPublicReport(report, callerId)),
    typicalWaits: typicalWaitsByStationId.get(stationId) ?? null,
  };
}

/** Reads the listed reports, or the whole estimate window if that reaches further back. */
async function readDetailReports(
  context: ServerContext,
  stationId: string,
): Promise<QuerySnapshot<ReportDocument>> {
  const acceptedReports = queryAcceptedReports(context, stationId);
  const listedReports = await acceptedReports.limit(LISTED_REPORT_COUNT).get();
  const lastReport = listedReports.docs.at(LISTED_REPORT_COUNT - 1)?.data();
  const now = context.getCurrentTime();
  return lastReport && isInEstimateWindow(lastReport.createdAt.toMillis(), now)
    ? restrictToEstimateWindow(acceptedReports, now).get()
    : listedReports;
}

function toPublicReport(report: WaitReport, callerId: string | null): PublicReport {
  const { id, createdAt, waitMinutes, vehicleCount, pressure, pumpStatus, note } = report;
  return {
    id,
    createdAt,
    waitMinutes,
    vehicleCount,
    isOwnReport: report.userId === callerId,
    // Absent details are left out, because the callable protocol sends `undefined` as `null`.
    ...(pressure && { pressure }),
    ...(pumpStatus && { pumpStatus }),
    ...(note && { note }),
  };
}
