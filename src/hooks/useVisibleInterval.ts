import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppStore } from './useRuntime';

/**
 * Runs `task` when the screen becomes visible or `task` changes, then every `intervalMs` while the
 * screen is focused and the app is in the foreground.
 */
export function useVisibleInterval(task: () => unknown, intervalMs: number): void {
  const isForeground = useAppStore('device', (state) => state.isForeground);
  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;
      task();
      const timer = setInterval(task, intervalMs);
      return () => clearInterval(timer);
    }, [isForeground, task, intervalMs]),
  );
}
