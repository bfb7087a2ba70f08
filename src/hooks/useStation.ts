import type { WaitEstimate } from '@domain/estimates/estimate';
import type { Station } from '@domain/stations/station';

import { useAppStore } from './useRuntime';

export function useStation(stationId: string): Station | undefined {
  return useAppStore('stations', (state) => state.stationsById.get(stationId));
}

/** `undefined` when the station has neither a recent report nor a no-gas state. */
export function useEstimate(stationId: string): WaitEstimate | undefined {
  return useAppStore('estimates', (state) => state.estimatesByStationId[stationId]);
}

export function useTypicalMinutes(stationId: string): number | undefined {
  return useAppStore('typicalWaits', (state) => state.minutesByStationId[stationId]);
}
