import { FieldValue } from 'firebase-admin/firestore';
import type { CollectionReference, Timestamp } from 'firebase-admin/firestore';

import type { TypicalWaits } from '@domain/estimates/typicalWaits';
import type { ServerContext } from '@functions/core/context';
import { getCollection } from '@functions/core/documents';

import { encodeShards } from './shards';
import type { ShardDocument } from './shards';

interface TypicalWaitsDocument extends ShardDocument {
  updatedAt: Timestamp;
}

export function getTypicalWaitsCollection(
  context: ServerContext,
): CollectionReference<TypicalWaitsDocument> {
  return getCollection(context.firestore, 'typicalWaits');
}

/** Replaces the typical waits of all stations. A station with no known hour is left out. */
export async function saveTypicalWaits(
  context: ServerContext,
  typicalWaitsByStationId: ReadonlyMap<string, TypicalWaits>,
): Promise<void> {
  const entries = [...typicalWaitsByStationId].filter(([, waits]) => hasKnownHour(waits));
  const collection = getTypicalWaitsCollection(context);
  await Promise.all(
    encodeShards(entries).map((shard, shardIndex) =>
      collection.doc(String(shardIndex)).set({ ...shard, updatedAt: FieldValue.serverTimestamp() }),
    ),
  );
}

function hasKnownHour({ weekday, weekend }: TypicalWaits): boolean {
  return [...weekday, ...weekend].some((minutes) => minutes !== null);
}
