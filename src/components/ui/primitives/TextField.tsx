import { useState } from 'react';
import type { ReactNode } from 'react';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

import { Input, type InputProps } from './Input';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputProps, 'onBlur' | 'onFocus'> {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** A unit shown after the value. */
  suffix?: string;
  onBlur?: () => void;
}

export function TextField({
  label,
  hint,
  error,
  suffix,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, maxLength, value = '' } = inputProps;
  const message = error ?? hint;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column gap="xs">
      <Row gap="sm">
        <Text variant="label" color="textMuted" style={styles.label}>
          {label}
        </Text>
        {multiline && maxLength !== undefined && (
          <Text variant="caption" color="textMuted">{`${value.length}/${maxLength}`}</Text>
        )}
      </Row>
      <Row gap="sm" style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <Input
          aria-label={label}
          // iOS does not scroll a multiline input clear of the keyboard if it can scroll itself.
          scrollEnabled={false}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={multiline && styles.multiline}
        />
        {suffix ? <Text color="textMuted">{suffix}</Text> : null}
      </Row>
      {message ? (
        <Text variant="caption" color={error ? 'errorText' : 'textMuted'} aria-live="polite">
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  label: { flex: 1 },
  box: {
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.errorText, boxShadow: `0 0 0 1px ${colors.errorText}` },
  multiline: { minHeight: 88, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
