import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Coordinates } from '@domain/geo/coordinates';
import type { LocalizedNames } from '@domain/language';

export interface GazetteerEntry extends LocalizedNames, Coordinates {
  population: number;
  /** The phonetic key of each name and alias. */
  searchKeys: string[];
  /** The index of the nearest larger town in the gazetteer. Absent for a main city. */
  nearestTownIndex?: number;
}

export function getGazetteerPath(dataDirectory: string): string {
  return join(dataDirectory, 'gazetteer.json');
}

export function readGazetteer(dataDirectory: string): GazetteerEntry[] {
  return JSON.parse(readFileSync(getGazetteerPath(dataDirectory), 'utf8'));
}
