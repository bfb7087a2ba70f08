import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/primitives';
import { useStation } from '@/hooks/useStation';
import { useStationName } from '@/hooks/useStationName';

import { StationRow } from './StationRow';

interface StationCardProps {
  stationId: string;
  distanceKm?: number;
}

/** A `StationRow` by id. A closed or unsynced station is listed without a wait. */
export function StationCard({ stationId, distanceKm }: StationCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const station = useStation(stationId);
  const name = useStationName(stationId);
  const openStation = (): void => navigation.navigate('StationDetail', { stationId });
  if (station && station.status !== 'closed') {
    return <StationRow station={station} distanceKm={distanceKm} onPress={openStation} />;
  }
  return (
    <ListRow
      icon="gas-station"
      tone="neutral"
      title={name}
      description={station && t('common.station.closedPermanently')}
      onPress={openStation}
    />
  );
}
