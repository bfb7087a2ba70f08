import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text } from '@/components/ui/primitives';
import { useEstimate } from '@/hooks/useStation';
import { useStationText } from '@/hooks/useStationText';
import { formatDistance, formatDuration, joinParts } from '@/utils/format';
import type { Station } from '@domain/stations/station';

import { WaitTile } from './WaitTile';

interface StationRowProps {
  station: Station;
  distanceKm?: number;
  /** Drive time plus wait. */
  totalMinutes?: number;
  onPress: (stationId: string) => void;
}

/** Subscribes to its own wait, so a poll re-renders only the rows that it changes. */
export const StationRow = memo(function StationRow(props: StationRowProps): ReactNode {
  const { station, distanceKm, totalMinutes, onPress } = props;
  const { t } = useTranslation();
  const estimate = useEstimate(station.id);
  const { name, warning, hours, waitCaption, spokenWait } = useStationText(station);
  const subtitle = warning ?? hours ?? station.operator;
  const distance = distanceKm !== undefined && formatDistance(t, distanceKm);
  const total =
    totalMinutes !== undefined &&
    t('map.list.total', { duration: formatDuration(t, totalMinutes) });
  return (
    <Card
      accessibilityLabel={joinParts(name, distance, spokenWait, total)}
      onPress={() => onPress(station.id)}
      style={styles.card}
    >
      <Row gap="md">
        <WaitTile estimate={estimate} />
        <Column fill>
          <Text variant="subheading" numberOfLines={2}>
            {name}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={warning ? 'errorText' : 'textMuted'} numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
          <Text variant="caption" color="textMuted">
            {waitCaption}
          </Text>
        </Column>
        <Column style={styles.trailing}>
          {distance ? (
            <Text variant="label" align="right">
              {distance}
            </Text>
          ) : null}
          {total ? (
            <Text variant="captionBold" color="primaryText" align="right">
              {total}
            </Text>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  trailing: { maxWidth: '28%' },
});
