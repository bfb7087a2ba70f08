import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, Section, Text } from '@/components/ui/primitives';
import { OwnVehicleOptions } from '@/components/ui/trip/OwnVehicleOptions';
import { VehicleOption } from '@/components/ui/trip/VehicleOption';
import { getPresetVehicle } from '@/utils/getPresetVehicle';
import { PRESET_IDS } from '@domain/trips/vehiclePresets';

export function VehiclePickerScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('trip.vehicle.choose')} />}>
      <OwnVehicleOptions />
      <Section title={t('trip.vehicle.presets')}>
        {PRESET_IDS.map((presetId) => (
          <VehicleOption
            key={presetId}
            choice={{ kind: 'preset', presetId }}
            vehicle={getPresetVehicle(t, presetId)}
          />
        ))}
        <Text variant="caption" color="textMuted">
          {t('trip.vehicle.presetNote')}
        </Text>
      </Section>
    </Screen>
  );
}
