import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from './useTheme';

/** The props of a themed `RefreshControl` that spins until `refreshData` settles. */
export function useRefreshControlProps(
  refreshData: (() => Promise<unknown>) | undefined,
): RefreshControlProps & { onRefresh: () => void } {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      void refreshData?.().finally(() => setIsRefreshing(false));
    },
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.card,
  };
}
