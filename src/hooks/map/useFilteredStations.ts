import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '@/hooks/useRuntime';
import { filterStations } from '@domain/nearby/filters';
import type { Station } from '@domain/stations/station';

/** The array keeps its identity while its members do, so the indexes built on it are reused. */
export function useFilteredStations(): readonly Station[] {
  const stations = useAppStore('stations', (state) => state.stations);
  const filters = useAppStore('map', (state) => state.filters);
  const favoriteIds = useAppStore('favorites', (state) => state.stationIds);
  const estimatesByStationId = useAppStore('estimates', (state) => state.estimatesByStationId);
  return useAppStore(
    'clock',
    useShallow(({ now }) =>
      filterStations(stations, filters, { estimatesByStationId, favoriteIds, now }),
    ),
  );
}
