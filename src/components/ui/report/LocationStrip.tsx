import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/primitives';
import type { Proximity } from '@/hooks/station/useProximity';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useAppStore } from '@/hooks/useRuntime';
import { formatDistance } from '@/utils/format';
import { MAX_REPORT_DISTANCE_M } from '@domain/reports/locationCheck';

/** Says whether a report from the driver's position would pass, and offers the remedy if not. */
export function LocationStrip({ proximity }: { proximity: Proximity }): ReactNode {
  const { t } = useTranslation();
  const requestLocationAccess = useLocationAccess();
  const isDenied = useAppStore('location', (state) => state.permission === 'denied');
  const refreshPosition = useAppStore('location', (state) => state.refreshPosition);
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
    case 'permission_needed': {
      const label = t(isDenied ? 'common.actions.openSettings' : 'common.actions.allowLocation');
      const action = { label, onPress: requestLocationAccess };
      return <Banner tone="warning" icon="map-marker-off" message={message} action={action} />;
    }
    default: {
      const action = { label: t('report.location.recheck'), onPress: refreshPosition };
      return <Banner tone="warning" icon="map-marker-alert" message={message} action={action} />;
    }
  }
}
