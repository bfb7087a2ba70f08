import { expect, it } from 'vitest';

import { getKolkataDayStart, getKolkataHourStart, toKolkataTime } from '@domain/time';

const SATURDAY_EVENING_UTC = Date.parse('2027-01-09T19:45:00Z');

it('converts a UTC Saturday evening to early Sunday in Kolkata', () => {
  expect(toKolkataTime(SATURDAY_EVENING_UTC)).toEqual({ dayOfWeek: 0, hour: 1, minute: 15 });
});

it('starts the day at midnight in Kolkata', () => {
  expect(getKolkataDayStart(SATURDAY_EVENING_UTC)).toBe(Date.parse('2027-01-10T00:00:00+05:30'));
});

it('starts the hour on the UTC half hour', () => {
  expect(getKolkataHourStart(SATURDAY_EVENING_UTC)).toBe(Date.parse('2027-01-09T19:30:00Z'));
});
