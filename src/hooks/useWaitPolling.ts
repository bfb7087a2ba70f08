import { useCallback } from 'react';

import { refreshWaits } from '@/store/coreStores';
import type { Bounds } from '@domain/geo/bounds';
import { MINUTE_MS } from '@domain/time';

import { useAppStore, useStores } from './useRuntime';
import { useVisibleInterval } from './useVisibleInterval';

/** Keeps the waits inside `bounds` current while the screen is visible. Memoise `bounds`. */
export function useWaitPolling(bounds: Bounds | null): void {
  const stores = useStores();
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const pollWaits = useCallback(() => {
    if (bounds && isOnline) void refreshWaits(stores, bounds);
  }, [stores, bounds, isOnline]);
  useVisibleInterval(pollWaits, MINUTE_MS);
}
