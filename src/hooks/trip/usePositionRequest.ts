import { useMutation } from '@tanstack/react-query';
import type { MutateOptions } from '@tanstack/react-query';

import { useAppStore } from '@/hooks/useRuntime';
import type { Coordinates } from '@domain/geo/coordinates';

interface PositionRequest {
  /** Takes one new fix, after prompting for the permission if the system still allows it. */
  requestPosition(callbacks: MutateOptions<Coordinates>): void;
  isPending: boolean;
  /** The permission is denied, or a request failed and its cause remains. */
  isUnavailable: boolean;
}

export function usePositionRequest(): PositionRequest {
  const { permission, hasFixFailed, requestPosition } = useAppStore('location', (state) => state);
  const { mutate, isPending, isError } = useMutation({
    async mutationFn(): Promise<Coordinates> {
      const fix = await requestPosition();
      if (!fix) throw new Error('No location fix is available');
      return { lat: fix.lat, lng: fix.lng };
    },
  });
  return {
    requestPosition: (callbacks) => mutate(undefined, callbacks),
    isPending,
    isUnavailable:
      permission === 'denied' || (isError && (permission !== 'granted' || hasFixFailed)),
  };
}
