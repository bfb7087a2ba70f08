import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/primitives';
import { useFavoriteStations } from '@/hooks/useFavoriteStations';

import { StationResults } from './StationResults';

/** What the search screen shows before any text: the favourites, or a hint. */
export function SearchSuggestions(): ReactNode {
  const { t } = useTranslation();
  const favorites = useFavoriteStations().stations;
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
