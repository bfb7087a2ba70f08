import * as z from 'zod';

import type { Services } from '@/lib/services';
import type { CoreStores } from '@/store/coreStores';
import { createPersistedStore, type PersistedStore } from '@/store/persistedStore';
import { isTimerExpired, queueTimerSchema } from '@domain/reports/queueTimer';

const schema = z.object({ timer: queueTimerSchema.nullable() });

interface QueueTimerState extends z.infer<typeof schema> {
  /** Replaces a timer that runs for another station. */
  startTimer(stationId: string): void;
  clearTimer(): void;
}

export type QueueTimerStore = PersistedStore<QueueTimerState>;

/** Measures the driver's own wait. It holds a station id and a start time, and no position. */
export function createQueueTimerStore(
  { storage }: Services,
  { clock, session }: CoreStores,
): QueueTimerStore {
  const store = createPersistedStore<QueueTimerState>(
    { storage, name: 'queueTimer', version: 1, schema },
    (set) => ({
      timer: null,
      startTimer: (stationId) => set({ timer: { stationId, startedAt: Date.now() } }),
      clearTimer: () => set({ timer: null }),
    }),
  );

  clock.subscribe(() => {
    const { timer, clearTimer } = store.getState();
    if (timer && isTimerExpired(timer, Date.now())) clearTimer();
  });
  session.subscribe(({ deletedUserId }, previous) => {
    if (deletedUserId !== previous.deletedUserId) store.getState().clearTimer();
  });
  return store;
}
