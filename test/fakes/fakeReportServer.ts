import { BackendError } from '@/lib/backend/backendError';
import { computeEstimate } from '@domain/estimates/computeEstimate';
import { computeNoGasReportedAt } from '@domain/estimates/noGas';
import { checkSubmission } from '@domain/reports/checkSubmission';
import { checkRateLimits } from '@domain/reports/rateLimit';
import { reportSubmissionSchema } from '@domain/reports/report';
import { getReportDistanceM } from '@domain/reports/reportFix';
import { buildStation } from '@test/builders/station';

import { getResponseTimes } from './fakeBackend';

/**
 * The report callables over an in-memory list, with the domain's rules. Pass `callables` to the
 * fake backend. Each entry of `faults` affects one submission: an error code fails it before it is
 * stored, and `lost_response` times it out afterwards.
 */
export function createFakeReportServer(options = {}) {
  const { stations = [buildStation()], reports = [], typicalWaits = null } = options;
  const server = { reports: [...reports], faults: [], callerId: 'driver-1' };

  const getStationReports = (stationId) =>
    server.reports.filter((report) => report.stationId === stationId);

  function getEstimate(stationId) {
    const stationReports = getStationReports(stationId);
    const noGasReportedAt = computeNoGasReportedAt(stationReports);
    return computeEstimate(stationId, stationReports, noGasReportedAt, Date.now());
  }

  function getRejection(report) {
    const station = stations.find(({ id }) => id === report.stationId);
    const rejectionReason = checkSubmission({
      ...report,
      isAccountSuspended: false,
      isStationClosed: station.status === 'closed',
      distanceM: getReportDistanceM({ lat: report.reportLat, lng: report.reportLng }, station),
    });
    const ownReports = server.reports.filter(({ userId }) => userId === report.userId);
    return rejectionReason ? { rejectionReason } : checkRateLimits(ownReports, report);
  }

  function storeReport({ reportId: id, ...fields }) {
    if (!server.reports.some((report) => report.id === id)) {
      const createdAt = Date.now() - fields.ageMs;
      const report = { ...fields, id, createdAt, userId: server.callerId, state: 'accepted' };
      const rejection = getRejection(report);
      if (rejection) return { accepted: false, ...rejection };
      server.reports.push(report);
    }
    return { accepted: true, ...getResponseTimes(), estimate: getEstimate(fields.stationId) };
  }

  server.callables = {
    getWaitEstimates: () => ({
      ...getResponseTimes(),
      estimates: stations.map(({ id }) => getEstimate(id)),
    }),
    getStationDetail: ({ stationId }) => ({
      ...getResponseTimes(),
      estimate: getEstimate(stationId),
      reports: getStationReports(stationId)
        .sort((first, second) => second.createdAt - first.createdAt)
        .map((report) => ({ ...report, isOwnReport: report.userId === server.callerId })),
      typicalWaits,
    }),
    submitReport: jest.fn((request) => {
      const fault = server.faults.shift();
      if (fault && fault !== 'lost_response') throw new BackendError(fault);
      const response = storeReport(reportSubmissionSchema.strict().parse(request));
      if (fault) throw new BackendError('deadline-exceeded');
      return response;
    }),
  };
  return server;
}
