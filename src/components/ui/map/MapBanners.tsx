import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/primitives';
import { QueueStatus } from '@/components/ui/report/QueueStatus';
import { OfflineBanner } from '@/components/ui/wait/OfflineBanner';
import { SPACING } from '@/constants/layout';
import { useLocationProblem } from '@/hooks/map/useLocationProblem';
import { useAppStore } from '@/hooks/useRuntime';
import { isInBounds } from '@domain/geo/bounds';
import type { Bounds } from '@domain/geo/bounds';
import type { Station } from '@domain/stations/station';

interface MapBannersProps {
  /** The stations that pass the filters. */
  stations: readonly Station[];
  viewport: Bounds | null;
}

/** The banners scroll when they lack room, so they never cover the map's buttons. */
export function MapBanners(props: MapBannersProps): ReactNode {
  const locationProblem = useLocationProblem();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <OfflineBanner />
      {locationProblem && <Banner tone="info" icon="map-marker-off-outline" {...locationProblem} />}
      <QueueStatus />
      <EmptyFilterBanner {...props} />
    </ScrollView>
  );
}

function EmptyFilterBanner({ stations, viewport }: MapBannersProps): ReactNode {
  const { t } = useTranslation();
  const hasFilters = useAppStore('map', (state) => state.filters.length > 0);
  const clearFilters = useAppStore('map', (state) => state.clearFilters);
  if (!hasFilters || !viewport) return null;
  if (stations.some((station) => station.status !== 'closed' && isInBounds(station, viewport))) {
    return null;
  }
  return (
    <Banner
      tone="inverse"
      icon="filter-outline"
      message={t('map.noMatch.inView')}
      action={{ label: t('map.noMatch.clear'), onPress: clearFilters }}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
