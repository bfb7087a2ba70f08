import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { getTextStyle } from '@/constants/typography';
import type { TextVariant } from '@/constants/typography';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import type { Language } from '@domain/language';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Selects the font for text that is not in the app's language. */
  language?: Language;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  language,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const appLanguage = useLanguage();
  const textStyle = getTextStyle(variant, language ?? appLanguage);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}
