import { computeEstimate } from '@domain/estimates/computeEstimate';
import type { WaitEstimate } from '@domain/estimates/estimate';
import type { ResponseTimes } from '@domain/reports/callables';
import type { ServerContext } from '@functions/core/context';

import { getNoGasReportedAt } from './noGasState';
import type { StationReports } from './stationReports';

interface CurrentEstimate extends ResponseTimes, StationReports {
  estimate: WaitEstimate;
}

/** Reads the no-gas state in parallel with `pendingReports`, and computes the estimate from both. */
export async function readCurrentEstimate(
  context: ServerContext,
  stationId: string,
  pendingReports: Promise<StationReports>,
): Promise<CurrentEstimate> {
  const [{ reports, readAt }, state] = await Promise.all([
    pendingReports,
    context.collections.stationStates.doc(stationId).get(),
  ]);
  const serverTime = context.getCurrentTime();
  return {
    serverTime,
    readAt: Math.min(readAt, state.readTime.toMillis()),
    estimate: computeEstimate(stationId, reports, getNoGasReportedAt(state), serverTime),
    reports,
  };
}
