import SearchableMap from 'minisearch/SearchableMap';

import { toConsonantKey, toPhoneticKey } from '@domain/phoneticKey';

import type { GazetteerEntry } from './gazetteer';

const MAX_RESULT_COUNT = 8;

/** What each departure from an exact match adds to the cost of a result. The lowest cost wins. */
const COSTS = { prefix: 0.8, laterWord: 0.5, differentVowels: 1.2, edit: 1.4, ignoredWord: 1.5 };
/** Subtracted for each factor of ten in population. */
const POPULATION_BONUS = 0.3;
/** A result that costs this much more than the best one is noise. */
const MAX_COST_SPREAD = 1.8;

const LETTERS_PER_EDIT = 4;
const MAX_EDIT_COUNT = 2;
const MIN_CONSONANT_KEY_LENGTH = 2;
const MAX_QUERY_WORD_COUNT = 5;

interface Match {
  entry: GazetteerEntry;
  cost: number;
}

interface SearchIndex {
  byPhoneticKey: SearchableMap<Match[]>;
  byConsonantKey: SearchableMap<Match[]>;
}

export function createSearchIndex(entries: GazetteerEntry[]): SearchIndex {
  const index: SearchIndex = {
    byPhoneticKey: new SearchableMap(),
    byConsonantKey: new SearchableMap(),
  };
  for (const entry of entries) {
    for (const words of entry.searchKeys.map((searchKey) => searchKey.split(' '))) {
      // Keys have no spaces and start at every word: "sasangir" and "gir" both find Sasan Gir.
      words.forEach((_, wordIndex) => {
        const key = words.slice(wordIndex).join('');
        const match = { entry, cost: wordIndex > 0 ? COSTS.laterWord : 0 };
        index.byPhoneticKey.fetch(key, () => []).push(match);
        index.byConsonantKey.fetch(toConsonantKey(key), () => []).push(match);
      });
    }
  }
  return index;
}

/** Returns the entries that match `query`, best first. */
export function searchEntries(index: SearchIndex, query: string): GazetteerEntry[] {
  const words = toPhoneticKey(query).split(' ', MAX_QUERY_WORD_COUNT).filter(Boolean);
  const costsByEntry = new Map<GazetteerEntry, number>();
  // Trailing words are optional, as in "Somnath temple" or "Surat, Gujarat".
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const ignoredWordCost = wordCount < words.length ? COSTS.ignoredWord : 0;
    for (const { entry, cost } of findMatches(index, words.slice(0, wordCount).join(''))) {
      const totalCost = cost + ignoredWordCost - POPULATION_BONUS * Math.log10(entry.population);
      costsByEntry.set(entry, Math.min(totalCost, costsByEntry.get(entry) ?? Infinity));
    }
  }
  const ranking = [...costsByEntry]
    .map(([entry, cost]) => ({ entry, cost }))
    .sort((a, b) => a.cost - b.cost);
  return ranking
    .slice(0, MAX_RESULT_COUNT)
    .filter(({ cost }) => cost <= ranking[0].cost + MAX_COST_SPREAD)
    .map(({ entry }) => entry);
}

function findMatches({ byPhoneticKey, byConsonantKey }: SearchIndex, key: string): Match[] {
  const maxEditCount = Math.min(MAX_EDIT_COUNT, Math.floor(key.length / LETTERS_PER_EDIT));
  return [
    ...[...byPhoneticKey.fuzzyGet(key, maxEditCount).values()].flatMap(([matches, editCount]) =>
      addCost(matches, editCount * COSTS.edit),
    ),
    ...getTranspositions(key).flatMap((variant) => addCost(byPhoneticKey.get(variant), COSTS.edit)),
    ...addCost(findByPrefix(byPhoneticKey, key), COSTS.prefix),
    ...findConsonantMatches(byConsonantKey, toConsonantKey(key)),
  ];
}

function findConsonantMatches(matchesByKey: SearchableMap<Match[]>, key: string): Match[] {
  if (key.length < MIN_CONSONANT_KEY_LENGTH) return [];
  return [
    ...addCost(matchesByKey.get(key), COSTS.differentVowels),
    ...addCost(findByPrefix(matchesByKey, key), COSTS.differentVowels + COSTS.prefix),
  ];
}

function findByPrefix(matchesByKey: SearchableMap<Match[]>, prefix: string): Match[] {
  return [...matchesByKey.atPrefix(prefix).values()].flat();
}

/** Levenshtein distance counts two swapped letters as two edits, but they are one typing error. */
function getTranspositions(key: string): string[] {
  return Array.from(
    { length: key.length - 1 },
    (_, index) => key.slice(0, index) + key[index + 1] + key[index] + key.slice(index + 2),
  );
}

function addCost(matches: Match[] | undefined, addedCost: number): Match[] {
  return (matches ?? []).map(({ entry, cost }) => ({ entry, cost: cost + addedCost }));
}
