import { mkdir, readFile, writeFile } from 'node:fs/promises';

import { getGazetteerPath } from '@functions/destinations/gazetteer';
import type { GazetteerEntry } from '@functions/destinations/gazetteer';
import { createPointIndex } from '@domain/geo/pointIndex';

import { getGeoNamesTowns } from './geoNamesTowns';
import { mergeEntries } from './mergeEntries';
import { parseOsmDestinations } from './osmDestinations';
import type { SourceEntry } from './sourceEntry';
import { OUT_OF_STATE_TOWNS, TOWNS_AND_LANDMARKS } from './towns';

/** A city of this size needs no other town to identify it. */
const MAIN_CITY_POPULATION = 250_000;
/** A town of this size is known well enough to identify its neighbours. */
const REFERENCE_TOWN_POPULATION = 50_000;

interface GazetteerOptions {
  /** OpenStreetMap GeoJSON that adds villages and local-script names. */
  destinationsFile?: string;
  outputDirectory: string;
}

export async function buildGazetteer({
  destinationsFile,
  outputDirectory,
}: GazetteerOptions): Promise<{ destinationCount: number }> {
  const entries = createGazetteer(
    destinationsFile ? await readDestinationsFile(destinationsFile) : [],
  );
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(getGazetteerPath(outputDirectory), JSON.stringify(entries));
  return { destinationCount: entries.length };
}

export function createGazetteer(osmEntries: SourceEntry[]): GazetteerEntry[] {
  const sourcesByPriority = [
    TOWNS_AND_LANDMARKS,
    OUT_OF_STATE_TOWNS,
    osmEntries,
    getGeoNamesTowns(),
  ];
  return addNearestTowns(mergeEntries(sourcesByPriority.flat()));
}

async function readDestinationsFile(filePath: string): Promise<SourceEntry[]> {
  const entries = parseOsmDestinations(new TextDecoder().decode(await readFile(filePath)));
  if (entries.length === 0) throw new Error(`${filePath} has no named feature with a "place" tag.`);
  return entries;
}

function addNearestTowns(entries: GazetteerEntry[]): GazetteerEntry[] {
  const referenceTowns = entries
    .map((entry, index) => ({ ...entry, index }))
    .filter(({ population }) => population >= REFERENCE_TOWN_POPULATION);
  const townIndex = createPointIndex(referenceTowns);
  return entries.map((entry) => {
    if (entry.population >= MAIN_CITY_POPULATION) return entry;
    const isLarger = ({ population }: GazetteerEntry): boolean => population > entry.population;
    const town = townIndex.findNearest(entry, { maxCount: 1, predicate: isLarger }).at(0);
    return { ...entry, nearestTownIndex: town?.index };
  });
}
