import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller, Section } from '@/components/ui/primitives';
import type { VehicleFormApi } from '@/hooks/trip/useVehicleForm';
import { getPresetVehicle } from '@/utils/getPresetVehicle';
import type { VehicleFields } from '@domain/trips/vehicle';
import { toVehicleFormValues } from '@domain/trips/vehicleForm';
import { PRESET_IDS } from '@domain/trips/vehiclePresets';

/** Fills `form` from a preset, keeping a name that the driver typed. */
export function PresetChips({ form }: { form: VehicleFormApi }): ReactNode {
  const { t } = useTranslation();
  const presets = PRESET_IDS.map((presetId) => getPresetVehicle(t, presetId));

  function applyPreset(preset: VehicleFields): void {
    const currentName = form.getValues('name').trim();
    const isCustomName = currentName !== '' && presets.every(({ name }) => name !== currentName);
    const values = toVehicleFormValues(isCustomName ? { ...preset, name: currentName } : preset);
    form.reset(values, { keepDefaultValues: true });
  }

  return (
    <Section title={t('saved.form.presets')}>
      <ChipScroller>
        {presets.map((preset) => (
          <Chip key={preset.name} label={preset.name} onPress={() => applyPreset(preset)} />
        ))}
      </ChipScroller>
    </Section>
  );
}
