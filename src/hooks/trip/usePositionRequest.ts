import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { useStores } from '@/hooks/useRuntime';
import type { Coordinates } from '@domain/geo/coordinates';

/** Takes one new fix on demand, after prompting for the permission if the system still allows it. */
export function usePositionRequest(): UseMutationResult<Coordinates, Error, void> {
  const { location } = useStores();
  return useMutation({
    async mutationFn() {
      const { permission, requestPermission, refreshPosition } = location.getState();
      if (permission !== 'granted') await requestPermission();
      const fix = await refreshPosition();
      if (!fix) throw new Error('No location fix is available');
      return { lat: fix.lat, lng: fix.lng };
    },
  });
}
