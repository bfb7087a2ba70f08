import { getDistanceKm } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';
import { toPhoneticKey } from '@domain/phoneticKey';
import type { Station } from '@domain/stations/station';

import { memoizeByReference } from './memoizeByReference';

const MAX_RESULT_COUNT = 20;

/** Words that describe every station, whether or not its name contains them. */
const GENERIC_WORDS = new Set(['cng', 'pump', 'station']);

/** Common loan words, whose English spelling does not follow from their sound. */
const ENGLISH_SPELLINGS = new Map([
  ['સીએનજી', 'cng'],
  ['सीएनजी', 'cng'],
  ['ગેસ', 'gas'],
  ['गैस', 'gas'],
  ['પંપ', 'pump'],
  ['पंप', 'pump'],
  ['સ્ટેશન', 'station'],
  ['स्टेशन', 'station'],
]);

/** A distinct word, with the stations that contain it in a name and in any field. */
interface WordEntry {
  word: string;
  phoneticKey: string;
  stationsByScope: Record<Scope, Station[]>;
}

type Scope = 'name' | 'anyField';

const getWordIndex = memoizeByReference((stations: readonly Station[]) => {
  const entries = new Map<string, WordEntry>();
  function addWords(words: string[], scope: Scope, station: Station): void {
    for (const word of words) {
      const entry = entries.get(word) ?? createWordEntry(word);
      entry.stationsByScope[scope].push(station);
      entries.set(word, entry);
    }
  }
  for (const station of stations) {
    const nameWords = splitWords([station.name, station.nameGu, station.nameHi].join(' '));
    const otherWords = splitWords([station.operator, station.addressText].join(' '));
    addWords(nameWords, 'name', station);
    addWords([...nameWords, ...otherWords], 'anyField', station);
  }
  return [...entries.values()];
});

/**
 * Stations, closed ones included, in which each word of `query` starts a word, as written or as
 * pronounced in any of the three scripts. Name matches come first; each group is nearest first.
 */
export function searchStations(
  stations: readonly Station[],
  query: string,
  position: Coordinates | null,
): Station[] {
  const entriesByTerm = getSearchTerms(query).map((term) => findWordEntries(stations, term));
  if (entriesByTerm.length === 0) return [];
  const nameMatches = findStationsWithAllTerms(entriesByTerm, 'name');
  const results = sortByDistance([...nameMatches], position);
  if (results.length >= MAX_RESULT_COUNT) return results.slice(0, MAX_RESULT_COUNT);

  const otherMatches = [...findStationsWithAllTerms(entriesByTerm, 'anyField')].filter(
    (station) => !nameMatches.has(station),
  );
  return [...results, ...sortByDistance(otherMatches, position)].slice(0, MAX_RESULT_COUNT);
}

function createWordEntry(word: string): WordEntry {
  return {
    word,
    phoneticKey: toPhoneticKey(respellLoanWord(word)),
    stationsByScope: { name: [], anyField: [] },
  };
}

function respellLoanWord(word: string): string {
  return ENGLISH_SPELLINGS.get(word) ?? word;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[^\s,.;:()/&"-]+/g) ?? [];
}

function getSearchTerms(query: string): string[] {
  const words = splitWords(query);
  const specificWords = words.filter((word) => !GENERIC_WORDS.has(respellLoanWord(word)));
  return specificWords.length > 0 ? specificWords : words;
}

function findWordEntries(stations: readonly Station[], term: string): WordEntry[] {
  const termKey = toPhoneticKey(respellLoanWord(term));
  return getWordIndex(stations).filter(
    ({ word, phoneticKey }) =>
      word.startsWith(term) || (termKey !== '' && phoneticKey.startsWith(termKey)),
  );
}

function findStationsWithAllTerms(entriesByTerm: WordEntry[][], scope: Scope): Set<Station> {
  return entriesByTerm
    .map((entries) => new Set(entries.flatMap((entry) => entry.stationsByScope[scope])))
    .reduce(
      (matches, termMatches) => new Set([...matches].filter((match) => termMatches.has(match))),
    );
}

function sortByDistance(stations: Station[], position: Coordinates | null): Station[] {
  if (!position) return stations;
  return stations
    .map((station) => ({ station, distanceKm: getDistanceKm(position, station) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ station }) => station);
}
