import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { getTextStyle } from '@/constants/typography';
import type { TextVariant } from '@/constants/typography';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { getFontLanguage } from '@/utils/getFontLanguage';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** React Native implements this for `View` but not for `Text`. */
  'aria-live'?: 'polite';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  'aria-live': liveRegion,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const textStyle = getTextStyle(variant, getFontLanguage(textProps.children, useLanguage()));
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      accessibilityLiveRegion={liveRegion}
      {...textProps}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}
