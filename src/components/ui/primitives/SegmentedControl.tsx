import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** For a control inside a row, where Yoga would let growing segments take the whole line. */
  isContentSized?: boolean;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isContentSized = false,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isContentSized && styles.growing]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" align="center" color={isSelected ? 'text' : 'textMuted'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.xl,
    backgroundColor: colors.fill,
  },
  target: { maxWidth: '100%', padding: SPACING.xs },
  growing: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.xl - SPACING.xs,
  },
  selected: { backgroundColor: colors.background, boxShadow: shadows.card },
}));
