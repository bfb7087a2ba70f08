import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VehicleForm } from '@/components/ui/saved/VehicleForm';
import { useAppStore, useStores } from '@/hooks/useRuntime';
import { showSuccessToast } from '@/lib/toast';
import type { VehicleFields } from '@domain/trips/vehicle';

/** Edits the account's vehicle `vehicleId`, or adds one and selects it for the next trip. */
export function SavedVehicleScreen({
  route,
}: StaticScreenProps<{ vehicleId?: string }>): ReactNode {
  const { t } = useTranslation();
  const { tripDraft, vehicles } = useStores();
  const isNew = route.params.vehicleId === undefined;
  // Generated once, so that a retry after a timeout cannot add a second vehicle.
  const [vehicleId] = useState(() => route.params.vehicleId ?? randomUUID());
  const vehicle = useAppStore('vehicles', (state) =>
    state.documents?.find(({ id }) => id === vehicleId),
  );

  async function saveVehicle(fields: VehicleFields): Promise<void> {
    await vehicles.getState().saveDocument(vehicleId, fields);
    if (isNew) tripDraft.getState().selectVehicle({ kind: 'saved', vehicleId });
    showSuccessToast(t('saved.vehicles.savedToast'));
  }

  return (
    <VehicleForm
      title={isNew ? t('saved.vehicles.add') : t('saved.vehicles.edit')}
      submitLabel={t('saved.form.submit')}
      initialVehicle={vehicle}
      onSubmit={saveVehicle}
    />
  );
}
