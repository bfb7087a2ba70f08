import * as z from 'zod';

import type { Services } from '@/lib/services';
import { SECOND_MS } from '@domain/time';

import type { DeviceStore } from './deviceStore';
import { createPersistedStore } from './persistedStore';
import type { PersistedStore } from './persistedStore';

const TICK_INTERVAL_MS = 20 * SECOND_MS;

const schema = z.object({ serverOffsetMs: z.number() });

interface ClockState extends z.infer<typeof schema> {
  /** The server's time at the latest tick. Ages use it, so a wrong phone clock does no harm. */
  now: number;
  updateNow(): void;
  /** `requestedAt` is the phone's time when it sent the request that returned `serverTime`. */
  setServerTime(serverTime: number, requestedAt: number): void;
}

export type ClockStore = PersistedStore<ClockState>;

export function createClockStore({ storage }: Services, device: DeviceStore): ClockStore {
  const store = createPersistedStore<ClockState>(
    { storage, name: 'clock', version: 1, schema },
    (set, get) => ({
      serverOffsetMs: 0,
      now: Date.now(),
      updateNow: () => set(({ serverOffsetMs }) => ({ now: Date.now() + serverOffsetMs })),

      setServerTime(serverTime, requestedAt) {
        // A suspended app can receive a response hours late, so it only bounds the offset.
        const minOffsetMs = serverTime - Date.now();
        const maxOffsetMs = serverTime - requestedAt;
        const serverOffsetMs = Math.max(minOffsetMs, Math.min(maxOffsetMs, get().serverOffsetMs));
        set({ now: Date.now() + serverOffsetMs, serverOffsetMs });
      },
    }),
  );

  let timer: ReturnType<typeof setInterval> | undefined;
  device.subscribe(({ isForeground }) => {
    const { updateNow } = store.getState();
    clearInterval(timer);
    if (!isForeground) return;
    updateNow();
    timer = setInterval(updateNow, TICK_INTERVAL_MS);
  });
  return store;
}
