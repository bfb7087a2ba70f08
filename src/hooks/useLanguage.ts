import type { Language } from '@domain/language';

import { useAppStore } from './useRuntime';

export function useLanguage(): Language {
  return useAppStore('settings', (state) => state.language);
}
