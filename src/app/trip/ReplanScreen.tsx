import { StackActions, useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/ui/primitives';
import { FillCard } from '@/components/ui/trip/FillCard';
import { LocationBanner } from '@/components/ui/trip/LocationBanner';
import { usePositionRequest } from '@/hooks/trip/usePositionRequest';
import { useTripVehicle } from '@/hooks/trip/useTripVehicle';
import { useAppStore } from '@/hooks/useRuntime';
import type { VehicleChoice } from '@/store/trip/tripDraftStore';
import type { TripInput } from '@domain/trips/plannedTrip';

type ReplanScreenProps = StaticScreenProps<{
  input: TripInput;
  vehicleChoice: VehicleChoice;
  /** Starts at the phone's location instead of the origin of `input`. */
  isFromHere: boolean;
}>;

/** Asks for the current fill, then opens a new plan over the old one, which Back returns to. */
export function ReplanScreen({ route }: ReplanScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { input, vehicleChoice, isFromHere } = route.params;
  const [startFillPct, setStartFillPct] = useState(input.startFillPct);
  const vehicle = useTripVehicle(vehicleChoice);
  const selectVehicle = useAppStore('tripDraft', (state) => state.selectVehicle);
  const { requestPosition, isPending, isUnavailable } = usePositionRequest();

  function openPlan(nextInput: TripInput): void {
    selectVehicle(vehicleChoice);
    navigation.dispatch(StackActions.replace('Plan', { input: nextInput }));
  }

  function submitReplan(): void {
    if (!isFromHere) return openPlan({ ...input, startFillPct });
    requestPosition({
      // A new id, so that saving the rest of a trip does not replace the whole one.
      onSuccess: (position) =>
        openPlan({
          ...input,
          startFillPct,
          tripId: randomUUID(),
          origin: { ...position, name: null },
        }),
    });
  }

  return (
    <Sheet
      title={isFromHere ? t('trip.replan.fromHere') : t('trip.replan.fromStart')}
      subtitle={t('trip.replan.question')}
      footer={
        <Button
          icon="map-marker-path"
          label={isPending ? t('trip.form.locating') : t('trip.form.submit')}
          isLoading={isPending}
          onPress={submitReplan}
        />
      }
    >
      <FillCard fillPct={startFillPct} vehicle={vehicle} onChange={setStartFillPct} />
      {isFromHere && isUnavailable && <LocationBanner message={t('trip.replan.noLocation')} />}
    </Sheet>
  );
}
