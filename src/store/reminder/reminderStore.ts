import * as z from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import { logError } from '@/lib/logError';
import type { Services } from '@/lib/services';
import { createPersistedStore, type PersistedStore } from '@/store/persistedStore';

import {
  areAllGranted,
  isAnyDenied,
  readPermissions,
  requestMissingPermissions,
} from './permissions';
import type { ReminderPermissions } from './permissions';

const schema = z.object({
  /** The driver's choice. It outlasts a refused permission, so granting it later is enough. */
  isEnabled: z.boolean(),
  /** Whether the user document holds the current `isEnabled`. */
  isPreferenceSaved: z.boolean(),
  lastFiredAtByStationId: z.record(z.string(), z.number()),
});

type StoredState = z.infer<typeof schema>;

const INITIAL_STATE: StoredState = {
  isEnabled: false,
  isPreferenceSaved: true,
  lastFiredAtByStationId: {},
};

interface ReminderState extends StoredState {
  /** `null` until the first check, and throughout a headless launch. */
  permissions: ReminderPermissions | null;
  isRequestingPermissions: boolean;
  /** The system refused the latest set of regions. */
  hasMonitoringFailed: boolean;
  /** Never prompts or rejects. */
  refreshPermissions(): Promise<void>;
  /** Opts in and shows the prompts of the missing permissions. Never rejects. */
  enableReminders(channelName: string): Promise<void>;
  disableReminders(): void;
  /** Erases the choice and the reminder history. */
  resetReminders(): void;
}

export type ReminderStore = PersistedStore<ReminderState>;

type ReminderStatus = 'off' | 'on' | 'unavailable';

export function getReminderStatus(state: ReminderState): ReminderStatus {
  const { isEnabled, isRequestingPermissions, permissions } = state;
  if (isRequestingPermissions) return 'off';
  if (!isEnabled) return isAnyDenied(permissions) ? 'unavailable' : 'off';
  const isPermitted = permissions === null || areAllGranted(permissions);
  return isPermitted && !state.hasMonitoringFailed ? 'on' : 'unavailable';
}

export function createReminderStore(services: Services): ReminderStore {
  return createPersistedStore<ReminderState>(
    { storage: services.storage, name: 'reminders', version: 1, schema },
    (set, get) => ({
      ...INITIAL_STATE,
      permissions: null,
      isRequestingPermissions: false,
      hasMonitoringFailed: false,

      async refreshPermissions() {
        try {
          const permissions = await readPermissions(services);
          if (!shallow(permissions, get().permissions)) set({ permissions });
        } catch (error) {
          logError('Reading the reminder permissions', error);
        }
      },

      async enableReminders(channelName) {
        if (get().isRequestingPermissions) return;
        // Stored first: Android can end the app while its settings page is in front.
        set({ isEnabled: true, isPreferenceSaved: false, isRequestingPermissions: true });
        try {
          await requestMissingPermissions(services, channelName);
        } catch (error) {
          logError('Requesting the reminder permissions', error);
        }
        await get().refreshPermissions();
        set({ isRequestingPermissions: false });
      },

      disableReminders: () => set({ isEnabled: false, isPreferenceSaved: false }),

      resetReminders() {
        set(INITIAL_STATE);
        services.notifier
          .dismissNotifications()
          .catch((error: unknown) => logError('Dismissing notifications', error));
      },
    }),
  );
}
