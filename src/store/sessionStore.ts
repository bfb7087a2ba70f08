import * as z from 'zod';

import { logError } from '@/lib/logError';
import type { Services } from '@/lib/services';
import { ROLES } from '@domain/accounts/user';

import { subscribeToResume } from './deviceStore';
import type { DeviceStore } from './deviceStore';
import { createPersistedStore } from './persistedStore';
import type { PersistedStore } from './persistedStore';
import type { SettingsStore } from './settingsStore';

const schema = z.object({
  userId: z.string().nullable(),
  profile: z.object({ role: z.enum(ROLES), displayName: z.string().optional() }).nullable(),
});

interface SessionState extends z.infer<typeof schema> {
  /** Set when that account has been deleted from this phone, so that stores erase its data. */
  deletedUserId: string | null;
  setUserId(userId: string | null): void;
  refreshProfile(): Promise<void>;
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
      deletedUserId: null,
      setUserId(userId) {
        if (userId !== get().userId) set({ userId, profile: null });
        void get().refreshProfile();
      },
      async refreshProfile() {
        const { userId } = get();
        if (userId === null) return;
        try {
          const profile = await backend.account.fetchProfile(userId);
          if (get().userId === userId) set({ profile });
        } catch (error) {
          logError('Fetching the profile', error);
        }
      },
    }),
  );
  subscribeToResume(device, () => void store.getState().refreshProfile());
  return store;
}
