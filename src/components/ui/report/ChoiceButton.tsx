import type { ReactNode } from 'react';

import { Figure, Text, Touchable } from '@/components/ui/primitives';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

interface ChoiceButtonProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `figure` and `pill` are for a `label` that is a number. */
  variant?: 'text' | 'figure' | 'pill';
  accessibilityLabel?: string;
}

/** One answer in a row of equally wide answers. */
export function ChoiceButton({
  label,
  isSelected,
  onPress,
  variant = 'text',
  accessibilityLabel = label,
}: ChoiceButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.choice, variant === 'pill' && styles.pill, isSelected && styles.selected]}
    >
      {variant === 'text' ? (
        <Text variant="subheading" align="center" color={color}>
          {label}
        </Text>
      ) : (
        <Figure value={label} size={variant === 'pill' ? 16 : 20} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  choice: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.fill,
  },
  pill: { minHeight: MIN_TOUCH_SIZE, borderColor: colors.fill, borderRadius: RADIUS.pill },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
