import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useRefreshControlProps } from '@/hooks/useRefreshControlProps';

interface ScrollBodyProps {
  children: ReactNode;
  paddingBottom: number;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

export function ScrollBody({ children, paddingBottom, onRefresh }: ScrollBodyProps): ReactNode {
  const refreshProps = useRefreshControlProps(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
