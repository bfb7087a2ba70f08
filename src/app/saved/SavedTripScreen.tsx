import { useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState, Screen, ScreenHeader } from '@/components/ui/primitives';
import { PlanDetails } from '@/components/ui/trip/PlanDetails';
import { PlanLayout } from '@/components/ui/trip/PlanLayout';
import { PlanMainButton } from '@/components/ui/trip/PlanMainButton';
import { useOwnedList } from '@/hooks/trip/useOwnedList';
import { useAppStore, useStores } from '@/hooks/useRuntime';
import { reopenSavedTrip, type SavedTrip } from '@domain/trips/savedTrip';
import { hasSameSpec } from '@domain/trips/vehicle';

export function SavedTripScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactNode {
  const { t } = useTranslation();
  const savedTrip = useAppStore('savedTrips', (state) =>
    state.documents?.find(({ id }) => id === route.params.tripId),
  );
  if (savedTrip) return <SavedPlan savedTrip={savedTrip} />;
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.saved')} />}>
      <EmptyState
        illustration="route"
        title={t('common.errors.notFound')}
        message={t('saved.trips.emptyMessage')}
      />
    </Screen>
  );
}

function SavedPlan({ savedTrip }: { savedTrip: SavedTrip }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trip = useMemo(() => reopenSavedTrip(savedTrip), [savedTrip]);
  const { documents: vehicles } = useOwnedList(useStores().vehicles);
  const currentVehicle = vehicles?.find(({ id }) => id === savedTrip.vehicleId);

  function openReplan(isFromHere: boolean): void {
    navigation.navigate('Replan', {
      input: trip.input,
      isFromHere,
      vehicleChoice: currentVehicle
        ? { kind: 'saved', vehicleId: currentVehicle.id }
        : { kind: 'unsaved', vehicle: savedTrip.vehicle },
    });
  }

  const replanAction = { label: t('trip.replan.fromStart'), onPress: () => openReplan(false) };
  return (
    <PlanLayout
      input={trip.input}
      trip={trip}
      footer={<PlanMainButton trip={trip} onReplan={replanAction.onPress} />}
    >
      {currentVehicle && !hasSameSpec(currentVehicle, savedTrip.vehicle) && (
        <Banner
          tone="warning"
          icon="car-info"
          message={t('saved.trips.vehicleChanged', { name: currentVehicle.name })}
          action={replanAction}
        />
      )}
      <PlanDetails trip={trip} onReplanFromHere={() => openReplan(true)}>
        <Button
          variant="neutral"
          icon="refresh"
          label={t('saved.trips.planAgain')}
          onPress={replanAction.onPress}
        />
      </PlanDetails>
    </PlanLayout>
  );
}
