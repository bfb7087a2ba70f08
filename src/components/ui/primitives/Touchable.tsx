import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { playTapHaptic } from '@/lib/haptics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 48 dp target with pressed and haptic feedback. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactNode {
  function handlePress(): void {
    playTapHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] },
});
