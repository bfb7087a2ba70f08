import { describe, expect, it } from 'vitest';

import { getOpenState, isAlwaysOpen, parseOpeningHours } from '@domain/stations/openingHours';
import { MINUTE_MS } from '@domain/time';

const DATES = { Saturday: '2027-01-09', Sunday: '2027-01-10', Monday: '2027-01-11' };

function getTime(day, clockTime) {
  return Date.parse(`${DATES[day]}T${clockTime}:00+05:30`);
}

describe('getOpenState', () => {
  it.each([
    ['24/7', 'Sunday', '03:00', 'open'],
    ['06:00-22:00', 'Monday', '05:59', 'closed'],
    ['06:00-22:00', 'Monday', '06:00', 'open'],
    ['06:00-22:00', 'Monday', '22:00', 'closed'],
    [' 6:00 – 22:00; ', 'Monday', '12:00', 'open'],
    ['06:00-12:00, 16:00-22:00', 'Monday', '14:00', 'closed'],
    ['06:00-12:00, 16:00-22:00', 'Monday', '17:00', 'open'],
    ['Mo-Sa 06:00-22:00; Su off', 'Saturday', '12:00', 'open'],
    ['Mon-Fri 06:00-22:00', 'Saturday', '12:00', 'closed'],
    ['Sa-Mo 06:00-22:00', 'Sunday', '12:00', 'open'],
    ['Mo,Sa 06:00-22:00', 'Sunday', '12:00', 'closed'],
    ['Sa 18:00-02:00', 'Sunday', '01:00', 'open'],
    ['Sa 18:00-02:00', 'Saturday', '01:00', 'closed'],
    ['24/7; Su 08:00-12:00', 'Sunday', '13:00', 'closed'],
    ['morning to night', 'Monday', '12:00', 'unknown'],
    [undefined, 'Monday', '12:00', 'unknown'],
  ])('%j on %s at %s is %s', (hours, day, clockTime, expectedState) => {
    expect(getOpenState(hours, getTime(day, clockTime))).toBe(expectedState);
  });

  it('regression: "Mo-Sa 06:00-22:00; Su off" is closed in every minute of a Sunday', () => {
    const states = Array.from({ length: 24 * 60 }, (_, minute) =>
      getOpenState('Mo-Sa 06:00-22:00; Su off', getTime('Sunday', '00:00') + minute * MINUTE_MS),
    );
    expect(new Set(states)).toEqual(new Set(['closed']));
  });
});

describe('parseOpeningHours', () => {
  it.each([
    '',
    'Su off',
    '06:00-22:00; PH off',
    '06:00-22:00 except festivals',
    'Jan-Mar 06:00-22:00',
    'Mo-We-Fr 06:00-22:00',
    'S 06:00-22:00',
    '06:00-25:00',
    '06:60-22:00',
    '6-10',
    'sunrise-sunset',
  ])('returns null for %j, which is not fully understood', (text) => {
    expect(parseOpeningHours(text)).toBeNull();
  });
});

describe('isAlwaysOpen', () => {
  it.each(['24/7', '24 Hours', '24x7', '00:00-23:59', 'Mo-Su 00:00-24:00'])(
    'is true for %j',
    (hours) => {
      expect(isAlwaysOpen(hours)).toBe(true);
    },
  );

  it.each(['06:00-22:00', '24/7; Su off', 'always', undefined])('is false for %j', (hours) => {
    expect(isAlwaysOpen(hours)).toBe(false);
  });
});
