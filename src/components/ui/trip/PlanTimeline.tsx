import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui/primitives';
import { formatDistance, formatDuration, joinParts } from '@/utils/format';
import { formatGap } from '@/utils/formatTrip';
import type { Arrival, RouteGap } from '@domain/trips/plan';
import type { PlannedTrip } from '@domain/trips/plannedTrip';

import { StopItem } from './StopItem';
import { TimelineDetail, TimelineItem } from './TimelineItem';

export function PlanTimeline({ trip: { input, vehicle, plan } }: { trip: PlannedTrip }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <TimelineItem kind="endpoint" symbol="car">
        <Text variant="subheading">{input.origin.name ?? t('trip.plan.start')}</Text>
        <TimelineDetail text={t('trip.plan.startFill', { fillPct: input.startFillPct })} />
      </TimelineItem>
      {plan.stops.map((stop) => (
        <StopItem key={stop.stationId} stop={stop} avoidsMotorways={plan.avoidsMotorways} />
      ))}
      {plan.isTruncated && (
        <TimelineItem kind="unplanned" symbol="dots-horizontal">
          <Text variant="subheading">{t('trip.truncated.title')}</Text>
          <TimelineDetail text={t('trip.truncated.detail', { order: plan.stops.length })} />
        </TimelineItem>
      )}
      {plan.gap && (
        <GapItem gap={plan.gap} title={formatGap(t, plan.gap, vehicle, input.startFillPct)} />
      )}
      <TimelineItem kind="endpoint" symbol="flag-checkered" isLast>
        <Text variant="subheading">{input.destination.name}</Text>
        {plan.arrival && <TimelineDetail text={formatArrival(t, plan.arrival)} />}
        <TimelineDetail
          text={t('trip.arrival.driveTime', { duration: formatDuration(t, plan.driveMinutes) })}
        />
      </TimelineItem>
    </Column>
  );
}

function GapItem({ gap, title }: { gap: RouteGap; title: string }): ReactNode {
  const { t } = useTranslation();
  const range = { fromKm: Math.round(gap.fromKm), toKm: Math.round(gap.toKm) };
  return (
    <TimelineItem kind="gap" symbol="gas-station-off">
      <Text variant="subheading" color="errorText">
        {title}
      </Text>
      {range.toKm > range.fromKm && <TimelineDetail text={t('trip.gap.range', range)} />}
    </TimelineItem>
  );
}

function formatArrival(t: TFunction, { fillPct, nearestStation }: Arrival): string {
  return joinParts(
    t('trip.arrival.fill', { fillPct }),
    nearestStation &&
      t('trip.arrival.nearestStation', { distance: formatDistance(t, nearestStation.distanceKm) }),
  );
}
