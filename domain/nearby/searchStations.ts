import { getDistanceKm } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';
import { memoize, memoizeByReference } from '@domain/memoize';
import { toPhoneticKey } from '@domain/phoneticKey';
import type { Station } from '@domain/stations/station';

const MAX_RESULT_COUNT = 20;

/** The translated names sound like `name`, and transliterating them would slow the first search. */
const SEARCHED_FIELDS = [
  { key: 'name', isName: true, isPronounced: true },
  { key: 'nameGu', isName: true, isPronounced: false },
  { key: 'nameHi', isName: true, isPronounced: false },
  { key: 'operator', isName: false, isPronounced: true },
  { key: 'addressText', isName: false, isPronounced: true },
] as const;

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
  phoneticKey?: string;
  stationsByScope: Record<Scope, Station[]>;
}

type Scope = 'name' | 'anyField';

const getWordIndex = memoizeByReference((stations: readonly Station[]) => {
  const entriesByWord = new Map<string, WordEntry>();
  const getEntry = memoize(createWordEntry, entriesByWord);
  const getEntries = memoize((text?: string) => splitWords(text ?? '').map(getEntry));
  for (const station of stations) {
    for (const field of SEARCHED_FIELDS) {
      for (const entry of getEntries(station[field.key])) {
        if (field.isName) entry.stationsByScope.name.push(station);
        entry.stationsByScope.anyField.push(station);
        if (field.isPronounced) entry.phoneticKey ??= toWordKey(entry.word);
      }
    }
  }
  return [...entriesByWord.values()];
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
  return { word, stationsByScope: { name: [], anyField: [] } };
}

/** Drops each "a" after the first vowel, where spellings disagree: Gujarat, Gujrat. */
function toWordKey(word: string): string {
  return toPhoneticKey(respellLoanWord(word)).replace(/(?<=[aeiou].*)a/g, '');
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
  const termKey = toWordKey(term);
  return getWordIndex(stations).filter(
    ({ word, phoneticKey }) =>
      word.startsWith(term) || (termKey !== '' && phoneticKey?.startsWith(termKey)),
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
