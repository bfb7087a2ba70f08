import { describe, expect, it } from 'vitest';

import { checkSubmission } from '@domain/reports/checkSubmission';

const AT_EVERY_LIMIT = {
  isAccountSuspended: false,
  isStationClosed: false,
  ageMs: 600_000,
  distanceM: 300,
  accuracyM: 100,
};

describe('checkSubmission', () => {
  it('passes exactly 300 m, 100 m accuracy and 10 min', () => {
    expect(checkSubmission(AT_EVERY_LIMIT)).toBeNull();
  });

  it.each([
    [{ distanceM: 300.1 }, 'distance_exceeded'],
    [{ accuracyM: 100.1 }, 'low_accuracy'],
    [{ distanceM: 900, accuracyM: 900 }, 'low_accuracy'],
    [{ ageMs: 600_001 }, 'expired'],
    [{ isStationClosed: true }, 'station_closed'],
    [{ isAccountSuspended: true }, 'account_suspended'],
  ])('rejects %j as %s', (conditions, rejectionReason) => {
    expect(checkSubmission({ ...AT_EVERY_LIMIT, ...conditions })).toBe(rejectionReason);
  });
});
