import { createI18n } from '@/lib/i18n';
import { formatAge, formatDistance, formatDuration, formatWait } from '@/utils/format';
import { formatOfflineLabel } from '@/utils/formatOfflineLabel';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { NOW } from '@test/builders/time';

const { t } = createI18n('en');

it.each([
  [0.042, '40 m'],
  [0.996, '1.0 km'],
  [2.14, '2.1 km'],
  [9.97, '10 km'],
  [446.6, '447 km'],
])('formats a distance of %d km as "%s"', (distanceKm, expected) => {
  expect(formatDistance(t, distanceKm)).toBe(expected);
});

it.each([
  [-MINUTE_MS, 'just now'],
  [4.9 * MINUTE_MS, '4 min ago'],
  [HOUR_MS, '1 hour ago'],
  [3 * DAY_MS, '3 days ago'],
])('formats an age of %d ms as "%s"', (ageMs, expected) => {
  expect(formatAge(t, NOW - ageMs, NOW)).toBe(expected);
});

it('formats a Hindi age with Latin digits', () => {
  expect(formatAge(createI18n('hi').t, NOW - 25 * MINUTE_MS, NOW)).toBe('25 मिनट पहले');
});

it('formats a wait of 60 minutes as "60+ min"', () => {
  expect(formatWait(t, 60)).toBe('60+ min');
});

it('formats 135 minutes as hours and minutes', () => {
  expect(formatDuration(t, 135)).toBe('2 h 15 min');
});

it('gives only the time in the offline label for an update today', () => {
  expect(formatOfflineLabel(t, NOW - HOUR_MS, NOW)).toBe('Offline, last updated 08:30');
});

it('adds the date to the offline label for an update yesterday', () => {
  expect(formatOfflineLabel(t, NOW - DAY_MS, NOW)).toBe('Offline, last updated 11/01 09:30');
});
