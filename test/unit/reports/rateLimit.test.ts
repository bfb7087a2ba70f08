import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { checkRateLimits } from '@domain/reports/rateLimit';
import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { NOW } from '@test/builders/time';

const MIDNIGHT = Date.parse('2027-01-13T00:00:00+05:30');

const buildEntry = (createdAt, stationId = 'ashram-road') => ({ stationId, createdAt });
const buildDayEntries = (count) =>
  Array.from({ length: count }, (_, index) => buildEntry(NOW, `station-${index}`));

describe('the station limit', () => {
  it('rejects a report 5 min after another, until 20 min after that one', () => {
    expect(checkRateLimits([buildEntry(NOW)], buildEntry(NOW + 5 * MINUTE_MS))).toEqual({
      rejectionReason: 'station_rate_limited',
      retryAt: NOW + 20 * MINUTE_MS,
    });
  });

  it('rejects a queued report captured 5 min before a stored one', () => {
    expect(checkRateLimits([buildEntry(NOW)], buildEntry(NOW - 5 * MINUTE_MS))).toMatchObject({
      rejectionReason: 'station_rate_limited',
    });
  });

  it('passes a report exactly 20 min after another', () => {
    expect(checkRateLimits([buildEntry(NOW)], buildEntry(NOW + 20 * MINUTE_MS))).toBeNull();
  });

  it('passes a simultaneous report at another station', () => {
    expect(checkRateLimits([buildEntry(NOW)], buildEntry(NOW, 'paldi'))).toBeNull();
  });
});

describe('the daily limit', () => {
  it('passes the 20th report of a day', () => {
    expect(checkRateLimits(buildDayEntries(19), buildEntry(NOW))).toBeNull();
  });

  it('rejects the 21st report of a day until midnight in Asia/Kolkata', () => {
    expect(checkRateLimits(buildDayEntries(20), buildEntry(MIDNIGHT - 1))).toEqual({
      rejectionReason: 'daily_rate_limited',
      retryAt: MIDNIGHT,
    });
  });

  it('passes a report at midnight after 20 on the day before', () => {
    expect(checkRateLimits(buildDayEntries(20), buildEntry(MIDNIGHT))).toBeNull();
  });
});

describe('both limits, for arbitrary reports before midnight', () => {
  const entry = fc.record({
    stationId: fc.constantFrom('ashram-road', 'paldi'),
    createdAt: fc.integer({ min: MIDNIGHT - HOUR_MS, max: MIDNIGHT - 1 }),
  });

  it('pass a rejected report when it is repeated at retryAt', () => {
    const entryLists = fc.array(entry, { minLength: 18, maxLength: 20 });
    const property = fc.property(entryLists, entry, (entries, candidate) => {
      const rejection = checkRateLimits(entries, candidate);
      fc.pre(rejection !== null);
      expect(checkRateLimits(entries, { ...candidate, createdAt: rejection.retryAt })).toBeNull();
    });
    fc.assert(property, { seed: 1 });
  });
});
