import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, EmptyState } from '@/components/ui/primitives';
import { useAppStore, useStores } from '@/hooks/useRuntime';
import { formatDate, joinParts } from '@/utils/format';
import { formatGap, formatPlanSummary, formatTripTitle } from '@/utils/formatTrip';
import { findClosedStop } from '@domain/trips/handOff';
import type { SavedTrip } from '@domain/trips/savedTrip';

import { OwnedList } from './OwnedList';
import { SavedItemCard } from './SavedItemCard';

export function SavedTripList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { savedTrips } = useStores();
  const openTripTab = (): void => navigation.navigate('Tabs', { screen: 'Trip' });
  return (
    <OwnedList
      store={savedTrips}
      guestTitle={t('saved.trips.guestTitle')}
      emptyState={
        <EmptyState
          illustration="route"
          title={t('saved.trips.emptyTitle')}
          message={t('saved.trips.emptyMessage')}
          action={{ label: t('trip.form.title'), onPress: openTripTab }}
        />
      }
      renderDocument={(trip) => (
        <SavedItemCard
          key={trip.id}
          icon="road-variant"
          name={formatTripTitle(t, trip.originName, trip.destName)}
          description={joinParts(formatPlanSummary(t, trip), trip.vehicle.name)}
          badge={<TripBadge trip={trip} />}
          deleteMessage={t('saved.trips.deleteMessage')}
          onPress={() => navigation.navigate('SavedTrip', { tripId: trip.id })}
          onDelete={() => savedTrips.getState().deleteDocument(trip.id)}
        />
      )}
    />
  );
}

function TripBadge({ trip }: { trip: SavedTrip }): ReactNode {
  const { t } = useTranslation();
  const closedStop = useAppStore('stations', (state) => findClosedStop(trip, state.stationsById));
  if (closedStop) return <Badge tone="error" icon="alert" label={t('saved.trips.stopClosed')} />;
  if (trip.gap) {
    const label = formatGap(t, trip.gap, trip.vehicle, trip.startFillPct);
    return <Badge tone="error" icon="alert" label={label} />;
  }
  return <Badge label={t('saved.trips.savedOn', { date: formatDate(trip.createdAt) })} />;
}
