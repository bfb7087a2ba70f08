import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactNode } from 'react';

import { Icon, Touchable } from '@/components/ui/primitives';
import { RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

const REPEAT_INTERVAL_MS = 100;

interface StepButtonProps {
  icon: 'minus' | 'plus';
  accessibilityLabel: string;
  onStep: () => void;
}

/** Calls `onStep` once for a tap, and repeatedly while it is held. */
export function StepButton({ icon, accessibilityLabel, onStep }: StepButtonProps): ReactNode {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);
  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.circle}
    >
      <Icon name={icon} size={28} color="primaryText" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
}));
