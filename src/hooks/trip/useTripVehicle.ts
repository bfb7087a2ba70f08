import { useTranslation } from 'react-i18next';

import { useStores } from '@/hooks/useRuntime';
import type { VehicleChoice } from '@/store/trip/tripDraftStore';
import { getPresetVehicle } from '@/utils/getPresetVehicle';
import type { TripVehicle } from '@domain/trips/plannedTrip';

import { useOwnedList } from './useOwnedList';

/** The current values of the vehicle that `choice` refers to; `null` if there is none. */
export function useTripVehicle(choice: VehicleChoice | null): TripVehicle | null {
  const { t } = useTranslation();
  const { documents } = useOwnedList(useStores().vehicles);
  switch (choice?.kind) {
    case 'saved':
      return documents?.find(({ id }) => id === choice.vehicleId) ?? null;
    case 'preset':
      return { ...getPresetVehicle(t, choice.presetId), id: null };
    case 'unsaved':
      return { ...choice.vehicle, id: null };
    default:
      return null;
  }
}
