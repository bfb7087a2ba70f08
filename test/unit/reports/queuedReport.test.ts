import { expect, it } from 'vitest';

import { ageQueuedReport } from '@domain/reports/queuedReport';
import { MAX_REPORT_AGE_MS } from '@domain/reports/report';
import { MINUTE_MS } from '@domain/time';
import { NOW } from '@test/builders/time';

/** The age of a report captured at minute 0, after the clock has shown each of `clockMinutes`. */
function getFinalAgeMs(clockMinutes) {
  const times = clockMinutes.map((minutes) => NOW + minutes * MINUTE_MS);
  return times.reduce(ageQueuedReport, { capturedAt: NOW, ageMs: 0 }).ageMs;
}

it('measures the age from the capture', () => {
  expect(getFinalAgeMs([1, 7])).toBe(7 * MINUTE_MS);
});

it.each([
  ['before the capture', [-1]],
  ['to a time after the capture', [8, 2]],
  ['and then past the capture again', [-1, 2]],
])('is over the limit when the clock moves back %s', (_, clockMinutes) => {
  expect(getFinalAgeMs(clockMinutes)).toBeGreaterThan(MAX_REPORT_AGE_MS);
});
