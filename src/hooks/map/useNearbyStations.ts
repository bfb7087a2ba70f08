import { useMemo } from 'react';

import { useAppStore } from '@/hooks/useRuntime';
import { findNearestStations, NEARBY_RADIUS_KM } from '@domain/nearby/nearestStations';
import type { NearbyStation } from '@domain/nearby/nearestStations';
import type { Station } from '@domain/stations/station';

/** Those of `stations` near the driver, nearest first; empty without a position. */
export function useNearbyStations(stations: readonly Station[]): NearbyStation[] {
  const position = useAppStore('location', (state) => state.position);
  return useMemo(() => {
    if (!position) return [];
    return findNearestStations(stations, position, { maxDistanceKm: NEARBY_RADIUS_KM });
  }, [stations, position]);
}
