import { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { InstanceCache } from '@functions/core/instanceCache';
import { countOperations } from '@test/server/reports/countOperations';
import { insertDocuments } from '@test/server/reports/reportDatabase';
import { clearEmulators, firestore } from '@test/server/support/database';

const collection = firestore.collection('items');
const insertItem = (id, value, fields) => insertDocuments(collection, [{ id, value, ...fields }]);
const buildItems = (count, fields) =>
  Array.from({ length: count }, (_, value) => ({ id: `item-${value}`, value, ...fields }));

function createCache(options) {
  let time = 0;
  const cache = new InstanceCache(
    { getCurrentTime: () => time },
    { collection, toValue: (item) => item.data().value, ...options },
  );
  return {
    async getValuesAfter(elapsedMs) {
      time += elapsedMs;
      return (await cache.getSnapshot()).values;
    },
    getReadAt: async () => (await cache.getSnapshot()).readAt,
  };
}

beforeEach(clearEmulators);

describe('an InstanceCache that has loaded one document', () => {
  let cache;
  let loadedValues;

  beforeEach(async () => {
    await insertItem('first', 1);
    cache = createCache({ isExpired: (_value, now) => now >= 60_000 });
    loadedValues = await cache.getValuesAfter(0);
  });

  it.each([
    [9_999, [1]],
    [10_000, [2]],
  ])('after a change to 2 and %d ms holds %j', async (elapsedMs, expected) => {
    await insertItem('first', 2);
    expect(await cache.getValuesAfter(elapsedMs)).toEqual(expected);
  });

  it('returns the same array after a refresh without changes', async () => {
    expect(await cache.getValuesAfter(10_000)).toBe(loadedValues);
  });

  it('loads a late write whose updatedAt is 4 s before the previous read', async () => {
    const updatedAt = Timestamp.fromMillis((await cache.getReadAt()) - 4000);
    await insertItem('second', 2, { updatedAt });
    expect(await cache.getValuesAfter(10_000)).toEqual([1, 2]);
  });

  it('evicts the value when it expires', async () => {
    expect(await cache.getValuesAfter(60_000)).toEqual([]);
  });
});

describe('an InstanceCache', () => {
  it('loads all of 2,600 documents, which span two pages', async () => {
    await insertDocuments(collection, buildItems(2600));
    expect(await createCache().getValuesAfter(0)).toHaveLength(2600);
  });

  it('reads only the 2 changed documents of 50 on a refresh', async () => {
    await insertDocuments(collection, buildItems(50, { updatedAt: Timestamp.fromMillis(0) }));
    const cache = createCache();
    await cache.getValuesAfter(0);
    await insertDocuments(collection, buildItems(2));
    expect((await countOperations(() => cache.getValuesAfter(10_000))).reads).toBe(2);
  });

  it('misses none of 300 documents written during its refreshes', async () => {
    const cache = createCache();
    let isWriting = true;
    const writes = Promise.all(
      buildItems(300).map(({ id, value }) => insertItem(id, value)),
    ).finally(() => (isWriting = false));
    while (isWriting) await cache.getValuesAfter(10_000);
    await writes;
    expect(await cache.getValuesAfter(10_000)).toHaveLength(300);
  });

  it('loads on the call after a failed refresh', async () => {
    await insertItem('first', 1);
    const toValue = vi
      .fn(() => 1)
      .mockImplementationOnce(() => {
        throw new Error('decoding failed');
      });
    const cache = createCache({ toValue });

    await expect(cache.getValuesAfter(0)).rejects.toThrow('decoding failed');
    expect(await cache.getValuesAfter(0)).toEqual([1]);
  });
});
