import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'radio' | 'link';
  /** The state of a card with role `radio`. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  role = 'button',
  isSelected,
  accessibilityLabel,
  style,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable
      onPress={onPress}
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
