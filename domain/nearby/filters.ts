import { getWaitLevel } from '@domain/estimates/estimate';
import { getOpenState } from '@domain/stations/openingHours';
import type { Station } from '@domain/stations/station';

import { isAvailable } from './fastestFill';
import type { WaitSnapshot } from './fastestFill';

export const STATION_FILTERS = ['shortWait', 'favorite', 'openNow'] as const;

export type StationFilter = (typeof STATION_FILTERS)[number];

interface FilterContext extends Pick<WaitSnapshot, 'estimatesByStationId' | 'now'> {
  favoriteIds: readonly string[];
}

/** The stations that pass all `filters`; the same array when there is no filter. */
export function filterStations(
  stations: readonly Station[],
  filters: readonly StationFilter[],
  context: FilterContext,
): readonly Station[] {
  if (filters.length === 0) return stations;
  return stations.filter((station) =>
    filters.every((filter) => passesFilter(station, filter, context)),
  );
}

function passesFilter(station: Station, filter: StationFilter, context: FilterContext): boolean {
  const { estimatesByStationId, favoriteIds, now } = context;
  const estimate = estimatesByStationId[station.id];
  switch (filter) {
    case 'shortWait':
      return getWaitLevel(estimate) === 'short' && isAvailable(station, estimate, now);
    case 'favorite':
      return favoriteIds.includes(station.id);
    case 'openNow':
      return getOpenState(station.hours, now) === 'open' && isAvailable(station, estimate, now);
  }
}
