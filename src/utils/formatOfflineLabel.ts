import type { TFunction } from 'i18next';

import { formatTime } from './format';

export function formatOfflineLabel(t: TFunction, updatedAt: number | null, now: number): string {
  if (updatedAt === null) return t('common.offline.neverUpdated');
  return t('common.offline.lastUpdated', { time: formatTime(updatedAt, now) });
}
