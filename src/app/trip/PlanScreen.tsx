import { useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenHeader } from '@/components/ui/primitives';
import { SkeletonList } from '@/components/ui/skeletons/SkeletonList';
import { PlanDetails } from '@/components/ui/trip/PlanDetails';
import { PlanFailure, PlanFailureButton } from '@/components/ui/trip/PlanFailure';
import { PlanFooter } from '@/components/ui/trip/PlanFooter';
import { PlanLayout } from '@/components/ui/trip/PlanLayout';
import { StrategyPicker } from '@/components/ui/trip/StrategyPicker';
import { usePlanQuery } from '@/hooks/trip/usePlanQuery';
import { useTripVehicle } from '@/hooks/trip/useTripVehicle';
import { useAppStore } from '@/hooks/useRuntime';
import type { VehicleChoice } from '@/store/trip/tripDraftStore';
import type { TripInput, TripVehicle } from '@domain/trips/plannedTrip';

/** Plans for the selected vehicle, so that editing the vehicle recalculates the plan. */
export function PlanScreen({ route }: StaticScreenProps<{ input: TripInput }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicleChoice = useAppStore('tripDraft', (state) => state.vehicleChoice);
  const vehicle = useTripVehicle(vehicleChoice);
  if (vehicleChoice && vehicle) {
    return (
      <VehiclePlan
        initialInput={route.params.input}
        vehicleChoice={vehicleChoice}
        vehicle={vehicle}
      />
    );
  }

  // The selection is gone if the session ended or another phone deleted the vehicle.
  const action = {
    label: t('trip.vehicle.choose'),
    onPress: () => navigation.navigate('VehiclePicker'),
  };
  return (
    <Screen header={<ScreenHeader title={t('trip.form.title')} />}>
      <EmptyState
        illustration="vehicle"
        title={t('trip.vehicle.missing')}
        message={t('trip.vehicle.chooseHint')}
        action={action}
      />
    </Screen>
  );
}

interface VehiclePlanProps {
  initialInput: TripInput;
  vehicleChoice: VehicleChoice;
  vehicle: TripVehicle;
}

function VehiclePlan({ initialInput, vehicleChoice, vehicle }: VehiclePlanProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [strategy, setStrategy] = useState(initialInput.strategy);
  const input = { ...initialInput, strategy };
  const { data: plan, error, isPending, refetch } = usePlanQuery(input, vehicle);
  const trip = plan ? { input, vehicle, plan } : null;
  const hasFirstPlanFailed = error !== null && strategy === initialInput.strategy;

  function openReplan(isFromHere: boolean): void {
    navigation.navigate('Replan', { input, vehicleChoice, isFromHere });
  }

  function editVehicle(): void {
    if (vehicle.id === null) navigation.navigate('UnsavedVehicle', { vehicle });
    else navigation.navigate('SavedVehicle', { vehicleId: vehicle.id });
  }

  function renderFooter(): ReactNode {
    if (trip) return <PlanFooter trip={trip} onReplan={() => openReplan(false)} />;
    return error && <PlanFailureButton error={error} onRetry={() => void refetch()} />;
  }

  return (
    <PlanLayout input={input} trip={trip} footer={renderFooter()}>
      {!hasFirstPlanFailed && (
        <StrategyPicker strategy={strategy} plan={plan} onChange={setStrategy} />
      )}
      {isPending && <SkeletonList rowHeight={64} />}
      {error && <PlanFailure error={error} />}
      {trip && (
        <PlanDetails trip={trip} onReplanFromHere={() => openReplan(true)}>
          <Button
            variant="neutral"
            icon="pencil-outline"
            label={t('saved.vehicles.edit')}
            onPress={editVehicle}
          />
        </PlanDetails>
      )}
    </PlanLayout>
  );
}
