import { randomLcg, randomUniform } from 'd3-random';

export interface Random {
  getNumber(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** The same `seed` gives the same sequence on every machine. */
export function createRandom(seed: number): Random {
  const createUniform = randomUniform.source(randomLcg(seed));
  const getNumber = (min: number, max: number): number => createUniform(min, max)();
  return {
    getNumber,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    pickItem: (items) => items[Math.floor(getNumber(0, items.length))],
  };
}
