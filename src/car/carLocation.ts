import { createStore, type StoreApi } from 'zustand';

import type { LocationProvider } from '@/lib/location/locationProvider';
import { logError } from '@/lib/logError';
import type { Coordinates } from '@domain/geo/coordinates';

/** A position survives one failed refresh, as in a tunnel; after more, the car is too far from it. */
const MAX_MISSED_REFRESH_COUNT = 1;

export interface CarLocation {
  /** The latest fix. It says where the car is only while `locationStatus` is `current`. */
  position: Coordinates | null;
  locationStatus: 'locating' | 'current' | 'unavailable' | 'denied';
}

interface CarLocationState extends CarLocation {
  /** Takes one fix. Never prompts or rejects. */
  refreshPosition(): Promise<void>;
}

/**
 * The app's location store shares one request until its timeout, and timeouts stop on a locked
 * iPhone. Here every refresh makes its own request, so one that hangs blocks nothing.
 */
export function createCarLocationStore(provider: LocationProvider): StoreApi<CarLocationState> {
  let missedRefreshCount = 0;

  return createStore<CarLocationState>((set, get) => {
    function setPosition(position: Coordinates | null): void {
      if (!position) return;
      missedRefreshCount = 0;
      set({ position, locationStatus: 'current' });
    }

    function expirePosition(): void {
      const allowedCount = get().locationStatus === 'current' ? MAX_MISSED_REFRESH_COUNT : 0;
      if (missedRefreshCount > allowedCount) set({ locationStatus: 'unavailable' });
    }

    async function requestFix(): Promise<void> {
      // A refresh counts as missed until its fix arrives, which also covers a request that hangs.
      expirePosition();
      missedRefreshCount += 1;
      if (!get().position) setPosition(await provider.getLastKnownFix());
      setPosition(await provider.getCurrentFix());
    }

    return {
      position: null,
      locationStatus: 'locating',
      async refreshPosition() {
        try {
          if ((await provider.getPermissionStatus()) === 'granted') await requestFix();
          else set({ locationStatus: 'denied' });
        } catch (error) {
          logError('Location fix for the car display', error);
          expirePosition();
        }
      },
    };
  });
}
