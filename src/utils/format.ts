import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

import { MAX_WAIT_MINUTES } from '@domain/reports/report';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "15", or "60+" for the largest wait. */
export function formatWaitValue(minutes: number): string {
  return minutes >= MAX_WAIT_MINUTES ? `${MAX_WAIT_MINUTES}+` : String(minutes);
}

export function formatWait(t: TFunction, minutes: number): string {
  return t('common.units.minutes', { value: formatWaitValue(minutes) });
}

export function formatDuration(t: TFunction, totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / MINUTES_PER_HOUR);
  const minutes = roundedMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return t('common.units.minutes', { value: minutes });
  return t('common.units.hoursAndMinutes', { hours, minutes });
}

export function formatDistance(t: TFunction, distanceKm: number): string {
  const metres = Math.round(distanceKm * 100) * 10;
  if (metres < 1000) return t('common.units.metres', { value: metres });
  return t('common.units.kilometres', { value: distanceKm.toFixed(distanceKm < 9.95 ? 1 : 0) });
}

/** The words come from the language tables because date-fns writes Hindi with Devanagari digits. */
export function formatAge(t: TFunction, time: number, now: number): string {
  const minutes = differenceInMinutes(now, time);
  if (minutes < 1) return t('common.age.now');
  if (minutes < MINUTES_PER_HOUR) return t('common.age.minutes', { value: minutes });
  if (minutes < MINUTES_PER_DAY) {
    return t('common.age.hours', { count: Math.floor(minutes / MINUTES_PER_HOUR) });
  }
  return t('common.age.days', { count: Math.floor(minutes / MINUTES_PER_DAY) });
}

export function formatDate(time: number): string {
  return lightFormat(time, 'dd/MM/yyyy');
}

/** "09:32" on the day of `now`, else "08/01 09:32". */
export function formatTime(time: number, now: number): string {
  return lightFormat(time, isSameDay(time, now) ? 'HH:mm' : 'dd/MM HH:mm');
}

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}
