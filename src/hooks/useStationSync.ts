import { useLayoutEffect } from 'react';

import { useStores } from './useRuntime';

/** Syncs the stations when the screen opens, however recent the previous sync is. */
export function useStationSync(): void {
  const { stations } = useStores();
  // Starting before paint keeps the outcome of the previous sync from flashing.
  useLayoutEffect(() => void stations.getState().syncStations(), [stations]);
}
