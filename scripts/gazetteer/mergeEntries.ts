import { getDistanceKm } from '@domain/geo/coordinates';
import { toConsonantKey, toPhoneticKey } from '@domain/phoneticKey';
import { appendToMultimap } from '@functions/core/multimap';
import type { GazetteerEntry } from '@functions/destinations/gazetteer';

import type { SourceEntry } from './sourceEntry';

const SIMILAR_NAME_RADIUS_KM = 3;
/** Sources can disagree this much about a town's centre. Two villages so close can share a name. */
const SAME_TOWN_NAME_RADIUS_KM = 20;
const MIN_TOWN_POPULATION = 15_000;

/** Merges neighbours with a similar name. The earlier of `sourceEntries` keeps its values. */
export function mergeEntries(sourceEntries: SourceEntry[]): GazetteerEntry[] {
  const entries: GazetteerEntry[] = [];
  const entriesByConsonantKey = new Map<string, GazetteerEntry[]>();
  for (const entry of sourceEntries.map(toGazetteerEntry)) {
    const consonantKeys = entry.searchKeys.map(toConsonantKey);
    const original = consonantKeys
      .flatMap((key) => entriesByConsonantKey.get(key) ?? [])
      .find((candidate) => isSameDestination(candidate, entry));
    if (original) {
      original.nameGu ??= entry.nameGu;
      original.nameHi ??= entry.nameHi;
      original.searchKeys = [...new Set([...original.searchKeys, ...entry.searchKeys])];
      continue;
    }
    entries.push(entry);
    for (const key of new Set(consonantKeys)) appendToMultimap(entriesByConsonantKey, key, entry);
  }
  return entries;
}

function toGazetteerEntry({ aliases, ...fields }: SourceEntry): GazetteerEntry {
  const names = [fields.name, fields.nameGu ?? '', fields.nameHi ?? '', ...aliases];
  return { ...fields, searchKeys: [...new Set(names.map(toPhoneticKey))].filter(Boolean) };
}

/** `original` and `entry` have names with the same consonants. */
function isSameDestination(original: GazetteerEntry, entry: GazetteerEntry): boolean {
  const hasSameTownName =
    original.population >= MIN_TOWN_POPULATION &&
    entry.searchKeys.some((key) => original.searchKeys.includes(key));
  const radiusKm = hasSameTownName ? SAME_TOWN_NAME_RADIUS_KM : SIMILAR_NAME_RADIUS_KM;
  return getDistanceKm(original, entry) <= radiusKm;
}
