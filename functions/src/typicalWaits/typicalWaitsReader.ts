import type { TypicalWaits } from '@domain/estimates/typicalWaits';
import { MINUTE_MS } from '@domain/time';
import type { ServerContext } from '@functions/core/context';
import { InstanceCache } from '@functions/core/instanceCache';
import { memoizeLatest } from '@domain/memoize';

import { getTypicalWaitsCollection } from './saveTypicalWaits';
import { decodeShard } from './shards';

/** Typical waits change once a night. */
const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

export function createTypicalWaitsReader(
  context: ServerContext,
): () => Promise<ReadonlyMap<string, TypicalWaits>> {
  const shardCache = new InstanceCache(context, {
    collection: getTypicalWaitsCollection(context),
    toValue: (shard) => decodeShard<TypicalWaits>(shard.data()),
    refreshIntervalMs: REFRESH_INTERVAL_MS,
  });
  const mergeShards = memoizeLatest(
    (shards: readonly [string, TypicalWaits][][]) => new Map(shards.flat()),
  );
  return async () => mergeShards((await shardCache.getSnapshot()).values);
}
