import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components/ui/primitives';
import { MissingStation } from '@/components/ui/station/MissingStation';
import { StationDetail } from '@/components/ui/station/StationDetail';
import { useStation } from '@/hooks/useStation';

type StationDetailScreenProps = StaticScreenProps<{ stationId: string }>;

export function StationDetailScreen({ route }: StationDetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const station = useStation(route.params.stationId);
  // A link can change the params of the open route; the key resets the map's camera.
  if (station) return <StationDetail key={station.id} station={station} />;
  return (
    <Screen header={<ScreenHeader title={t('common.station.fallbackName')} />}>
      <MissingStation />
    </Screen>
  );
}
