import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/primitives';
import { useHandOff } from '@/hooks/trip/useHandOff';
import { useLanguage } from '@/hooks/useLanguage';
import { useLinks } from '@/hooks/useLinks';
import { formatDistance } from '@/utils/format';
import { formatPlanSummary, formatTripTitle } from '@/utils/formatTrip';
import { buildDirectionsUrl } from '@/utils/googleMapsUrl';
import { getLocalizedName } from '@domain/language';
import type { PlannedTrip } from '@domain/trips/plannedTrip';

/** Shares the stops and their Google Maps link. Renders nothing for an unsafe plan. */
export function SharePlanButton({ trip }: { trip: PlannedTrip }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shareText } = useLinks();
  const handOff = useHandOff(trip);
  if (handOff.status !== 'ready') return null;

  const { directions, stations } = handOff;
  const { input, plan } = trip;

  function sharePlan(): void {
    const stopLines = plan.stops.map(({ order, kmFromStart }, index) =>
      t('trip.share.stop', {
        order,
        name: getLocalizedName(stations[index], language),
        distance: formatDistance(t, kmFromStart),
      }),
    );
    // The driver's own location, often their home, stays out of a message that can be forwarded.
    const origin = input.origin.name === null ? undefined : directions.origin;
    const lines = [
      formatTripTitle(t, input.origin.name, input.destination.name),
      formatPlanSummary(t, plan),
      ...stopLines,
      buildDirectionsUrl({ ...directions, origin }),
      t('trip.share.footer', { vehicle: trip.vehicle.name, fillPct: input.startFillPct }),
    ];
    shareText(lines.join('\n'));
  }

  return (
    <IconButton
      icon="share-variant-outline"
      variant="floating"
      accessibilityLabel={t('common.actions.share')}
      onPress={sharePlan}
    />
  );
}
