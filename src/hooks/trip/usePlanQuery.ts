import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '@/hooks/useRuntime';
import { planRequestSchema } from '@domain/trips/plan';
import type { TripPlan } from '@domain/trips/plan';
import type { TripInput } from '@domain/trips/plannedTrip';
import type { VehicleSpec } from '@domain/trips/vehicle';

/**
 * Plans once for each `input` and `vehicle` on a screen. The stops stay the same on return
 * from Google Maps or from signing in; a new screen gets a new plan.
 */
export function usePlanQuery(input: TripInput, vehicle: VehicleSpec): UseQueryResult<TripPlan> {
  const { backend } = useServices();
  const screenId = useId();
  // Parsing keeps names and ids out of the request and its key.
  const request = planRequestSchema.parse({ ...input, vehicle });
  return useQuery({
    queryKey: ['planTrip', screenId, request],
    queryFn: () => backend.callFunction('planTrip', request),
    staleTime: Infinity,
    meta: { isPublic: true },
  });
}
