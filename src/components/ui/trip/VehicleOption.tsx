import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/vanilla/shallow';

import { Column, IconButton, ListRow, Row } from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';
import type { VehicleChoice } from '@/store/trip/tripDraftStore';
import { formatVehicleSpec } from '@/utils/formatTrip';
import type { VehicleFields } from '@domain/trips/vehicle';

import { getVehicleIcon } from './vehicleIcon';

interface VehicleOptionProps {
  choice: VehicleChoice;
  vehicle: VehicleFields;
  onEdit?: () => void;
}

/** One row of the vehicle picker. Selecting it closes the picker. */
export function VehicleOption({ choice, vehicle, onEdit }: VehicleOptionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selectVehicle = useAppStore('tripDraft', (state) => state.selectVehicle);
  const isSelected = useAppStore('tripDraft', (state) => isSameChoice(state.vehicleChoice, choice));

  function handlePress(): void {
    selectVehicle(choice);
    navigation.goBack();
  }

  return (
    <Row gap="sm">
      <Column fill>
        <ListRow
          icon={getVehicleIcon(choice)}
          title={vehicle.name}
          description={formatVehicleSpec(t, vehicle)}
          isSelected={isSelected}
          onPress={handlePress}
        />
      </Column>
      {onEdit && (
        <IconButton
          icon="pencil-outline"
          variant="filled"
          accessibilityLabel={t('saved.vehicles.editNamed', { name: vehicle.name })}
          onPress={onEdit}
        />
      )}
    </Row>
  );
}

function isSameChoice(first: VehicleChoice | null, second: VehicleChoice): boolean {
  if (first?.kind === 'unsaved' && second.kind === 'unsaved') {
    return shallow(first.vehicle, second.vehicle);
  }
  return shallow(first, second);
}
