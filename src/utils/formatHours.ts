import type { TFunction } from 'i18next';

import { isAlwaysOpen } from '@domain/stations/openingHours';

/** Opening hours as written, except that round-the-clock forms are translated. */
export function formatHours(t: TFunction, hours: string | undefined): string | null {
  if (!hours) return null;
  return isAlwaysOpen(hours) ? t('common.station.alwaysOpen') : hours;
}
