import type { ReactNode } from 'react';

import { Column } from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';
import { useUserId } from '@/hooks/useSession';

import { QueueTimerBanner } from './QueueTimerBanner';
import { QueuedReportsBanner, ReportResultBanner } from './ReportBanners';

/**
 * The queue timer and the driver's unsent reports and results, for `stationId` or for all stations.
 * Results appear one at a time, newest first, so that they cannot cover the map.
 */
export function QueueStatus({ stationId }: { stationId?: string }): ReactNode {
  const userId = useUserId();
  const isInScope = (item: { stationId: string }): boolean =>
    stationId === undefined || item.stationId === stationId;
  const isVisible = (item: { stationId: string; userId: string }): boolean =>
    item.userId === userId && isInScope(item);

  const timer = useAppStore('queueTimer', (state) => state.timer);
  const reports = useAppStore('reportQueue', (state) => state.reports).filter(isVisible);
  const result = useAppStore('reportQueue', (state) => state.results.filter(isVisible).at(-1));
  const hasTimer = timer !== null && isInScope(timer);

  if (!hasTimer && reports.length === 0 && !result) return null;
  return (
    <Column gap="sm">
      {hasTimer && <QueueTimerBanner timer={timer} />}
      {reports.length > 0 && <QueuedReportsBanner reports={reports} />}
      {result && <ReportResultBanner result={result} />}
    </Column>
  );
}
