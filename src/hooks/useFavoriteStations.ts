import { useMemo } from 'react';

import { getEnclosingBounds, type Bounds } from '@domain/geo/bounds';
import type { Station } from '@domain/stations/station';

import { useAppStore } from './useRuntime';

/** `bounds` contains all `stations`, and is `null` when there are none. */
export function useFavoriteStations(): { stations: Station[]; bounds: Bounds | null } {
  const stationIds = useAppStore('favorites', (state) => state.stationIds);
  const stationsById = useAppStore('stations', (state) => state.stationsById);
  return useMemo(() => {
    const stations = stationIds.flatMap((stationId) => stationsById.get(stationId) ?? []);
    return { stations, bounds: stations.length > 0 ? getEnclosingBounds(stations) : null };
  }, [stationIds, stationsById]);
}
