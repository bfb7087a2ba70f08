import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/primitives';
import { useOpenReportSheet } from '@/hooks/report/useOpenReportSheet';
import { useAppStore } from '@/hooks/useRuntime';
import { useStationName } from '@/hooks/useStationName';
import { formatDuration } from '@/utils/format';
import { getElapsedMinutes, type QueueTimer } from '@domain/reports/queueTimer';

import { StatusBanner } from './StatusBanner';

export function QueueTimerBanner({ timer }: { timer: QueueTimer }): ReactNode {
  const { t } = useTranslation();
  const { stationId } = timer;
  const stationName = useStationName(stationId);
  const openReportSheet = useOpenReportSheet();
  const clearTimer = useAppStore('queueTimer', (state) => state.clearTimer);
  const elapsedMinutes = useAppStore('clock', ({ now, serverOffsetMs }) =>
    getElapsedMinutes(timer, now - serverOffsetMs),
  );
  return (
    <StatusBanner
      tone="primary"
      icon="timer-sand"
      title={t('report.timer.running', { duration: formatDuration(t, elapsedMinutes) })}
      message={stationName}
    >
      <Button
        variant="text"
        label={t('report.timer.finish')}
        onPress={() => openReportSheet({ stationId })}
      />
      <IconButton icon="close" accessibilityLabel={t('report.timer.cancel')} onPress={clearTimer} />
    </StatusBanner>
  );
}
