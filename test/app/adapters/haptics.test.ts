import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playTapHaptic } from '@/lib/haptics';

jest.mock('expo-haptics', () => ({
  AndroidHaptics: jest.requireActual('expo-haptics').AndroidHaptics,
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

it("plays a tap through the platform's own touch feedback", () => {
  playTapHaptic();
  const callCounts = {
    android: Haptics.performAndroidHapticsAsync.mock.calls.length,
    ios: Haptics.selectionAsync.mock.calls.length,
  };
  expect(callCounts).toEqual({ android: 0, ios: 0, [Platform.OS]: 1 });
});
