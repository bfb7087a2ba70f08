import * as z from 'zod';

import { createPersistedStore } from '@/store/persistedStore';
import { createFakeStorage } from '@test/fakes/fakeStorage';

const KEY = 'vaaro/counter';
const STORED_VALUE = '{"state":{"count":7},"version":1}';

function createCounterStore(storage) {
  const options = { storage, name: 'counter', version: 1, schema: z.object({ count: z.int() }) };
  return createPersistedStore(options, () => ({ count: 0, isBusy: false }));
}

it('stores only the fields of the schema, with the format version', async () => {
  const storage = createFakeStorage();
  const store = createCounterStore(storage);
  await store.hydrate();
  store.setState({ count: 7, isBusy: true });
  expect(storage.values.get(KEY)).toBe(STORED_VALUE);
});

it('keeps the stored state when the store changes before hydration', async () => {
  const store = createCounterStore(createFakeStorage({ [KEY]: STORED_VALUE }));
  store.setState({ isBusy: true });
  await store.hydrate();
  expect(store.getState().count).toBe(7);
});

it.each(['{"state":', '{"state":{"count":"seven"},"version":1}'])(
  'starts from the initial state when the stored value is %s',
  async (value) => {
    const store = createCounterStore(createFakeStorage({ [KEY]: value }));
    await store.hydrate();
    expect(store.getState().count).toBe(0);
  },
);

it('rejects waitUntilSaved when the write fails', async () => {
  const setItem = () => Promise.reject(new Error('Disk is full'));
  const store = createCounterStore({ ...createFakeStorage(), setItem });
  await store.hydrate();
  store.setState({ count: 1 });
  await expect(store.waitUntilSaved()).rejects.toThrow('Disk is full');
});
