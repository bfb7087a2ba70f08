import { getTypicalMinutes } from '@domain/estimates/typicalWaits';
import type { TypicalWaitsResponse } from '@domain/reports/callables';
import { getKolkataHourStart, HOUR_MS } from '@domain/time';
import type { ServerContext } from '@functions/core/context';
import type { StationData } from '@functions/stations/stationData';

export async function getTypicalWaits(
  context: ServerContext,
  stationData: StationData,
): Promise<TypicalWaitsResponse> {
  const typicalWaitsByStationId = await stationData.getTypicalWaitsByStationId();
  const now = context.getCurrentTime();
  const minutesByStationId: Record<string, number> = {};
  for (const [stationId, typicalWaits] of typicalWaitsByStationId) {
    const minutes = getTypicalMinutes(typicalWaits, now);
    if (minutes !== null) minutesByStationId[stationId] = minutes;
  }
  return { validUntil: getKolkataHourStart(now) + HOUR_MS, minutesByStationId };
}
