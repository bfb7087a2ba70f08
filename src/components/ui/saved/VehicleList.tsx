import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, EmptyState } from '@/components/ui/primitives';
import { useStores } from '@/hooks/useRuntime';
import { formatDistance } from '@/utils/format';
import { formatVehicleSpec } from '@/utils/formatTrip';
import { getUsableRangeKm, type VehicleSpec } from '@domain/trips/vehicle';

import { AddVehicleButton } from './AddVehicleButton';
import { OwnedList } from './OwnedList';
import { SavedItemCard } from './SavedItemCard';

export function VehicleList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicles } = useStores();
  const addVehicle = (): void => navigation.navigate('SavedVehicle', {});
  return (
    <OwnedList
      store={vehicles}
      guestTitle={t('saved.vehicles.guestTitle')}
      emptyState={
        <EmptyState
          illustration="vehicle"
          title={t('saved.vehicles.emptyTitle')}
          message={t('saved.vehicles.emptyMessage')}
          action={{ label: t('saved.vehicles.add'), onPress: addVehicle }}
        />
      }
      renderDocument={(vehicle) => (
        <SavedItemCard
          key={vehicle.id}
          icon="car-hatchback"
          name={vehicle.name}
          description={formatVehicleSpec(t, vehicle)}
          badge={<RangeBadge vehicle={vehicle} />}
          deleteMessage={t('saved.vehicles.deleteMessage')}
          onPress={() => navigation.navigate('SavedVehicle', { vehicleId: vehicle.id })}
          onDelete={() => vehicles.getState().deleteDocument(vehicle.id)}
        />
      )}
      footer={<AddVehicleButton onPress={addVehicle} />}
    />
  );
}

function RangeBadge({ vehicle }: { vehicle: VehicleSpec }): ReactNode {
  const { t } = useTranslation();
  const distance = formatDistance(t, getUsableRangeKm(vehicle, 100));
  return <Badge tone="primary" label={t('saved.vehicles.range', { distance })} />;
}
