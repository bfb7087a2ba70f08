import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Button, Column, Text } from '@/components/ui/primitives';
import { StationRow } from '@/components/ui/wait/StationRow';
import { SPACING } from '@/constants/layout';
import { useAddStationAction } from '@/hooks/map/useAddStationAction';
import { useNearbyRows } from '@/hooks/map/useNearbyRows';
import { useRefreshControlProps } from '@/hooks/useRefreshControlProps';
import { useAppStore, useStores } from '@/hooks/useRuntime';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';
import { refreshNearby } from '@/store/map/refreshNearby';
import { formatWait } from '@/utils/format';
import { DEFAULT_WAIT_MINUTES } from '@domain/estimates/estimate';
import type { Station } from '@domain/stations/station';

import { NearbyEmptyState } from './NearbyEmptyState';

export function NearbyList({ stations }: { stations: readonly Station[] }): ReactNode {
  const navigation = useNavigation();
  const stores = useStores();
  const paddingBottom = useTabBarClearance();
  const sortOrder = useAppStore('map', (state) => state.sortOrder);
  const filters = useAppStore('map', (state) => state.filters);
  const rows = useNearbyRows(stations);
  const refreshProps = useRefreshControlProps(() => refreshNearby(stores));
  const openStation = useCallback(
    (stationId: string) => navigation.navigate('StationDetail', { stationId }),
    [navigation],
  );
  const hasRows = rows.length > 0;
  return (
    <FlashList
      // A new order or filter starts at the top.
      key={[sortOrder, ...filters].join()}
      data={rows}
      keyExtractor={({ station }) => station.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <StationRow {...item} onPress={openStation} />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      ListHeaderComponent={hasRows && sortOrder === 'fastest' ? FastestExplanation : null}
      ListEmptyComponent={NearbyEmptyState}
      ListFooterComponent={hasRows ? ListFooter : null}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
    />
  );
}

function FastestExplanation(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textMuted" style={styles.item}>
      {t('map.list.fastestExplanation', { wait: formatWait(t, DEFAULT_WAIT_MINUTES) })}
    </Text>
  );
}

function ListFooter(): ReactNode {
  const { t } = useTranslation();
  const addStation = useAddStationAction();
  return (
    <Column gap="md">
      <Text variant="caption" color="textMuted" align="center">
        {t('common.wait.disclaimer')}
      </Text>
      <Button variant="secondary" icon="map-marker-plus-outline" {...addStation} />
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.sm },
});
