import * as Haptics from 'expo-haptics';

import { logError } from './logError';

export function playTapHaptic(): void {
  Haptics.selectionAsync().catch((error: unknown) => logError('Tap haptic', error));
}

export function playResultHaptic(result: 'success' | 'error'): void {
  const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(result === 'success' ? Success : Failure).catch((error: unknown) =>
    logError('Result haptic', error),
  );
}
