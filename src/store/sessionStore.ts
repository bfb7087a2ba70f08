import * as z from 'zod';

import { userProfileSchema } from '@/lib/backend/accountClient';
import { logError } from '@/lib/logError';
import type { Services } from '@/lib/services';
import { shareInFlight } from '@/utils/shareInFlight';
import { MINUTE_MS } from '@domain/time';

import { subscribeToResume } from './deviceStore';
import type { DeviceStore } from './deviceStore';
import { createPersistedStore } from './persistedStore';
import type { PersistedStore } from './persistedStore';
import type { SettingsStore } from './settingsStore';

/** Longer than other requests, because the server rewrites every report of the account. */
const DELETION_TIMEOUT_MS = MINUTE_MS;

const schema = z.object({
  userId: z.string().nullable(),
  profile: userProfileSchema.nullable(),
  /** True from a deletion request until its outcome is known, since its response can be lost. */
  isDeletionPending: z.boolean(),
});

interface SessionState extends z.infer<typeof schema> {
  /** Set when that account has been deleted, here or elsewhere, so that stores erase its data. */
  deletedUserId: string | null;
  setUserId(userId: string | null): void;
  refreshProfile(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export type SessionStore = PersistedStore<SessionState>;

export function createSessionStore(
  { backend, storage }: Services,
  device: DeviceStore,
  settings: SettingsStore,
): SessionStore {
  const store = createPersistedStore<SessionState>(
    { storage, name: 'session', version: 1, schema },
    (set, get) => ({
      userId: null,
      profile: null,
      isDeletionPending: false,
      deletedUserId: null,
      setUserId(userId) {
        if (userId !== get().userId) {
          // At launch, Firebase drops the session of an account that no longer exists.
          if (get().isDeletionPending) markDeleted();
          set({ userId, profile: null });
        }
        void get().refreshProfile();
      },
      refreshProfile: () =>
        syncProfile().catch((error: unknown) => logError('Refreshing the profile', error)),
      deleteAccount: shareInFlight(async () => {
        const { userId } = get();
        set({ isDeletionPending: true });
        await backend.callFunction('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS });
        if (get().userId === userId) await endDeletedSession();
      }),
    }),
  );

  async function syncProfile(): Promise<void> {
    const { userId } = store.getState();
    if (userId === null) return;
    const profile = await backend.account.fetchProfile(userId);
    if (store.getState().userId !== userId) return;
    if (profile === null) return endDeletedSession();

    store.setState({ profile, isDeletionPending: false });
    const { language } = settings.getState();
    if (profile.language !== language) await backend.account.savePreferences(userId, { language });
  }

  function endDeletedSession(): Promise<void> {
    markDeleted();
    return backend.account.signOut();
  }

  function markDeleted(): void {
    const deletedUserId = store.getState().userId;
    store.setState({ userId: null, profile: null, isDeletionPending: false, deletedUserId });
  }

  subscribeToResume(device, () => void store.getState().refreshProfile());
  settings.subscribe(({ language }, previous) => {
    // Hydration changes the language too, but it ends before the app is in the foreground.
    if (language !== previous.language && device.getState().isForeground) {
      void store.getState().refreshProfile();
    }
  });
  return store;
}
