import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';

import { StationResults } from './StationResults';

/** What the search screen shows before any text: the favourites, or a hint. */
export function SearchSuggestions(): ReactNode {
  const { t } = useTranslation();
  const favoriteIds = useAppStore('favorites', (state) => state.stationIds);
  const stationsById = useAppStore('stations', (state) => state.stationsById);
  const favorites = favoriteIds.flatMap((id) => stationsById.get(id) ?? []);
  if (favorites.length > 0) {
    return <StationResults title={t('map.filters.favorite')} stations={favorites} />;
  }
  return (
    <EmptyState
      illustration="search"
      title={t('map.search.hint.title')}
      message={t('map.search.hint.message')}
    />
  );
}
