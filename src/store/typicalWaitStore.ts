import * as z from 'zod';

import { logError } from '@/lib/logError';
import type { Services } from '@/lib/services';
import { shareInFlight } from '@/utils/shareInFlight';

import type { ClockStore } from './clockStore';
import { createPersistedStore } from './persistedStore';
import type { PersistedStore } from './persistedStore';

const schema = z.object({
  minutesByStationId: z.record(z.string(), z.number()),
  validUntil: z.number().nullable(),
});

interface TypicalWaitState {
  /** Typical minutes for the current hour. Emptied when that hour ends. */
  minutesByStationId: Readonly<Record<string, number | undefined>>;
  validUntil: number | null;
  /** Calls the server at most once an hour. Never rejects. */
  fetchTypicalWaitsIfExpired(): Promise<void>;
}

export type TypicalWaitStore = PersistedStore<TypicalWaitState>;

export function createTypicalWaitStore(
  { backend, storage }: Services,
  clock: ClockStore,
): TypicalWaitStore {
  const store = createPersistedStore<TypicalWaitState>(
    { storage, name: 'typicalWaits', version: 1, schema },
    (set, get) => ({
      minutesByStationId: {},
      validUntil: null,
      fetchTypicalWaitsIfExpired: shareInFlight(async () => {
        if (get().validUntil !== null) return;
        try {
          set(await backend.callFunction('getTypicalWaits', {}));
        } catch (error) {
          logError('Fetching typical waits', error);
        }
      }),
    }),
  );

  clock.subscribe(({ now }) => {
    const { validUntil } = store.getState();
    if (validUntil !== null && now >= validUntil) {
      store.setState({ minutesByStationId: {}, validUntil: null });
    }
  });
  return store;
}
