import { toKolkataTime } from '@domain/time';

/** Minutes since the day's midnight. `endMinute` exceeds one day for an overnight range. */
interface TimeRange {
  startMinute: number;
  endMinute: number;
}

/** The ranges that start on each day of the week; index 0 is Sunday. */
type OpeningHours = TimeRange[][];

type OpenState = 'open' | 'closed' | 'unknown';

const DAY_MINUTES = 24 * 60;
const DAY_NAMES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const ALL_DAYS = DAY_NAMES.map((_, dayOfWeek) => dayOfWeek);

const RULE_PATTERN = /^([a-z,-]*?) ?(off|closed|\d.*)$/;
const ALL_DAY_PATTERN = /^24 ?([/x] ?7|hours|hrs)$/;
const TIME_RANGE_PATTERN = /^(\d{1,2}):([0-5]\d)-(\d{1,2}):([0-5]\d)$/;

// Stations share few distinct texts, and a list evaluates thousands of stations.
const parsedHoursByText = new Map<string, OpeningHours | null>();

/**
 * Parses the weekly subset of OpenStreetMap's `opening_hours`, in which a later rule replaces an
 * earlier one on the days that it names. Returns `null` unless all of `text` is understood.
 */
export function parseOpeningHours(text: string): OpeningHours | null {
  const rules = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/–/g, '-')
    .replace(/ ?([-,;]) ?/g, '$1')
    .trim()
    .replace(/;$/, '')
    .split(';');
  const openingHours: OpeningHours = ALL_DAYS.map(() => []);
  for (const rule of rules) {
    const match = RULE_PATTERN.exec(rule);
    const days = match && parseDays(match[1]);
    const ranges = match && parseTimeRanges(match[2]);
    if (!days || !ranges) return null;
    for (const dayOfWeek of days) openingHours[dayOfWeek] = ranges;
  }
  // "Su off" alone says nothing about the other days.
  return openingHours.some((ranges) => ranges.length > 0) ? openingHours : null;
}

/** Evaluates `hours` at `time` in Asia/Kolkata. */
export function getOpenState(hours: string | undefined, time: number): OpenState {
  const openingHours = getParsedHours(hours);
  if (!openingHours) return 'unknown';
  const { dayOfWeek, hour, minute } = toKolkataTime(time);
  return isOpenAt(openingHours, dayOfWeek, hour * 60 + minute) ? 'open' : 'closed';
}

export function isAlwaysOpen(hours: string | undefined): boolean {
  return getParsedHours(hours)?.every((ranges) => ranges.some(isWholeDay)) ?? false;
}

function getParsedHours(hours: string | undefined): OpeningHours | null {
  if (!hours) return null;
  if (!parsedHoursByText.has(hours)) parsedHoursByText.set(hours, parseOpeningHours(hours));
  return parsedHoursByText.get(hours) ?? null;
}

function isWholeDay({ startMinute, endMinute }: TimeRange): boolean {
  return startMinute === 0 && endMinute === DAY_MINUTES;
}

function isOpenAt(openingHours: OpeningHours, dayOfWeek: number, minuteOfDay: number): boolean {
  const previousDay = (dayOfWeek + 6) % 7;
  return (
    includesMinute(openingHours[dayOfWeek], minuteOfDay) ||
    includesMinute(openingHours[previousDay], minuteOfDay + DAY_MINUTES)
  );
}

function includesMinute(ranges: TimeRange[], minute: number): boolean {
  return ranges.some(({ startMinute, endMinute }) => minute >= startMinute && minute < endMinute);
}

function parseDays(text: string): number[] | null {
  return text === '' ? ALL_DAYS : (parseList(text, parseDayRange)?.flat() ?? null);
}

function parseDayRange(text: string): number[] | null {
  const bounds = text
    .split('-')
    .map((name) => DAY_NAMES.findIndex((dayName) => name.length >= 2 && dayName.startsWith(name)));
  if (bounds.length > 2 || bounds.includes(-1)) return null;
  const [firstDay, lastDay = firstDay] = bounds;
  const dayCount = ((lastDay - firstDay + 7) % 7) + 1;
  return Array.from({ length: dayCount }, (_, offset) => (firstDay + offset) % 7);
}

function parseTimeRanges(text: string): TimeRange[] | null {
  if (text === 'off' || text === 'closed') return [];
  if (ALL_DAY_PATTERN.test(text)) return [{ startMinute: 0, endMinute: DAY_MINUTES }];
  return parseList(text, parseTimeRange);
}

function parseTimeRange(text: string): TimeRange | null {
  const match = TIME_RANGE_PATTERN.exec(text.replace(/-23:59$/, '-24:00'));
  if (!match) return null;
  const startMinute = Number(match[1]) * 60 + Number(match[2]);
  const endMinute = Number(match[3]) * 60 + Number(match[4]);
  if (startMinute >= DAY_MINUTES || endMinute > DAY_MINUTES) return null;
  return { startMinute, endMinute: endMinute > startMinute ? endMinute : endMinute + DAY_MINUTES };
}

function parseList<Item>(text: string, parseItem: (text: string) => Item | null): Item[] | null {
  const items = text.split(',').map(parseItem);
  return items.every((item) => item !== null) ? items : null;
}
