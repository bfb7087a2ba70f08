import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

interface SkeletonListProps {
  rowCount?: number;
  rowHeight?: number;
}

const PULSE_DURATION_MS = 750;

/** Pulsing blocks in place of rows that are loading. Reduced motion stops the pulse. */
export function SkeletonList({ rowCount = 4, rowHeight = 78 }: SkeletonListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { height: rowHeight }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { gap: SPACING.sm },
  row: { borderRadius: RADIUS.lg, backgroundColor: colors.fill },
}));
