import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ButtonRow, Section } from '@/components/ui/primitives';
import { OfflineBanner } from '@/components/ui/wait/OfflineBanner';
import { StationCard } from '@/components/ui/wait/StationCard';
import type { PlannedTrip } from '@domain/trips/plannedTrip';

import { HandOffNotice } from './HandOffNotice';
import { PlanNotices } from './PlanNotices';
import { PlanTimeline } from './PlanTimeline';

interface PlanDetailsProps {
  trip: PlannedTrip;
  onReplanFromHere: () => void;
  /** A second button beside "Replan from here". */
  children: ReactNode;
}

export function PlanDetails({ trip, onReplanFromHere, children }: PlanDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { nearestToOrigin, stops } = trip.plan;
  return (
    <>
      <HandOffNotice trip={trip} />
      <PlanNotices trip={trip} />
      <OfflineBanner />
      {nearestToOrigin && (
        <Section title={t('trip.plan.nearestStation')}>
          <StationCard {...nearestToOrigin} />
        </Section>
      )}
      <PlanTimeline trip={trip} />
      {stops.length > 0 && (
        <Banner tone="info" icon="information-outline" message={t('trip.notices.disclaimer')} />
      )}
      <ButtonRow>
        <Button
          variant="neutral"
          icon="crosshairs-gps"
          label={t('trip.replan.fromHere')}
          onPress={onReplanFromHere}
        />
        {children}
      </ButtonRow>
    </>
  );
}
