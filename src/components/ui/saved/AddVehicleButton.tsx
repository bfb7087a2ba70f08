import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';
import { MAX_VEHICLE_COUNT } from '@domain/trips/vehicle';

/** At the limit it states the limit instead, before the driver fills in a form. */
export function AddVehicleButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const vehicleCount = useAppStore('vehicles', (state) => state.documents?.length ?? 0);
  if (vehicleCount >= MAX_VEHICLE_COUNT) {
    const message = t('saved.vehicles.listFull', { maxCount: MAX_VEHICLE_COUNT });
    return <Banner tone="info" icon="information-outline" message={message} />;
  }
  return (
    <Button variant="secondary" icon="plus" label={t('saved.vehicles.add')} onPress={onPress} />
  );
}
