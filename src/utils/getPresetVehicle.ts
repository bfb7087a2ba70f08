import type { TFunction } from 'i18next';

import type { VehicleFields } from '@domain/trips/vehicle';
import { getPresetSpec, type PresetId } from '@domain/trips/vehiclePresets';

export function getPresetVehicle(t: TFunction, presetId: PresetId): VehicleFields {
  return { ...getPresetSpec(presetId), name: t(`saved.presets.${presetId}`) };
}
