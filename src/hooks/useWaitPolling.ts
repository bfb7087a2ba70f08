import { useCallback } from 'react';

import { refreshWaits } from '@/store/coreStores';
import type { Bounds } from '@domain/geo/bounds';
import { SECOND_MS } from '@domain/time';

import { useAppStore, useStores } from './useRuntime';
import { useVisibleInterval } from './useVisibleInterval';

const POLL_INTERVAL_MS = 60 * SECOND_MS;
const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Keeps the waits inside `bounds` current while the screen is visible. Memoise `bounds`. */
export function useWaitPolling(bounds: Bounds | null): void {
  const stores = useStores();
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const hasPollFailed = useAppStore('estimates', (state) => state.hasPollFailed);
  const pollWaits = useCallback(() => {
    if (bounds && isOnline) void refreshWaits(stores, bounds);
  }, [stores, bounds, isOnline]);
  useVisibleInterval(pollWaits, hasPollFailed ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS);
}
