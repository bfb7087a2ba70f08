import type { ServerContext } from '@functions/core/context';
import type { StationData } from '@functions/stations/stationData';

export function createReportFunctions(context: ServerContext, stationData: StationData): object {
  return {};
}
