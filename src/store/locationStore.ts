import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { LocationFix, PermissionStatus } from '@/lib/location/locationProvider';
import { logError } from '@/lib/logError';
import type { Services } from '@/lib/services';
import { shareInFlight } from '@/utils/shareInFlight';

interface LocationState {
  /** `null` until the first check. */
  permission: PermissionStatus | null;
  /** The latest fix. It is never written to storage. */
  position: LocationFix | null;
  /** The latest attempt had permission but got no fix, as when location services are off. */
  hasFixFailed: boolean;
  /** Takes one new fix and returns it, or `null` if there is none. Never prompts or rejects. */
  refreshPosition(): Promise<LocationFix | null>;
  /** Shows the system prompts that a fix needs, if any, and starts a fix if it is permitted. */
  requestPermission(): Promise<PermissionStatus>;
  /** `refreshPosition` after those prompts. Call it only in response to a press. */
  requestPosition(): Promise<LocationFix | null>;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore({ location }: Services): LocationStore {
  return createStore<LocationState>((set, get) => ({
    permission: null,
    position: null,
    hasFixFailed: false,

    refreshPosition: shareInFlight(async () => {
      try {
        const permission = await location.getPermissionStatus();
        if (permission !== 'granted') {
          set({ permission, position: null, hasFixFailed: false });
          return null;
        }
        set({ permission, position: get().position ?? (await location.getLastKnownFix()) });
        const position = await location.getCurrentFix();
        set({ position, hasFixFailed: false });
        return position;
      } catch (error) {
        logError('Location fix', error);
        set({ hasFixFailed: true });
        return null;
      }
    }),

    async requestPermission() {
      const permission = await location.requestPermission();
      set({ permission });
      if (permission === 'granted') void get().refreshPosition();
      return permission;
    },

    async requestPosition() {
      await get().requestPermission();
      return get().refreshPosition();
    },
  }));
}
