import { parsePointFeatures } from '@scripts/pointFeatures';

import type { SourceEntry } from './sourceEntry';

const ALIAS_KEYS = ['name', 'alt_name', 'old_name', 'short_name', 'official_name'];

/** Used where a feature has no `population` tag. Other values of `place` are not destinations. */
const POPULATIONS_BY_PLACE_TAG: Record<string, number | undefined> = {
  city: 100_000,
  town: 20_000,
  suburb: 5000,
  village: 2000,
  neighbourhood: 1000,
  hamlet: 300,
};
const LANDMARK_POPULATION = 2000;

/** Reads the named settlements, attractions and airports of an OpenStreetMap GeoJSON export. */
export function parseOsmDestinations(text: string): SourceEntry[] {
  return parsePointFeatures(text).flatMap(({ center, tags }) => {
    const name = tags['name:en'] || tags.name || tags['name:gu'] || tags['name:hi'];
    const defaultPopulation = getDefaultPopulation(tags);
    if (!center || !name || !defaultPopulation) return [];
    const population = Number(tags.population?.replaceAll(',', ''));
    return {
      name,
      nameGu: tags['name:gu'],
      nameHi: tags['name:hi'],
      ...center,
      population: population >= 1 ? population : defaultPopulation,
      aliases: ALIAS_KEYS.flatMap((key) => tags[key]?.split(';') ?? []),
    };
  });
}

function getDefaultPopulation(tags: Record<string, string>): number | undefined {
  const isLandmark = tags.tourism === 'attraction' || tags.aeroway === 'aerodrome';
  return POPULATIONS_BY_PLACE_TAG[tags.place] ?? (isLandmark ? LANDMARK_POPULATION : undefined);
}
