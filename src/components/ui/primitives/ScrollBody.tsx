import { useState } from 'react';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface ScrollBodyProps {
  children: ReactNode;
  paddingBottom: number;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

export function ScrollBody({ children, paddingBottom, onRefresh }: ScrollBodyProps): ReactNode {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
