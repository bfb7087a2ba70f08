import * as z from 'zod';

import type { Services } from '@/lib/services';

import { createPersistedStore } from './persistedStore';
import type { PersistedStore } from './persistedStore';

const schema = z.object({ stationIds: z.array(z.string()) });

interface FavoriteState extends z.infer<typeof schema> {
  toggleFavorite(stationId: string): void;
  clearFavorites(): void;
}

export type FavoriteStore = PersistedStore<FavoriteState>;

export function createFavoriteStore({ storage }: Services): FavoriteStore {
  return createPersistedStore<FavoriteState>(
    { storage, name: 'favorites', version: 1, schema },
    (set) => ({
      stationIds: [],
      toggleFavorite: (stationId) =>
        set(({ stationIds }) => ({
          stationIds: stationIds.includes(stationId)
            ? stationIds.filter((id) => id !== stationId)
            : [...stationIds, stationId],
        })),
      clearFavorites: () => set({ stationIds: [] }),
    }),
  );
}
