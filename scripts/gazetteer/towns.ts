import type { SourceEntry } from './sourceEntry';
import { LANDMARK_ROWS, OUT_OF_STATE_ROWS, TOWN_ROWS } from './townTable';
import type { TownRow } from './townTable';

/** A town or a landmark of our own table. */
type Town = Required<SourceEntry>;

export const TOWNS = TOWN_ROWS.map(toTown);
export const TOWNS_AND_LANDMARKS = [...TOWNS, ...LANDMARK_ROWS.map(toTown)];
export const OUT_OF_STATE_TOWNS = OUT_OF_STATE_ROWS.map(toTown);

export function getTown(name: string): Town {
  const town = TOWNS_AND_LANDMARKS.find((candidate) => candidate.name === name);
  if (!town) throw new Error(`The town table has no row with name "${name}".`);
  return town;
}

function toTown([name, nameGu, nameHi, lat, lng, populationThousands, ...aliases]: TownRow): Town {
  return { name, nameGu, nameHi, lat, lng, population: populationThousands * 1000, aliases };
}
