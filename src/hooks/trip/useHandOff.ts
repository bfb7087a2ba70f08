import { useAppStore } from '@/hooks/useRuntime';
import { getHandOff, type HandOff } from '@domain/trips/handOff';
import type { PlannedTrip } from '@domain/trips/plannedTrip';

export function useHandOff(trip: PlannedTrip): HandOff {
  const stationsById = useAppStore('stations', (state) => state.stationsById);
  return getHandOff(trip, stationsById);
}
