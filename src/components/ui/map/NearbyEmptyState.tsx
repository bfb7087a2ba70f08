import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/primitives';
import { SkeletonList } from '@/components/ui/skeletons/SkeletonList';
import { useLocationProblem } from '@/hooks/map/useLocationProblem';
import { useMapMessages } from '@/hooks/map/useMapMessages';
import { useStationsStatus } from '@/hooks/map/useStationsStatus';
import { useAppStore } from '@/hooks/useRuntime';

/** Why the nearby list has no rows. */
export function NearbyEmptyState(): ReactNode {
  const { t } = useTranslation();
  const messages = useMapMessages();
  const status = useStationsStatus();
  const locationProblem = useLocationProblem();
  const hasPosition = useAppStore('location', (state) => state.position !== null);
  const filters = useAppStore('map', (state) => state.filters);
  const hasFavorites = useAppStore('favorites', (state) => state.stationIds.length > 0);

  if (locationProblem) {
    return (
      <EmptyState illustration="location" title={t('map.location.title')} {...locationProblem} />
    );
  }
  if (status === 'failed') return <EmptyState illustration="offline" {...messages.loadFailed} />;
  if (status === 'loading' || !hasPosition) return <SkeletonList />;
  if (filters.includes('favorite') && !hasFavorites) {
    return <EmptyState illustration="pump" {...messages.noFavorites} />;
  }
  if (filters.length > 0) return <EmptyState illustration="search" {...messages.noMatch} />;
  return <EmptyState illustration="pump" {...messages.noneNearby} />;
}
