import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant | 'disabled', ButtonColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primaryText', background: 'primaryTint' },
  neutral: { foreground: 'text', background: 'fill' },
  danger: { foreground: 'onDanger', background: 'danger' },
  text: { foreground: 'primaryText' },
  disabled: { foreground: 'textMuted', background: 'fill' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="subheading" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
