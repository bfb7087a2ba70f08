import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Row, RowIndicator, Text } from '@/components/ui/primitives';
import { WaitTile } from '@/components/ui/wait/WaitTile';
import { useStationName } from '@/hooks/trip/useStationName';
import { useAgeText } from '@/hooks/useAgeText';
import { useEstimate, useStation, useTypicalMinutes } from '@/hooks/useStation';
import { formatDistance, formatWait, joinParts } from '@/utils/format';
import { formatPumpWarning } from '@/utils/formatWaitSummary';

interface StationCardProps {
  stationId: string;
  distanceKm?: number;
}

export function StationCard({ stationId, distanceKm }: StationCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const station = useStation(stationId);
  const name = useStationName(stationId);
  const estimate = useEstimate(stationId);
  const waitCaption = useWaitCaption(stationId);
  const distance = distanceKm !== undefined && formatDistance(t, distanceKm);
  const warning =
    station?.status === 'closed'
      ? t('common.station.closedPermanently')
      : formatPumpWarning(t, estimate);
  return (
    <Card onPress={() => navigation.navigate('StationDetail', { stationId })}>
      <Row gap="md">
        <WaitTile estimate={estimate} />
        <Column fill>
          <Text variant="subheading">{name}</Text>
          <Text variant="caption" color="textMuted">
            {joinParts(distance, waitCaption)}
          </Text>
          {warning !== null && <Badge tone="warning" label={warning} />}
        </Column>
        <RowIndicator />
      </Row>
    </Card>
  );
}

function useWaitCaption(stationId: string): string {
  const { t } = useTranslation();
  const age = useAgeText(useEstimate(stationId)?.latestAt);
  const typicalMinutes = useTypicalMinutes(stationId);
  if (age !== null) return joinParts(t('common.wait.estimate'), age);
  if (typicalMinutes === undefined) return t('common.wait.noRecentUpdate');
  return t('common.wait.usually', { wait: formatWait(t, typicalMinutes) });
}
