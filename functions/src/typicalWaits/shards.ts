import { createHash } from 'node:crypto';

/** Aggregates are split by station, so that each document stays under Firestore's 1 MiB. */
export const SHARD_COUNT = 16;

/** One shard of a map keyed by station id. JSON text decodes far faster than Firestore values. */
export interface ShardDocument {
  entriesJson: string;
}

export function hashToByte(text: string): number {
  return createHash('sha256').update(text).digest()[0];
}

/** Returns `SHARD_COUNT` documents. A station is always in the shard with the same index. */
export function encodeShards<Value>(entries: Iterable<[string, Value]>): ShardDocument[] {
  const shards = Array.from({ length: SHARD_COUNT }, (): [string, Value][] => []);
  for (const [stationId, value] of entries) {
    shards[hashToByte(stationId) % SHARD_COUNT].push([stationId, value]);
  }
  return shards.map((shard) => ({ entriesJson: JSON.stringify(shard) }));
}

export function decodeShard<Value>(shard: ShardDocument): [stationId: string, value: Value][] {
  return JSON.parse(shard.entriesJson);
}
