import { describe, expect, it } from 'vitest';

import { computeTypicalWaits } from '@domain/estimates/computeTypicalWaits';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { buildReport } from '@test/builders/report';
import { NOW } from '@test/builders/time';

const MONDAY_0930 = NOW - DAY_MS;

/** One report for each wait, each by another driver. */
function buildHistory(waits, createdAt = MONDAY_0930) {
  return waits.map((waitMinutes, index) =>
    buildReport({ waitMinutes, createdAt, userId: `driver-${index}` }),
  );
}

const getWeekdayMinutesAt9 = (reports) => computeTypicalWaits(reports, NOW).weekday[9];
const getKnownHours = (hours) => hours.flatMap((minutes, hour) => (minutes === null ? [] : hour));

describe('computeTypicalWaits', () => {
  it('gives the median of 5 waits, whatever one outlier says', () => {
    expect(getWeekdayMinutesAt9(buildHistory([60, 5, 10, 10, 15]))).toBe(10);
  });

  it('gives the rounded mean of the middle two of 6 waits', () => {
    expect(getWeekdayMinutesAt9(buildHistory([0, 5, 10, 15, 20, 30]))).toBe(13);
  });

  it('gives null for 4 reports', () => {
    expect(getWeekdayMinutesAt9(buildHistory([10, 10, 10, 10]))).toBeNull();
  });

  it.each([
    [['a', 'a', 'a', 'b', 'c'], 15],
    [['a', 'a', 'a', 'b', 'b'], null],
    [['a', 'b', undefined, undefined, undefined], null],
    [['a', 'b', 'c', undefined, undefined], 15],
  ])('for 5 reports by the users %j gives %s', (userIds, expected) => {
    expect(getWeekdayMinutesAt9(userIds.map((userId) => buildReport({ userId })))).toBe(expected);
  });

  it('pools the reports of the hour before and the hour after', () => {
    const reports = [
      ...buildHistory([5, 5], MONDAY_0930 - HOUR_MS),
      ...buildHistory([20, 20, 20], MONDAY_0930 + HOUR_MS),
    ];
    expect(getKnownHours(computeTypicalWaits(reports, NOW).weekday)).toEqual([9]);
  });

  it('counts reports at 23:30 on a Friday toward 00:00 at the weekend', () => {
    const reports = buildHistory([5, 5, 5, 5, 5], Date.parse('2027-01-08T23:30:00+05:30'));
    const { weekday, weekend } = computeTypicalWaits(reports, NOW);
    expect([getKnownHours(weekday), getKnownHours(weekend)]).toEqual([[22, 23], [0]]);
  });

  it.each([
    ['hidden', { state: 'hidden' }],
    ['28 days old', { createdAt: NOW - 28 * DAY_MS }],
  ])('gives null when the fifth report is %s', (_name, fields) => {
    expect(getWeekdayMinutesAt9([...buildHistory([5, 5, 5, 5]), buildReport(fields)])).toBeNull();
  });
});
