import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useStores } from './useRuntime';

/**
 * Returns a function that runs `action` for a signed-in driver. For a guest it opens the sign-in
 * screen, and runs `action` on return if the sign-in succeeded.
 */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useNavigation();
  const { session } = useStores();
  const pendingAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (session.getState().userId !== null) action?.();
    }, [session]),
  );

  return useCallback(
    (action) => {
      if (session.getState().userId !== null) return action();
      pendingAction.current = action;
      navigation.navigate('SignIn');
    },
    [navigation, session],
  );
}
