import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';

import { Text } from './Text';

interface FigureProps {
  value: string | number;
  size: number;
  color?: ColorName;
}

/** A large number. Digits are Latin in every language, so it always uses the Latin font. */
export function Figure({ value, size, color }: FigureProps): ReactNode {
  return (
    <Text
      color={color}
      maxFontSizeMultiplier={1.4}
      style={{
        fontFamily: FONT_FAMILIES.en.heavy,
        fontSize: size,
        lineHeight: Math.ceil(size * 1.2),
      }}
    >
      {value}
    </Text>
  );
}
