import { expect, it } from 'vitest';

import { getTypicalDay } from '@domain/estimates/typicalDay';
import { DAY_MS } from '@domain/time';
import { NOW } from '@test/builders/time';

function buildWeekdayWaits(minutesByHour) {
  return {
    weekday: Object.assign(Array(24).fill(null), minutesByHour),
    weekend: Array(24).fill(null),
  };
}

it('names an hour with a wait of 0 as the best', () => {
  expect(getTypicalDay(buildWeekdayWaits({ 7: 0, 14: 5 }), undefined, NOW).bestHour).toBe(7);
});

it('names the next of several equally short hours at 09:30', () => {
  const typicalWaits = buildWeekdayWaits({ 7: 5, 14: 5, 21: 5 });
  expect(getTypicalDay(typicalWaits, undefined, NOW).bestHour).toBe(14);
});

it('never names an hour at which the station is closed', () => {
  const typicalWaits = buildWeekdayWaits({ 5: 0, 6: 10, 22: 0 });
  expect(getTypicalDay(typicalWaits, '06:00-22:00', NOW).bestHour).toBe(6);
});

it('returns null on a Saturday when only weekdays have history', () => {
  expect(getTypicalDay(buildWeekdayWaits({ 9: 20 }), undefined, NOW + 4 * DAY_MS)).toBeNull();
});
