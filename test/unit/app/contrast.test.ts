import { describe, expect, it } from 'vitest';

import { COLORS, TONES } from '@/constants/colors';

const SURFACES = ['background', 'card', 'sheet', 'fill'];
const TINTS = ['primaryTint', 'successTint', 'warningTint', 'errorTint', 'infoTint'];
const ACCENT_TEXTS = ['primaryText', 'successText', 'warningText', 'errorText', 'infoText'];

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const TEXT_PAIRS = [
  ...combineColors(['text', 'textMuted'], [...SURFACES, ...TINTS]),
  ...combineColors(ACCENT_TEXTS, SURFACES),
  ...Object.values(TONES),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onDanger', background: 'danger' },
  { foreground: 'onTabBar', background: 'tabBar' },
];

const CONTROL_PAIRS = combineColors(['primary', 'inputBorder'], ['background', 'card', 'sheet']);

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s colours', (_scheme, colors) => {
  const findPairsBelow = (minRatio, pairs) =>
    pairs.filter(
      ({ foreground, background }) =>
        getContrastRatio(colors[foreground], colors[background]) < minRatio,
    );

  it('give all text a contrast of at least 4.5:1', () => {
    expect(findPairsBelow(4.5, TEXT_PAIRS)).toEqual([]);
  });

  it('give the outline of a control a contrast of at least 3:1', () => {
    expect(findPairsBelow(3, CONTROL_PAIRS)).toEqual([]);
  });
});
