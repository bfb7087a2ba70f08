import { useAppStore } from '@/hooks/useRuntime';
import { useUserId } from '@/hooks/useSession';
import { checkRateLimits } from '@domain/reports/rateLimit';

/** True while the driver's latest report would make another one at `stationId` too early. */
export function useHasJustReported(stationId: string): boolean {
  const userId = useUserId();
  const submission = useAppStore('reportQueue', (state) => state.latestSubmission);
  const entries = submission?.userId === userId ? [submission] : [];
  return useAppStore(
    'clock',
    ({ now }) => checkRateLimits(entries, { stationId, createdAt: now }) !== null,
  );
}
