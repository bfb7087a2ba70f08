import { expect, it } from 'vitest';

import { getFontLanguage } from '@/utils/getFontLanguage';

it.each([
  ['4 min ago · પ્રેશર ઓછું છે', 'en', 'gu'],
  ['गैस नहीं है', 'gu', 'hi'],
  ['Ashram Road CNG', 'gu', 'gu'],
  ['Ashram Road CNG', 'en', 'en'],
])('sets "%s" under app language %s in the %s font', (text, appLanguage, expected) => {
  expect(getFontLanguage(text, appLanguage)).toBe(expected);
});
