import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** `floating` sits on a map. */
type IconButtonVariant = 'plain' | 'filled' | 'tinted' | 'primary' | 'floating';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  isDisabled?: boolean;
}

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'textMuted',
  filled: 'text',
  tinted: 'primaryText',
  primary: 'onPrimary',
  floating: 'text',
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      style={[styles.circle, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  plain: {},
  filled: { backgroundColor: colors.fill },
  tinted: { backgroundColor: colors.primaryTint },
  primary: { backgroundColor: colors.primary },
  floating: { backgroundColor: colors.card, boxShadow: shadows.card },
  disabled: { opacity: 0.4 },
}));
