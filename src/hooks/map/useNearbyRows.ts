import { useMemo } from 'react';

import { useAppStore } from '@/hooks/useRuntime';
import { rankByFillTime } from '@domain/nearby/fastestFill';
import type { RankedStation } from '@domain/nearby/fastestFill';
import type { NearbyStation } from '@domain/nearby/nearestStations';
import type { Station } from '@domain/stations/station';

import { useNearbyStations } from './useNearbyStations';
import { useWaitSnapshot } from './useWaitSnapshot';

interface NearbyRow extends NearbyStation {
  /** Set in the Fastest order, for an available station with a live or a typical wait. */
  totalMinutes?: number;
}

export function useNearbyRows(stations: readonly Station[]): NearbyRow[] {
  const sortOrder = useAppStore('map', (state) => state.sortOrder);
  const nearbyStations = useNearbyStations(stations);
  const snapshot = useWaitSnapshot();
  return useMemo(() => {
    if (sortOrder === 'nearest') return nearbyStations;
    return rankByFillTime(nearbyStations, snapshot).map(toNearbyRow);
  }, [sortOrder, nearbyStations, snapshot]);
}

function toNearbyRow(rankedStation: RankedStation): NearbyRow {
  const { station, distanceKm, totalMinutes, waitSource, isRecommendable } = rankedStation;
  const hasTotal = isRecommendable && waitSource !== 'default';
  return { station, distanceKm, totalMinutes: hasTotal ? totalMinutes : undefined };
}
