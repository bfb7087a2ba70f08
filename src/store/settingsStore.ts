import * as z from 'zod';

import { getDeviceLanguage } from '@/lib/i18n';
import type { Services } from '@/lib/services';
import { languageSchema } from '@domain/language';
import type { Language } from '@domain/language';

import { createPersistedStore } from './persistedStore';
import type { PersistedStore } from './persistedStore';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

type Appearance = (typeof APPEARANCES)[number];

const schema = z.object({
  language: languageSchema,
  appearance: z.enum(APPEARANCES),
  isOnboarded: z.boolean(),
});

interface SettingsState extends z.infer<typeof schema> {
  setLanguage(language: Language): void;
  setAppearance(appearance: Appearance): void;
  completeOnboarding(): void;
}

export type SettingsStore = PersistedStore<SettingsState>;

export function createSettingsStore({ storage }: Services): SettingsStore {
  return createPersistedStore<SettingsState>(
    { storage, name: 'settings', version: 1, schema },
    (set) => ({
      language: getDeviceLanguage(),
      appearance: 'system',
      isOnboarded: false,
      setLanguage: (language) => set({ language }),
      setAppearance: (appearance) => set({ appearance }),
      completeOnboarding: () => set({ isOnboarded: true }),
    }),
  );
}
