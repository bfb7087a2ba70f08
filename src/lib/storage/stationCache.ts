import * as z from 'zod';

import { logError } from '@/lib/logError';
import { STATION_STATUSES } from '@domain/stations/station';
import type { Station } from '@domain/stations/station';

import type { KeyValueStorage } from './keyValueStorage';

const MANIFEST_KEY = 'vaaro/stations';
const FORMAT_VERSION = 1;

/** Android limits one AsyncStorage value to about 2 MB. */
const CHUNK_SIZE = 500;

const manifestSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  stationCount: z.int().min(0),
  syncedAt: z.number(),
});

// Rows are arrays, not objects, to stay within Android's 6 MB total. An absent text is ''.
const text = z.string();
const number = z.number();
const status = z.enum(STATION_STATUSES);
const rowSchema = z.tuple([
  text,
  text,
  text,
  text,
  text,
  text,
  text,
  number,
  number,
  status,
  number,
]);
const chunkSchema = z.array(rowSchema);

type StationRow = z.infer<typeof rowSchema>;

interface StationCache {
  stations: readonly Station[];
  /** The server time up to which `stations` is complete. */
  syncedAt: number;
}

export async function writeStationCache(
  storage: KeyValueStorage,
  { stations, syncedAt }: StationCache,
): Promise<void> {
  const manifest = { version: FORMAT_VERSION, stationCount: stations.length, syncedAt };
  const chunks = getChunkKeys(stations.length).map((key, index): [string, string] => [
    key,
    JSON.stringify(stations.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE).map(toRow)),
  ]);
  await storage.multiSet([...chunks, [MANIFEST_KEY, JSON.stringify(manifest)]]);
}

/** Returns `null` when the cache is absent or corrupt; the caller then fetches every station. */
export async function readStationCache(storage: KeyValueStorage): Promise<StationCache | null> {
  try {
    const manifestJson = await storage.getItem(MANIFEST_KEY);
    if (manifestJson === null) return null;
    const { stationCount, syncedAt } = manifestSchema.parse(JSON.parse(manifestJson));
    const chunks = await storage.multiGet(getChunkKeys(stationCount));
    const rows = chunks.flatMap(([, json]) => chunkSchema.parse(JSON.parse(json ?? '[]')));
    if (rows.length !== stationCount) {
      throw new Error(`expected ${stationCount} rows, found ${rows.length}`);
    }
    return { stations: rows.map(toStation), syncedAt };
  } catch (error) {
    logError('Reading the station cache', error);
    return null;
  }
}

function getChunkKeys(stationCount: number): string[] {
  const length = Math.ceil(stationCount / CHUNK_SIZE);
  return Array.from({ length }, (_, index) => `${MANIFEST_KEY}/${index}`);
}

function toRow(station: Station): StationRow {
  const { id, name, nameGu = '', nameHi = '', operator = '', addressText, hours = '' } = station;
  const { lat, lng, status, updatedAt } = station;
  return [id, name, nameGu, nameHi, operator, addressText, hours, lat, lng, status, updatedAt];
}

function toStation(row: StationRow): Station {
  const [id, name, nameGu, nameHi, operator, addressText, hours, lat, lng, status, updatedAt] = row;
  return {
    id,
    name,
    nameGu: nameGu || undefined,
    nameHi: nameHi || undefined,
    operator: operator || undefined,
    addressText,
    hours: hours || undefined,
    lat,
    lng,
    status,
    updatedAt,
  };
}
