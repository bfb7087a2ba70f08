import type * as z from 'zod';
import { createStore } from 'zustand';
import type { StateCreator, StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { logError } from '@/lib/logError';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

interface PersistenceOptions {
  storage: KeyValueStorage;
  name: string;
  /** The format version. A change to `schema` that rejects stored data needs a migration. */
  version: number;
  /** Selects and validates the stored fields. A stored value that does not match is ignored. */
  schema: z.ZodObject;
}

export interface HydratableStore<State> extends StoreApi<State> {
  /** Loads the stored state. The runtime calls this once, before anything uses the store. */
  hydrate(): Promise<void>;
}

export interface PersistedStore<State> extends HydratableStore<State> {
  /** Settles with the storage write of the latest state change. */
  waitUntilSaved(): Promise<void>;
}

export function createPersistedStore<State extends object>(
  { storage, name, version, schema }: PersistenceOptions,
  initializer: StateCreator<State>,
): PersistedStore<State> {
  let isHydrated = false;
  let latestWrite = Promise.resolve();

  function writeItem(key: string, value: string): void {
    // A write before hydration would replace the stored state with the initial one.
    if (!isHydrated) return;
    latestWrite = storage.setItem(key, value);
    latestWrite.catch((error: unknown) => logError(`Saving store "${name}"`, error));
  }

  const store = createStore<State>()(
    persist(initializer, {
      name: `vaaro/${name}`,
      version,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (key) => storage.getItem(key),
        setItem: writeItem,
        removeItem: (key) => storage.removeItem(key),
      })),
      partialize: (state) =>
        Object.fromEntries(Object.entries(state).filter(([field]) => field in schema.shape)),
      merge: (storedState, state) => ({ ...state, ...schema.safeParse(storedState).data }),
    }),
  );

  return {
    ...store,
    async hydrate() {
      await store.persist.rehydrate();
      isHydrated = true;
    },
    waitUntilSaved: () => latestWrite,
  };
}
