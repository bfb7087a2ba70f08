import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectionFormLayout } from '@/components/ui/corrections/CorrectionFormLayout';
import { NewStationFields } from '@/components/ui/corrections/NewStationFields';
import { useAppStore } from '@/hooks/useRuntime';
import type { Coordinates } from '@domain/geo/coordinates';

export function AddStationScreen({
  route,
}: StaticScreenProps<{ initialPosition?: Coordinates }>): ReactNode {
  const { t } = useTranslation();
  const userPosition = useAppStore('location', (state) => state.position);
  const position = route.params.initialPosition ?? userPosition;
  return (
    <CorrectionFormLayout
      title={t('corrections.add.title')}
      defaultValues={{ kind: 'new_station', text: '', lat: position?.lat, lng: position?.lng }}
    >
      <NewStationFields />
    </CorrectionFormLayout>
  );
}
