import { isInBounds } from '@domain/geo/bounds';
import type { BoundsRequest, WaitEstimatesResponse } from '@domain/reports/callables';
import type { ServerContext } from '@functions/core/context';
import type { TimestampedStationData } from '@functions/stations/stationData';

export async function getWaitEstimates(
  context: ServerContext,
  stationData: TimestampedStationData,
  { bounds }: BoundsRequest,
): Promise<WaitEstimatesResponse> {
  const [stations, { estimatesByStationId, readAt }] = await Promise.all([
    stationData.getStations(),
    stationData.getEstimateSnapshot(),
  ]);
  const estimates = stations
    .filter((station) => !bounds || isInBounds(station, bounds))
    .flatMap((station) => estimatesByStationId.get(station.id) ?? []);
  return { serverTime: context.getCurrentTime(), readAt, estimates };
}
