import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/ui/primitives';
import { useHasJustReported } from '@/hooks/report/useHasJustReported';
import { useOpenReportSheet } from '@/hooks/report/useOpenReportSheet';
import { useAppStore } from '@/hooks/useRuntime';
import { useEstimate } from '@/hooks/useStation';
import { formatWait } from '@/utils/format';
import { getConfirmableMinutes } from '@domain/reports/reportForm';
import type { Station } from '@domain/stations/station';

import { CARD_FONT_SCALE_LIMIT, MapCard, MapCardHeading } from './MapCard';
import { StationSummary } from './StationSummary';

export function AtPumpCard({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const hasJustReported = useHasJustReported(station.id);
  return (
    <MapCard>
      <MapCardHeading icon="map-marker-check" title={t('map.card.atPump')} />
      <StationSummary station={station} />
      {hasJustReported ? (
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}>
          {t('report.queue.thanks')}
        </Text>
      ) : (
        <ReportButton stationId={station.id} />
      )}
    </MapCard>
  );
}

function ReportButton({ stationId }: { stationId: string }): ReactNode {
  const { t } = useTranslation();
  const openReportSheet = useOpenReportSheet();
  const minutes = getConfirmableMinutes(useEstimate(stationId));
  // A running queue timer has measured a better wait than the one to confirm.
  const hasQueueTimer = useAppStore('queueTimer', ({ timer }) => timer?.stationId === stationId);
  if (minutes === null || hasQueueTimer) {
    return (
      <Button
        icon="timer-outline"
        label={t('station.reportWait')}
        onPress={() => openReportSheet({ stationId })}
      />
    );
  }
  return (
    <Button
      icon="timer-check-outline"
      label={t('map.card.confirm', { wait: formatWait(t, minutes) })}
      onPress={() => openReportSheet({ stationId, isConfirmation: true })}
    />
  );
}
