import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VehicleForm } from '@/components/ui/saved/VehicleForm';
import { useAppStore } from '@/hooks/useRuntime';
import type { VehicleFields } from '@domain/trips/vehicle';

/** Enters a vehicle that needs no account, and selects it. */
export function UnsavedVehicleScreen({
  route,
}: StaticScreenProps<{ vehicle?: VehicleFields }>): ReactNode {
  const { t } = useTranslation();
  const setUnsavedVehicle = useAppStore('tripDraft', (state) => state.setUnsavedVehicle);
  return (
    <VehicleForm
      title={t('trip.vehicle.unsavedTitle')}
      submitLabel={t('trip.vehicle.use')}
      note={t('trip.vehicle.unsavedNote')}
      initialVehicle={route.params.vehicle}
      onSubmit={async (vehicle) => setUnsavedVehicle(vehicle)}
    />
  );
}
