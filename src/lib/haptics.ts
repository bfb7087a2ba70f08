import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { logError } from './logError';

export function playTapHaptic(): void {
  // On Android, `selectionAsync` runs the motor for 50 ms, even with touch feedback switched off.
  const feedback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.selectionAsync();
  feedback.catch((error: unknown) => logError('Tap haptic', error));
}

export function playResultHaptic(result: 'success' | 'error'): void {
  const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(result === 'success' ? Success : Failure).catch((error: unknown) =>
    logError('Result haptic', error),
  );
}
