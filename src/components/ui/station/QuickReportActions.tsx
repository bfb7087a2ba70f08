import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow, Chip } from '@/components/ui/primitives';
import { useHasJustReported } from '@/hooks/report/useHasJustReported';
import { useOpenReportSheet } from '@/hooks/report/useOpenReportSheet';
import type { Proximity } from '@/hooks/station/useProximity';
import { useAppStore } from '@/hooks/useRuntime';
import { useEstimate } from '@/hooks/useStation';
import { formatWait } from '@/utils/format';
import { MAX_QUEUE_DISTANCE_M } from '@domain/reports/queueTimer';
import { getConfirmableMinutes } from '@domain/reports/reportForm';

interface QuickReportActionsProps {
  stationId: string;
  proximity: Proximity;
}

/** Shortcuts for a driver who is near the station: confirm its wait, or start the queue timer. */
export function QuickReportActions({ stationId, proximity }: QuickReportActionsProps): ReactNode {
  const { t } = useTranslation();
  const openReportSheet = useOpenReportSheet();
  const minutes = getConfirmableMinutes(useEstimate(stationId));
  const hasJustReported = useHasJustReported(stationId);
  const hasTimer = useAppStore('queueTimer', ({ timer }) => timer?.stationId === stationId);
  const startTimer = useAppStore('queueTimer', (state) => state.startTimer);
  const { distanceM, isInReportRange } = proximity;

  if (hasTimer || distanceM === null || distanceM > MAX_QUEUE_DISTANCE_M) return null;
  return (
    <ButtonRow>
      {isInReportRange && !hasJustReported && minutes !== null && (
        <Chip
          icon="check"
          label={t('report.sheet.confirmTitle', { wait: formatWait(t, minutes) })}
          onPress={() => openReportSheet({ stationId, isConfirmation: true })}
        />
      )}
      <Chip
        icon="timer-sand"
        label={t('report.timer.start')}
        onPress={() => startTimer(stationId)}
      />
    </ButtonRow>
  );
}
