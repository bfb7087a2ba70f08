import { FlashList } from '@shopify/flash-list';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { SkeletonList } from '@/components/ui/skeletons/SkeletonList';
import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefreshControlProps } from '@/hooks/useRefreshControlProps';

import { ErrorBanner } from './ErrorBanner';
import { ErrorState } from './ErrorState';

interface QueryListProps<Item> {
  query: { data: Item[] | undefined; error: Error | null; refetch(): Promise<unknown> };
  ItemCard: ComponentType<{ item: Item }>;
  emptyState: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
}

const SKELETON_ROW_HEIGHT = 132;

/** The cards of a query's items, with pull to refresh and the loading, error and empty states. */
export function QueryList<Item extends { id: string }>({
  query: { data, error, refetch },
  ItemCard,
  emptyState,
  footer,
  onEndReached,
}: QueryListProps<Item>): ReactNode {
  const paddingBottom = useBottomInset();
  const refreshProps = useRefreshControlProps(refetch);

  const placeholder = error ? (
    <ErrorState error={error} onRetry={refreshProps.onRefresh} />
  ) : (
    <SkeletonList rowCount={3} rowHeight={SKELETON_ROW_HEIGHT} />
  );
  return (
    <>
      {data && error && (
        <View style={styles.banner}>
          <ErrorBanner error={error} onRetry={refreshProps.onRefresh} />
        </View>
      )}
      <FlashList
        data={data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {/* The key keeps a recycled row from inheriting another item's request state. */}
            <ItemCard key={item.id} item={item} />
          </View>
        )}
        ListEmptyComponent={data ? emptyState : placeholder}
        ListFooterComponent={footer}
        refreshControl={<RefreshControl {...refreshProps} />}
        onEndReached={onEndReached}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...styles.content, paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  item: { paddingBottom: SPACING.sm },
});
