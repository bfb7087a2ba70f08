import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, Section, Text } from '@/components/ui/primitives';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppStore } from '@/hooks/useRuntime';
import { formatDistance } from '@/utils/format';
import { getDistanceKm } from '@domain/geo/coordinates';
import { getLocalizedName } from '@domain/language';
import type { Station } from '@domain/stations/station';

interface StationResultsProps {
  title: string;
  stations: readonly Station[];
}

/** Shows no waits, because a result can lie outside the area that the map polls. */
export function StationResults({ title, stations }: StationResultsProps): ReactNode {
  if (stations.length === 0) return null;
  return (
    <Section title={title}>
      {stations.map((station) => (
        <StationResult key={station.id} station={station} />
      ))}
    </Section>
  );
}

function StationResult({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const position = useAppStore('location', (state) => state.position);
  const isClosed = station.status === 'closed';
  const distance = position && (
    <Text variant="label">{formatDistance(t, getDistanceKm(position, station))}</Text>
  );
  return (
    <ListRow
      icon="gas-station"
      tone={isClosed ? 'neutral' : 'primary'}
      title={getLocalizedName(station, language)}
      description={station.addressText || station.operator}
      trailing={
        isClosed ? <Badge tone="error" label={t('common.station.closedPermanently')} /> : distance
      }
      onPress={() => navigation.navigate('StationDetail', { stationId: station.id })}
    />
  );
}
