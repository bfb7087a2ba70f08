import { StackActions, useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Sheet } from '@/components/ui/primitives';
import { StationRow } from '@/components/ui/wait/StationRow';
import { useAppStore } from '@/hooks/useRuntime';

/** Lists stations that are too close together for the map to separate. */
export function StationChoiceScreen({
  route,
}: StaticScreenProps<{ stationIds: string[] }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stationsById = useAppStore('stations', (state) => state.stationsById);
  const stations = route.params.stationIds.flatMap((id) => stationsById.get(id) ?? []);

  function openStation(stationId: string): void {
    navigation.dispatch(StackActions.replace('StationDetail', { stationId }));
  }

  return (
    <Sheet title={t('map.cluster', { value: stations.length })} subtitle={t('map.chooseStation')}>
      <Column gap="sm">
        {stations.map((station) => (
          <StationRow key={station.id} station={station} onPress={openStation} />
        ))}
      </Column>
    </Sheet>
  );
}
