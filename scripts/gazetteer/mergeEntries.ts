import { getDistanceKm } from '@domain/geo/coordinates';
import type { GazetteerEntry } from '@functions/destinations/gazetteer';
import { toConsonantKey, toPhoneticKey } from '@functions/destinations/phoneticKey';

import type { SourceEntry } from './sourceEntry';

/** Sources disagree by kilometres about a town's centre, but two villages that close can share a name. */
const TOWN_MERGE_RADIUS_KM = 10;
const VILLAGE_MERGE_RADIUS_KM = 3;
const MIN_TOWN_POPULATION = 10_000;

/** Merges neighbours with a similar name. The earlier of `sourceEntries` keeps its values. */
export function mergeEntries(sourceEntries: SourceEntry[]): GazetteerEntry[] {
  const entries: GazetteerEntry[] = [];
  const entriesByConsonantKey = new Map<string, GazetteerEntry[]>();
  for (const entry of sourceEntries.map(toGazetteerEntry)) {
    const consonantKeys = entry.searchKeys.map(toConsonantKey);
    const original = consonantKeys
      .flatMap((key) => entriesByConsonantKey.get(key) ?? [])
      .find((candidate) => getDistanceKm(candidate, entry) <= getMergeRadiusKm(candidate));
    if (original) {
      original.nameGu ??= entry.nameGu;
      original.nameHi ??= entry.nameHi;
      original.searchKeys = [...new Set([...original.searchKeys, ...entry.searchKeys])];
      continue;
    }
    entries.push(entry);
    for (const key of new Set(consonantKeys)) {
      entriesByConsonantKey.set(key, [...(entriesByConsonantKey.get(key) ?? []), entry]);
    }
  }
  return entries;
}

function toGazetteerEntry({ aliases, ...fields }: SourceEntry): GazetteerEntry {
  const names = [fields.name, fields.nameGu ?? '', fields.nameHi ?? '', ...aliases];
  return { ...fields, searchKeys: [...new Set(names.map(toPhoneticKey))].filter(Boolean) };
}

function getMergeRadiusKm({ population }: GazetteerEntry): number {
  return population >= MIN_TOWN_POPULATION ? TOWN_MERGE_RADIUS_KM : VILLAGE_MERGE_RADIUS_KM;
}
