import { expect, it } from 'vitest';

import { getCallerId } from '@functions/accounts/rateLimits';

it.each([
  ['2001:db8:0:1::1', '2001:DB8:0:1:ffff:2:3:4'],
  ['203.0.113.7', '::ffff:203.0.113.7'],
])('treats %s and %s as one caller', (first, second) => {
  expect(getCallerId(first)).toBe(getCallerId(second));
});

it.each([
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.8'],
])('treats %s and %s as two callers', (first, second) => {
  expect(getCallerId(first)).not.toBe(getCallerId(second));
});
