import { useState } from 'react';

import { useAppStore, useStores } from '@/hooks/useRuntime';
import { MINUTE_MS } from '@domain/time';
import type { PlannedStop, StopWarning } from '@domain/trips/plan';
import { getStopWarnings } from '@domain/trips/stopWarnings';

/**
 * Returns a function that lists a stop's planned warnings and those that follow from newer data,
 * for a departure at the time that the plan was opened.
 */
export function useStopWarnings(): (stop: PlannedStop) => StopWarning[] {
  const stationsById = useAppStore('stations', (state) => state.stationsById);
  const estimatesByStationId = useAppStore('estimates', (state) => state.estimatesByStationId);
  const [departureTime] = useState(useStores().clock.getState().now);
  return function listWarnings({ stationId, driveMinutes, warnings }) {
    const station = stationsById.get(stationId);
    if (!station) return warnings;
    const arrivalTime = departureTime + driveMinutes * MINUTE_MS;
    const currentWarnings = getStopWarnings(station, estimatesByStationId[stationId], arrivalTime);
    return [...new Set([...warnings, ...currentWarnings])];
  };
}
