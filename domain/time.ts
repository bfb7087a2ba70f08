export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Asia/Kolkata has a fixed UTC offset and no daylight saving time. */
const KOLKATA_OFFSET_MS = 5.5 * HOUR_MS;

interface KolkataTime {
  /** 0 is Sunday, as in `Date.getDay`. */
  dayOfWeek: number;
  hour: number;
  minute: number;
}

export function toKolkataTime(time: number): KolkataTime {
  const date = new Date(time + KOLKATA_OFFSET_MS);
  return { dayOfWeek: date.getUTCDay(), hour: date.getUTCHours(), minute: date.getUTCMinutes() };
}

export function getKolkataDayStart(time: number): number {
  return time - ((time + KOLKATA_OFFSET_MS) % DAY_MS);
}

export function getKolkataHourStart(time: number): number {
  return time - ((time + KOLKATA_OFFSET_MS) % HOUR_MS);
}
