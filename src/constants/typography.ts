import type { TextStyle } from 'react-native';

import type { Language } from '@domain/language';

type FontWeight = 'regular' | 'bold' | 'heavy';

const TEXT_VARIANTS = {
  display: { fontSize: 28, weight: 'heavy' },
  title: { fontSize: 24, weight: 'heavy' },
  heading: { fontSize: 20, weight: 'heavy' },
  subheading: { fontSize: 16, weight: 'bold' },
  body: { fontSize: 16, weight: 'regular' },
  label: { fontSize: 14, weight: 'bold' },
  bodySmall: { fontSize: 14, weight: 'regular' },
  caption: { fontSize: 13, weight: 'regular' },
  captionBold: { fontSize: 12, weight: 'bold' },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const FONT_FAMILIES = {
  en: { regular: 'Nunito_500Medium', bold: 'Nunito_700Bold', heavy: 'Nunito_800ExtraBold' },
  gu: { regular: 'BalooBhai2_500Medium', bold: 'BalooBhai2_700Bold', heavy: 'BalooBhai2_700Bold' },
  hi: { regular: 'Baloo2_500Medium', bold: 'Baloo2_700Bold', heavy: 'Baloo2_700Bold' },
} as const satisfies Record<Language, Record<FontWeight, string>>;

/** Android clips the vowel signs of the Baloo fonts below 1.6 em. */
const LINE_HEIGHT_EM: Record<Language, number> = { en: 1.36, gu: 1.6, hi: 1.6 };

/** Baloo's letters are smaller than Nunito's at the same font size. */
const FONT_SIZE_INCREASE: Record<Language, number> = { en: 0, gu: 1, hi: 1 };

export function getTextStyle(variant: TextVariant, language: Language): TextStyle {
  const { fontSize: baseFontSize, weight } = TEXT_VARIANTS[variant];
  const fontSize = baseFontSize + (weight === 'heavy' ? 0 : FONT_SIZE_INCREASE[language]);
  return {
    fontFamily: FONT_FAMILIES[language][weight],
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_EM[language]),
  };
}
