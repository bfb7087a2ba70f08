import { expect, it } from 'vitest';

import { parseDecimal } from '@domain/numberText';

it.each(['8.5', '8,5', ' 8.50 ', '૮.૫', '८,५'])('parses "%s" as 8.5', (text) => {
  expect(parseDecimal(text)).toBe(8.5);
});

it.each(['', 'ten', '8 kg', '1,234.5', '1e3', '0x10'])('returns null for "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
