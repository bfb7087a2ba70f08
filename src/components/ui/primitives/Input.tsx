import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';

import { getTextStyle } from '@/constants/typography';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { getFontLanguage } from '@/utils/getFontLanguage';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless text input in the theme's font and colours. Its container shows the focus. */
export function Input({ style, ...inputProps }: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const language = getFontLanguage(inputProps.value, useLanguage());
  const { fontFamily, fontSize } = getTextStyle('body', language);
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: 50, outlineStyle: 'solid', outlineWidth: 0 },
});
