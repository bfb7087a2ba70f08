import type { ReactNode } from 'react';

import { Figure, Text, Touchable } from '@/components/ui/primitives';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

interface ChoiceButtonProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Shows `label` as a large figure. */
  isNumeric?: boolean;
  accessibilityLabel?: string;
}

/** One answer in a row of equally wide answers. */
export function ChoiceButton({
  label,
  isSelected,
  onPress,
  isNumeric = false,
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
      style={[styles.choice, isSelected && styles.selected]}
    >
      {isNumeric ? (
        <Figure value={label} size={20} color={color} />
      ) : (
        <Text variant="subheading" align="center" color={color}>
          {label}
        </Text>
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
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
