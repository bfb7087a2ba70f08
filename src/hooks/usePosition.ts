import type { LocationFix } from '@/lib/location/locationProvider';
import { SECOND_MS } from '@domain/time';

import { useAppStore } from './useRuntime';
import { useVisibleInterval } from './useVisibleInterval';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** The driver's position, from single fixes taken only while the screen is visible. */
export function usePosition(): LocationFix | null {
  const refreshPosition = useAppStore('location', (state) => state.refreshPosition);
  useVisibleInterval(refreshPosition, REFRESH_INTERVAL_MS);
  return useAppStore('location', (state) => state.position);
}
