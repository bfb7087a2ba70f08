import { useAppStore } from '@/hooks/useRuntime';

/** `ready` whenever there are stations to show, even cached ones after a failed sync. */
export function useStationsStatus(): 'loading' | 'failed' | 'empty' | 'ready' {
  return useAppStore('stations', ({ stations, syncStatus }) => {
    if (stations.length > 0) return 'ready';
    return syncStatus === 'ready' ? 'empty' : syncStatus;
  });
}
