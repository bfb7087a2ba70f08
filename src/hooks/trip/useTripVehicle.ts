import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/hooks/useRuntime';
import type { VehicleChoice } from '@/store/trip/tripDraftStore';
import type { TripVehicle } from '@domain/trips/plannedTrip';
import type { VehicleFields } from '@domain/trips/vehicle';
import { getPresetSpec, type PresetId } from '@domain/trips/vehiclePresets';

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

export function getPresetVehicle(t: TFunction, presetId: PresetId): VehicleFields {
  return { ...getPresetSpec(presetId), name: t(`saved.presets.${presetId}`) };
}
