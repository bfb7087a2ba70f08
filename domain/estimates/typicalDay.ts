import { getOpenState } from '@domain/stations/openingHours';
import { getKolkataDayStart, HOUR_MS, toKolkataTime } from '@domain/time';

import { getDayType } from './typicalWaits';
import type { DayType, TypicalWaits } from './typicalWaits';

export interface TypicalDay {
  dayType: DayType;
  /** Indexed by the Asia/Kolkata hour; `null` without enough history or while the pump is closed. */
  minutesByHour: (number | null)[];
  currentHour: number;
  /** The hour with the shortest wait. Of several, the next one to come. */
  bestHour: number;
}

/** The typical waits for the day of `now`, or `null` if no hour has one. */
export function getTypicalDay(
  typicalWaits: TypicalWaits,
  openingHours: string | undefined,
  now: number,
): TypicalDay | null {
  const dayType = getDayType(now);
  const dayStart = getKolkataDayStart(now);
  // Each median includes the neighbouring hours, so it spreads to the hour before opening.
  const minutesByHour = typicalWaits[dayType].map((minutes, hour) =>
    getOpenState(openingHours, dayStart + hour * HOUR_MS) === 'closed' ? null : minutes,
  );
  const shortestMinutes = Math.min(...minutesByHour.filter((minutes) => minutes !== null));
  const bestHours = minutesByHour.flatMap((minutes, hour) =>
    minutes === shortestMinutes ? hour : [],
  );
  if (bestHours.length === 0) return null;

  const currentHour = toKolkataTime(now).hour;
  const bestHour = bestHours.find((hour) => hour >= currentHour) ?? bestHours[0];
  return { dayType, minutesByHour, currentHour, bestHour };
}
