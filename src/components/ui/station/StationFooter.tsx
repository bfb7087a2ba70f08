import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Text } from '@/components/ui/primitives';
import { LocationStrip } from '@/components/ui/report/LocationStrip';
import { useOpenReportSheet } from '@/hooks/report/useOpenReportSheet';
import type { Proximity } from '@/hooks/station/useProximity';
import { useLinks } from '@/hooks/useLinks';
import { useUserId } from '@/hooks/useSession';
import { MAX_REPORT_DISTANCE_M } from '@domain/reports/locationCheck';
import type { Station } from '@domain/stations/station';

interface StationFooterProps {
  station: Station;
  proximity: Proximity;
}

export function StationFooter({ station, proximity }: StationFooterProps): ReactNode {
  const { t } = useTranslation();
  const { openDirections } = useLinks();
  const openReportSheet = useOpenReportSheet();
  const isGuest = useUserId() === null;
  const isReportEnabled = isGuest || proximity.isInReportRange;
  return (
    <>
      {!isReportEnabled && <DisabledReason proximity={proximity} />}
      <ButtonRow>
        <Button
          variant={isReportEnabled ? 'secondary' : 'primary'}
          icon="directions"
          label={t('common.actions.directions')}
          onPress={() => openDirections({ destination: station })}
        />
        <Button
          icon="timer-outline"
          label={t('station.reportWait')}
          isDisabled={!isReportEnabled}
          onPress={() => openReportSheet({ stationId: station.id })}
        />
      </ButtonRow>
    </>
  );
}

/** Being away from the pump is the usual case, so it gets a caption instead of a warning. */
function DisabledReason({ proximity }: { proximity: Proximity }): ReactNode {
  const { t } = useTranslation();
  if (proximity.status !== 'distance_exceeded') return <LocationStrip proximity={proximity} />;
  return (
    <Text variant="caption" color="textMuted" align="center">
      {t('station.reportRange', { limit: MAX_REPORT_DISTANCE_M })}
    </Text>
  );
}
