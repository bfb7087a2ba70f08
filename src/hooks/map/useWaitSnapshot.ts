import { useMemo } from 'react';

import { useAppStore } from '@/hooks/useRuntime';
import type { WaitSnapshot } from '@domain/nearby/fastestFill';

export function useWaitSnapshot(): WaitSnapshot {
  const estimatesByStationId = useAppStore('estimates', (state) => state.estimatesByStationId);
  const typicalMinutesByStationId = useAppStore(
    'typicalWaits',
    (state) => state.minutesByStationId,
  );
  const now = useAppStore('clock', (state) => state.now);
  return useMemo(
    () => ({ estimatesByStationId, typicalMinutesByStationId, now }),
    [estimatesByStationId, typicalMinutesByStationId, now],
  );
}
