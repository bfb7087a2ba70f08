import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, Text, Touchable } from '@/components/ui/primitives';
import { WaitTile } from '@/components/ui/wait/WaitTile';
import { useAgeText } from '@/hooks/useAgeText';
import { useEstimate, useStation } from '@/hooks/useStation';
import { useStationName } from '@/hooks/useStationName';
import { formatDistance, formatWait, joinParts } from '@/utils/format';
import type { PlannedStop } from '@domain/trips/plan';

import { StationDirectionsButton } from './StationDirectionsButton';
import { StopWarnings } from './StopWarnings';
import { TimelineDetail, TimelineItem } from './TimelineItem';

/** A shorter detour is not worth a line of text. */
const MIN_DISPLAYED_DETOUR_KM = 1;

interface StopItemProps {
  stop: PlannedStop;
  avoidsMotorways: boolean;
}

export function StopItem({ stop, avoidsMotorways }: StopItemProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stationId, kmFromStart, arrivalFillPct, distanceFromRouteKm, backup } = stop;
  const station = useStation(stationId);
  const name = useStationName(stationId);
  const estimate = useEstimate(stationId);
  const distance = formatDistance(t, kmFromStart);
  return (
    <TimelineItem kind="stop" symbol={stop.order}>
      <Row gap="sm" align="flex-start">
        <Column fill>
          <Touchable
            disabled={!station}
            onPress={() => navigation.navigate('StationDetail', { stationId })}
          >
            <Text variant="subheading">{name}</Text>
            <TimelineDetail text={t('trip.stop.arrival', { distance, fillPct: arrivalFillPct })} />
            {distanceFromRouteKm >= MIN_DISPLAYED_DETOUR_KM && (
              <TimelineDetail
                text={t('trip.stop.detour', { distance: formatDistance(t, distanceFromRouteKm) })}
              />
            )}
            <WaitDetails stop={stop} />
            {backup ? (
              <BackupDetail {...backup} />
            ) : (
              <TimelineDetail text={t('trip.stop.noBackup')} />
            )}
            <StopWarnings stop={stop} />
          </Touchable>
        </Column>
        <Column align="center">
          <WaitTile estimate={estimate} />
          <StationDirectionsButton stationId={stationId} avoidsMotorways={avoidsMotorways} />
        </Column>
      </Row>
    </TimelineItem>
  );
}

/** The tile shows only the live wait; the typical one is always words. */
function WaitDetails({ stop }: { stop: PlannedStop }): ReactNode {
  const { t } = useTranslation();
  const age = useAgeText(useEstimate(stop.stationId)?.latestAt);
  const hasTypicalWait = stop.expectedWaitSource === 'typical';
  if (age === null && !hasTypicalWait)
    return <TimelineDetail text={t('common.wait.noRecentUpdate')} />;
  return (
    <>
      {age !== null && <TimelineDetail text={joinParts(t('common.wait.estimate'), age)} />}
      {hasTypicalWait && (
        <TimelineDetail
          text={t('trip.stop.typicalWait', { wait: formatWait(t, stop.expectedWaitMinutes) })}
        />
      )}
    </>
  );
}

function BackupDetail({ stationId, kmFromStart }: NonNullable<PlannedStop['backup']>): ReactNode {
  const { t } = useTranslation();
  const name = useStationName(stationId);
  // This line often wraps; a no-break space keeps the number with its unit.
  const distance = formatDistance(t, kmFromStart).replace(' ', '\u00a0');
  return <TimelineDetail text={t('trip.stop.backup', { name, distance })} />;
}
