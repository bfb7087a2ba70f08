import { startRuntime } from '@test/app/support/startRuntime';
import { buildStation } from '@test/builders/station';
import { createFakeStorage } from '@test/fakes/fakeStorage';

// What release 1.0.0 stores on a phone. Never edit it: add a migration instead.
import storedValues from './storageVersion1.json';

const storedStates = Object.entries(storedValues).flatMap(([key, { state }]) =>
  state ? { storeName: key.replace('vaaro/', ''), state } : [],
);

function startOnStoredValues() {
  const entries = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  const storage = createFakeStorage(Object.fromEntries(entries));
  return startRuntime({ storage, userId: 'driver-1', isOnline: false });
}

it.each(storedStates)('opens version 1 of the $storeName store whole', async (stored) => {
  const { stores } = await startOnStoredValues();
  expect(stores[stored.storeName].getState()).toMatchObject(stored.state);
});

it('opens version 1 of the station cache whole', async () => {
  const { stores } = await startOnStoredValues();
  expect(stores.stations.getState().stations).toEqual([buildStation({ nameGu: 'આશ્રમ રોડ CNG' })]);
});
