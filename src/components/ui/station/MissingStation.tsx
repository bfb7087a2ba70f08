import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/primitives';
import { SkeletonList } from '@/components/ui/skeletons/SkeletonList';
import { useAppStore } from '@/hooks/useRuntime';
import { useStationSync } from '@/hooks/useStationSync';

/** Shown for a station id that is not in the cache, as when a link arrives before the first sync. */
export function MissingStation(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncStatus = useAppStore('stations', (state) => state.syncStatus);
  const syncStations = useAppStore('stations', (state) => state.syncStations);
  // The station may be newer than the cache.
  useStationSync();

  if (syncStatus === 'loading') return <SkeletonList />;
  if (syncStatus === 'failed') {
    return (
      <EmptyState
        illustration="offline"
        title={t('station.missing.failedTitle')}
        message={t('common.errors.offline')}
        action={{ label: t('common.actions.retry'), onPress: syncStations }}
      />
    );
  }
  return (
    <EmptyState
      illustration="search"
      title={t('station.missing.title')}
      message={t('station.missing.message')}
      action={{
        label: t('station.missing.openMap'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
      }}
    />
  );
}
