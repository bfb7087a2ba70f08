import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '@/components/ui/primitives';
import { SkeletonList } from '@/components/ui/skeletons/SkeletonList';
import type { DestinationSearchState } from '@/hooks/useDestinationSearch';
import type { Destination } from '@domain/trips/callables';

import { DestinationRows } from './DestinationRows';

interface DestinationResultsProps {
  search: DestinationSearchState;
  onSelect: (destination: Destination) => void;
}

export function DestinationResults({ search, onSelect }: DestinationResultsProps): ReactNode {
  const { t } = useTranslation();
  const { status, destinations, error, retry } = search;
  if (status === 'failed') {
    return <ErrorState title={t('trip.search.failed')} error={error} onRetry={retry} />;
  }
  if (destinations.length > 0) {
    return (
      <DestinationRows destinations={destinations} icon="map-marker-outline" onSelect={onSelect} />
    );
  }
  if (status === 'loading') return <SkeletonList rowHeight={66} />;
  return (
    <EmptyState
      illustration="search"
      title={t('trip.search.noResults.title')}
      message={t('trip.search.noResults.message')}
    />
  );
}
