import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Chip, ChipScroller, Section } from '@/components/ui/primitives';
import { SkeletonList } from '@/components/ui/skeletons/SkeletonList';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { DestinationSearchState } from '@/hooks/useDestinationSearch';
import { useAppStore } from '@/hooks/useRuntime';
import type { Destination } from '@domain/trips/callables';

/** One line high, so that a slow response does not push the stations from under a finger. */
export function TownResults({ search }: { search: DestinationSearchState }): ReactNode {
  const { t } = useTranslation();
  const { status, destinations, retry } = search;
  if (status === 'failed') {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={t('map.search.townsFailed')}
        action={{ label: t('common.actions.retry'), onPress: retry }}
      />
    );
  }
  if (destinations.length === 0 && status !== 'loading') return null;
  return (
    <Section title={t('map.search.towns')}>
      {destinations.length === 0 ? (
        <SkeletonList rowCount={1} rowHeight={MIN_TOUCH_SIZE} />
      ) : (
        <ChipScroller>
          {destinations.map((town) => (
            <TownChip key={`${town.name},${town.lat},${town.lng}`} town={town} />
          ))}
        </ChipScroller>
      )}
    </Section>
  );
}

function TownChip({ town }: { town: Destination }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSearchResult = useAppStore('map', (state) => state.showSearchResult);
  const { name, nearestTown } = town;

  function showTown(): void {
    showSearchResult(town);
    navigation.goBack();
  }

  const label = nearestTown ? t('map.search.townNear', { name, town: nearestTown.name }) : name;
  return <Chip icon="map-marker-outline" label={label} onPress={showTown} />;
}
