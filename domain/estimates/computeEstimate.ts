import type { WaitReport } from '@domain/reports/report';

import { createEmptyEstimate, ESTIMATE_WINDOW_MS, getFreshness } from './estimate';
import type { WaitEstimate } from './estimate';

export function isInEstimateWindow(createdAt: number, now: number): boolean {
  return now - createdAt < ESTIMATE_WINDOW_MS;
}

/** `reports` are those of one station, in any order. Hidden and expired ones are ignored. */
export function computeEstimate(
  stationId: string,
  reports: readonly WaitReport[],
  noGasReportedAt: number | null,
  now: number,
): WaitEstimate {
  const recentReports = reports
    .filter(({ state, createdAt }) => state === 'accepted' && isInEstimateWindow(createdAt, now))
    .sort((first, second) => second.createdAt - first.createdAt);
  if (recentReports.length === 0) return createEmptyEstimate(stationId, noGasReportedAt);

  const latestAt = recentReports[0].createdAt;
  const latestPressure = recentReports.find((report) => report.pressure)?.pressure;
  return {
    stationId,
    minutes: computeWeightedMean(recentReports, 'waitMinutes', now),
    vehicles: computeWeightedMean(recentReports, 'vehicleCount', now),
    reportCount: recentReports.length,
    latestAt,
    freshness: getFreshness(latestAt, now),
    noGasReportedAt,
    latestPumpStatus: recentReports.find((report) => report.pumpStatus)?.pumpStatus ?? null,
    ...(latestPressure && { latestPressure }),
  };
}

function computeWeightedMean(
  reports: readonly WaitReport[],
  field: 'waitMinutes' | 'vehicleCount',
  now: number,
): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const report of reports) {
    // 1 - age / window, scaled to an integer so that a mean of exactly x.5 always rounds up.
    const weight = ESTIMATE_WINDOW_MS - Math.max(0, now - report.createdAt);
    weightedSum += weight * report[field];
    totalWeight += weight;
  }
  return Math.round(weightedSum / totalWeight);
}
