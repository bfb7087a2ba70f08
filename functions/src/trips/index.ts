import type { ServerContext } from '@functions/core/context';
import type { StationData } from '@functions/stations/stationData';

export function createTripFunctions(
  context: ServerContext,
  stationData: StationData,
  dataDirectory: string,
): object {
  return {};
}
