import { getTypicalMinutes } from '@domain/estimates/typicalWaits';
import { isInBounds } from '@domain/geo/bounds';
import type { BoundsRequest, TypicalWaitsResponse } from '@domain/reports/callables';
import { getKolkataHourStart, HOUR_MS } from '@domain/time';
import type { ServerContext } from '@functions/core/context';
import type { StationData } from '@functions/stations/stationData';

export async function getTypicalWaits(
  context: ServerContext,
  stationData: StationData,
  { bounds }: BoundsRequest,
): Promise<TypicalWaitsResponse> {
  const [stations, typicalWaitsByStationId] = await Promise.all([
    stationData.getStations(),
    stationData.getTypicalWaitsByStationId(),
  ]);
  const now = context.getCurrentTime();
  const minutesByStationId: Record<string, number> = {};
  for (const station of stations) {
    if (bounds && !isInBounds(station, bounds)) continue;
    const minutes = getTypicalMinutes(typicalWaitsByStationId.get(station.id), now);
    if (minutes !== null) minutesByStationId[station.id] = minutes;
  }
  return { validUntil: getKolkataHourStart(now) + HOUR_MS, minutesByStationId };
}
