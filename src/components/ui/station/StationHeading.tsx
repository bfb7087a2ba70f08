import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, Row, Text } from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';
import { useStationName } from '@/hooks/useStationName';
import { formatDistance, joinParts } from '@/utils/format';
import { formatHours } from '@/utils/formatHours';
import { getOpenState, isAlwaysOpen } from '@domain/stations/openingHours';
import type { Station } from '@domain/stations/station';

interface StationHeadingProps {
  station: Station;
  distanceM: number | null;
}

export function StationHeading({ station, distanceM }: StationHeadingProps): ReactNode {
  const { t } = useTranslation();
  const name = useStationName(station.id);
  const hours = station.status === 'closed' ? undefined : station.hours;
  const openState = useAppStore('clock', ({ now }) => getOpenState(hours, now));
  const showsOpenState = openState !== 'unknown' && !isAlwaysOpen(hours);
  const isUnverified = station.status === 'unverified';
  const summary = joinParts(
    station.operator !== station.name && station.operator,
    distanceM !== null && formatDistance(t, distanceM / 1000),
    formatHours(t, hours),
  );
  const description = [summary, station.addressText].filter(Boolean).join('\n');
  return (
    <Column gap="xs">
      <Text variant="title" role="heading">
        {name}
      </Text>
      {description !== '' && (
        <Text variant="bodySmall" color="textMuted">
          {description}
        </Text>
      )}
      {(showsOpenState || isUnverified) && (
        <Row gap="sm" wrap>
          {showsOpenState && <OpenStateBadge isOpen={openState === 'open'} />}
          {isUnverified && (
            <Badge icon="help-circle-outline" label={t('common.station.unverified')} />
          )}
        </Row>
      )}
    </Column>
  );
}

function OpenStateBadge({ isOpen }: { isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  const label = t(isOpen ? 'common.station.openNow' : 'common.station.closedNow');
  return <Badge tone={isOpen ? 'success' : 'error'} icon="clock-outline" label={label} />;
}
