import * as z from 'zod';

import type { Services } from '@/lib/services';
import { createPersistedStore } from '@/store/persistedStore';
import type { PersistedStore } from '@/store/persistedStore';
import type { Coordinates } from '@domain/geo/coordinates';
import type { StationFilter } from '@domain/nearby/filters';

export const SORT_ORDERS = ['nearest', 'fastest'] as const;

type SortOrder = (typeof SORT_ORDERS)[number];

const schema = z.object({ sortOrder: z.enum(SORT_ORDERS) });

interface MapState extends z.infer<typeof schema> {
  /** Not stored: a forgotten filter would hide stations at the next launch. */
  filters: readonly StationFilter[];
  isListOpen: boolean;
  /** The latest search result. The map moves whenever this object is replaced. */
  searchedPosition: Coordinates | null;
  setSortOrder(sortOrder: SortOrder): void;
  toggleFilter(filter: StationFilter): void;
  clearFilters(): void;
  openList(): void;
  closeList(): void;
  showSearchResult(position: Coordinates): void;
}

export type MapStore = PersistedStore<MapState>;

export function createMapStore({ storage }: Services): MapStore {
  return createPersistedStore<MapState>({ storage, name: 'map', version: 1, schema }, (set) => ({
    sortOrder: 'nearest',
    filters: [],
    isListOpen: false,
    searchedPosition: null,
    setSortOrder: (sortOrder) => set({ sortOrder }),
    toggleFilter: (filter) =>
      set(({ filters }) => ({
        filters: filters.includes(filter)
          ? filters.filter((activeFilter) => activeFilter !== filter)
          : [...filters, filter],
      })),
    clearFilters: () => set({ filters: [] }),
    openList: () => set({ isListOpen: true }),
    closeList: () => set({ isListOpen: false }),
    showSearchResult: ({ lat, lng }) => set({ searchedPosition: { lat, lng }, isListOpen: false }),
  }));
}
