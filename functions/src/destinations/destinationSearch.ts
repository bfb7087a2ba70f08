import { getDistanceKm } from '@domain/geo/coordinates';
import { getLocalizedName } from '@domain/language';
import type { Language } from '@domain/language';
import type { Destination, DestinationSearch } from '@domain/trips/callables';

import type { GazetteerEntry } from './gazetteer';
import { createSearchIndex, searchEntries } from './searchIndex';

export type SearchDestinations = (search: DestinationSearch) => Destination[];

export function createDestinationSearch(entries: GazetteerEntry[]): SearchDestinations {
  const index = createSearchIndex(entries);
  return ({ query, language }) =>
    searchEntries(index, query).map((entry) => toDestination(entry, entries, language));
}

function toDestination(
  entry: GazetteerEntry,
  entries: GazetteerEntry[],
  language: Language,
): Destination {
  const town = entry.nearestTownIndex === undefined ? null : entries[entry.nearestTownIndex];
  return {
    name: getLocalizedName(entry, language),
    lat: entry.lat,
    lng: entry.lng,
    nearestTown: town && {
      name: getLocalizedName(town, language),
      distanceKm: Math.ceil(getDistanceKm(entry, town)),
    },
  };
}
