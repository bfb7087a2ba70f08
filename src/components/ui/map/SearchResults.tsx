import { memo, useMemo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/primitives';
import { SkeletonList } from '@/components/ui/skeletons/SkeletonList';
import { useMapMessages } from '@/hooks/map/useMapMessages';
import { useStationsStatus } from '@/hooks/map/useStationsStatus';
import { useDestinationSearch } from '@/hooks/useDestinationSearch';
import { useAppStore } from '@/hooks/useRuntime';
import { searchStations } from '@domain/nearby/searchStations';

import { StationResults } from './StationResults';
import { TownResults } from './TownResults';

export const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const stations = useAppStore('stations', (state) => state.stations);
  const position = useAppStore('location', (state) => state.position);
  const matches = useMemo(
    () => searchStations(stations, query, position),
    [stations, query, position],
  );
  const townSearch = useDestinationSearch(query);
  const hasNoTowns = townSearch.status !== 'loading' && townSearch.destinations.length === 0;
  return (
    <>
      <TownResults search={townSearch} />
      <StationResults title={t('map.search.stations')} stations={matches} />
      {matches.length === 0 && hasNoTowns && <NoResults />}
    </>
  );
});

function NoResults(): ReactNode {
  const status = useStationsStatus();
  const messages = useMapMessages();
  if (status === 'loading') return <SkeletonList />;
  if (status === 'failed') return <EmptyState illustration="offline" {...messages.loadFailed} />;
  return <EmptyState illustration="search" {...messages.noResults} />;
}
