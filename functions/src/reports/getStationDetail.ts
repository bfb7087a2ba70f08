import type { StationDetailResponse, StationRequest } from '@domain/reports/callables';
import type { PublicReport, WaitReport } from '@domain/reports/report';
import type { ServerContext } from '@functions/core/context';
import { readStation } from '@functions/stations/readStation';
import type { StationData } from '@functions/stations/stationData';

import { readCurrentEstimate } from './currentEstimate';
import { createDetailReportReader, LISTED_REPORT_COUNT } from './stationReports';

/** The handler's `callerId` is `null` for a guest. */
export function createStationDetailHandler(
  context: ServerContext,
  stationData: StationData,
): (request: StationRequest, callerId: string | null) => Promise<StationDetailResponse> {
  const readReports = createDetailReportReader(context);
  return async ({ stationId }, callerId) => {
    const [{ serverTime, readAt, estimate, reports }, typicalWaitsByStationId] = await Promise.all([
      readCurrentEstimate(context, stationId, readReports(stationId)),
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
  };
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
