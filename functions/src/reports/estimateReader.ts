import { computeEstimate, isInEstimateWindow } from '@domain/estimates/computeEstimate';
import type { WaitEstimate } from '@domain/estimates/estimate';
import type { WaitReport } from '@domain/reports/report';
import type { ServerContext } from '@functions/core/context';
import { InstanceCache } from '@functions/core/instanceCache';
import type { CacheSnapshot } from '@functions/core/instanceCache';
import { memoizeLatest } from '@domain/memoize';
import { appendToMultimap } from '@functions/core/multimap';

import { getNoGasReportedAt } from './noGasState';
import { restrictToEstimateWindow, toWaitReport } from './reportDocuments';

export interface EstimateSnapshot {
  /** Only stations with an accepted report in the estimate window or a no-gas state. */
  estimatesByStationId: ReadonlyMap<string, WaitEstimate>;
  readAt: number;
}

type NoGasEntry = [stationId: string, noGasReportedAt: number | null];

/** The returned function computes the estimates of all stations once for each cache refresh. */
export function createEstimateReader(context: ServerContext): () => Promise<EstimateSnapshot> {
  const { waitReports, stationStates } = context.collections;
  const reportCache = new InstanceCache(context, {
    collection: waitReports,
    toValue: toWaitReport,
    getInitialQuery: (now) => restrictToEstimateWindow(waitReports, now),
    isExpired: (report, now) => !isInEstimateWindow(report.createdAt, now),
  });
  const stateCache = new InstanceCache(context, {
    collection: stationStates,
    toValue: (state): NoGasEntry => [state.id, getNoGasReportedAt(state)],
    getInitialQuery: () => stationStates.where('noGasReportedAt', '!=', null),
  });
  const getSnapshot = memoizeLatest(computeEstimateSnapshot);
  return async () =>
    getSnapshot(...(await Promise.all([reportCache.getSnapshot(), stateCache.getSnapshot()])));
}

function computeEstimateSnapshot(
  reports: CacheSnapshot<WaitReport>,
  states: CacheSnapshot<NoGasEntry>,
): EstimateSnapshot {
  const noGasTimes = new Map(states.values.filter(([, reportedAt]) => reportedAt !== null));
  const reportsByStationId = new Map<string, WaitReport[]>();
  for (const report of reports.values) {
    if (report.state === 'accepted') appendToMultimap(reportsByStationId, report.stationId, report);
  }

  const estimatesByStationId = new Map<string, WaitEstimate>();
  for (const stationId of new Set([...reportsByStationId.keys(), ...noGasTimes.keys()])) {
    const estimate = computeEstimate(
      stationId,
      reportsByStationId.get(stationId) ?? [],
      noGasTimes.get(stationId) ?? null,
      reports.refreshedAt,
    );
    estimatesByStationId.set(stationId, estimate);
  }
  return { estimatesByStationId, readAt: Math.min(reports.readAt, states.readAt) };
}
