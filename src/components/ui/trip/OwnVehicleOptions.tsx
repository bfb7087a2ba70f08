import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner, Section } from '@/components/ui/primitives';
import { AddVehicleButton } from '@/components/ui/saved/AddVehicleButton';
import { SkeletonList } from '@/components/ui/skeletons/SkeletonList';
import { useOwnedList } from '@/hooks/trip/useOwnedList';
import { useAppStore, useStores } from '@/hooks/useRuntime';

import { VehicleOption } from './VehicleOption';

/** The picker's saved vehicles and the unsaved one, which is the only kind that a guest can add. */
export function OwnVehicleOptions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ownerId, documents, refreshError, refreshDocuments } = useOwnedList(useStores().vehicles);
  const unsavedVehicle = useAppStore('tripDraft', (state) => state.unsavedVehicle);
  const isGuest = ownerId === null;

  // A new vehicle is selected when it is saved, so its form replaces the picker.
  const openSavedVehicleForm = (): void =>
    navigation.dispatch(StackActions.replace('SavedVehicle', {}));
  const openUnsavedVehicleForm = (): void =>
    navigation.dispatch(StackActions.replace('UnsavedVehicle', {}));

  return (
    <Section title={t('trip.vehicle.own')}>
      <ErrorBanner error={refreshError} onRetry={refreshDocuments} />
      {!isGuest && !documents && !refreshError && <SkeletonList rowCount={1} rowHeight={66} />}
      {documents?.map((vehicle) => (
        <VehicleOption
          key={vehicle.id}
          choice={{ kind: 'saved', vehicleId: vehicle.id }}
          vehicle={vehicle}
          onEdit={() => navigation.navigate('SavedVehicle', { vehicleId: vehicle.id })}
        />
      ))}
      {unsavedVehicle && (
        <VehicleOption
          choice={{ kind: 'unsaved', vehicle: unsavedVehicle }}
          vehicle={unsavedVehicle}
          onEdit={() => navigation.navigate('UnsavedVehicle', { vehicle: unsavedVehicle })}
        />
      )}
      {!isGuest && <AddVehicleButton onPress={openSavedVehicleForm} />}
      {isGuest && !unsavedVehicle && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('trip.vehicle.enter')}
          onPress={openUnsavedVehicleForm}
        />
      )}
    </Section>
  );
}
