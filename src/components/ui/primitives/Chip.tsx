import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `checkbox` toggles, `radio` is one of a group, and `button` performs an action. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  /** For a chip that sits on a map. */
  isFloating?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  isFloating = false,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onInverse' : 'text';
  return (
    <Touchable
      onPress={onPress}
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
    >
      <View style={[styles.pill, isFloating && styles.floating, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  floating: { backgroundColor: colors.card, boxShadow: shadows.card },
  selected: { backgroundColor: colors.inverse },
  label: { flexShrink: 1 },
}));
