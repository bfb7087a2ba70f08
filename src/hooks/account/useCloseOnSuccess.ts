import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { showSuccessToast } from '@/lib/toast';

/** Goes back and shows `message` once `hasSucceeded` is true and the screen has the focus. */
export function useCloseOnSuccess(hasSucceeded: boolean, message: string): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!hasSucceeded) return;
      showSuccessToast(message);
      navigation.goBack();
    }, [hasSucceeded, message, navigation]),
  );
}
