import { useTranslation } from 'react-i18next';

import { formatAge } from '@/utils/format';

import { useAppStore } from './useRuntime';

/** "4 min ago" for `time`. The caller re-renders only when that text changes. */
export function useAgeText(time: number | null | undefined): string | null {
  const { t } = useTranslation();
  return useAppStore('clock', ({ now }) => (time ? formatAge(t, time, now) : null));
}
