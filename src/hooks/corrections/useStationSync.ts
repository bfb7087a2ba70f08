import { useEffect } from 'react';

import { useStores } from '@/hooks/useRuntime';

/** Syncs the stations when the screen opens, however recent the previous sync is. */
export function useStationSync(): void {
  const { stations } = useStores();
  useEffect(() => void stations.getState().syncStations(), [stations]);
}
