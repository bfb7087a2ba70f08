import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/primitives';
import type { Proximity } from '@/hooks/station/useProximity';
import { useLocationAccessAction } from '@/hooks/useLocationAccessAction';
import { formatDistance } from '@/utils/format';
import { MAX_REPORT_DISTANCE_M } from '@domain/reports/locationCheck';

/** Says whether a report from the driver's position would pass, and offers the remedy if not. */
export function LocationStrip({ proximity }: { proximity: Proximity }): ReactNode {
  const { t } = useTranslation();
  const accessAction = useLocationAccessAction();
  const { status, distanceM } = proximity;
  const message = t(`report.location.${status}`, {
    distance: distanceM === null ? '' : formatDistance(t, distanceM / 1000),
    limit: MAX_REPORT_DISTANCE_M,
  });

  switch (status) {
    case 'at_station':
      return <Banner tone="success" icon="map-marker-check" message={message} />;
    case 'locating':
      return <Banner tone="neutral" icon="crosshairs-gps" message={message} />;
    case 'permission_needed':
      return (
        <Banner tone="warning" icon="map-marker-off" message={message} action={accessAction} />
      );
    default: {
      const action = { ...accessAction, label: t('report.location.recheck') };
      return <Banner tone="warning" icon="map-marker-alert" message={message} action={action} />;
    }
  }
}
