import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/primitives';
import { useStopWarnings } from '@/hooks/trip/useStopWarnings';
import { formatDistance } from '@/utils/format';
import type { PlannedTrip } from '@domain/trips/plannedTrip';
import { mayPreventFilling } from '@domain/trips/stopWarnings';
import { isAtReserve } from '@domain/trips/vehicle';

/** What the driver must know about the plan as a whole, most serious first. */
export function PlanNotices({ trip: { input, vehicle, plan } }: { trip: PlannedTrip }): ReactNode {
  const { t } = useTranslation();
  const { gap, arrival, stops } = plan;
  const listWarnings = useStopWarnings();
  const unreliableStops = stops.filter((stop) => listWarnings(stop).some(mayPreventFilling));
  return (
    <>
      {gap && (
        <Banner
          tone="error"
          icon="alert"
          message={
            isAtReserve(vehicle, input.startFillPct)
              ? t('trip.notices.atReserve')
              : t('trip.notices.infeasible', { distance: formatDistance(t, gap.shortfallKm) })
          }
        />
      )}
      {unreliableStops.length > 0 && (
        <Banner
          tone="warning"
          icon="gas-station-off"
          message={t('trip.notices.unreliableStops', {
            count: unreliableStops.length,
            orders: unreliableStops.map(({ order }) => order).join(', '),
          })}
        />
      )}
      {!gap && plan.isTruncated && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={t('trip.notices.truncated', { order: stops.length })}
        />
      )}
      {arrival && !arrival.canReachNearestStation && (
        <Banner tone="warning" icon="gauge-empty" message={t('trip.notices.lowOnArrival')} />
      )}
      {plan.avoidsMotorways && (
        <Banner tone="info" icon="highway" message={t('trip.notices.avoidsMotorways')} />
      )}
      {!gap && stops.length === 0 && (
        <Banner tone="success" icon="check-circle-outline" message={t('trip.notices.noStops')} />
      )}
    </>
  );
}
