import { toKolkataTime } from '@domain/time';

export type DayType = 'weekday' | 'weekend';

/** Minutes for each Asia/Kolkata hour 0–23; `null` where the history is insufficient. */
export type TypicalWaits = Record<DayType, (number | null)[]>;

export function getDayType(time: number): DayType {
  const { dayOfWeek } = toKolkataTime(time);
  return dayOfWeek === 0 || dayOfWeek === 6 ? 'weekend' : 'weekday';
}

export function getTypicalMinutes(
  typicalWaits: TypicalWaits | null | undefined,
  time: number,
): number | null {
  return typicalWaits?.[getDayType(time)][toKolkataTime(time).hour] ?? null;
}
