import { inMemoryPersistence } from 'firebase/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createFirebaseBackend } from '@/lib/firebase/firebaseBackend';
import { createFirebaseClients } from '@/lib/firebase/firebaseClients';
import {
  connectToEmulators,
  DEV_FIREBASE_OPTIONS,
  signInToEmulator,
} from '@dev/emulators/emulatorClient';
import { getConfiguredPorts } from '@dev/ports';
import { generateStations } from '@dev/sample/generateStations';
import {
  clearEmulators,
  collections,
  firestore,
  insertStation,
  insertUser,
} from '@test/server/support/database';

const clients = createFirebaseClients(DEV_FIREBASE_OPTIONS, inMemoryPersistence);
connectToEmulators(clients, '127.0.0.1', getConfiguredPorts());
const backend = createFirebaseBackend(clients);

const vehicle = { name: 'Rickshaw', capacityKg: 4.5, mileageKmPerKg: 30, reservePct: 10 };

beforeEach(async () => {
  await backend.account.signOut();
  await clearEmulators();
});

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

it('fetches all pages of 900 stations that share one updatedAt', async () => {
  const batch = firestore.batch();
  for (const { id, ...fields } of generateStations(900)) {
    batch.set(collections.stations.doc(id), { ...fields, updatedAt: FieldValue.serverTimestamp() });
  }
  await batch.commit();

  const stations = await backend.fetchStations(0);
  expect(new Set(stations.map(({ id }) => id)).size).toBe(900);
});

it('fetches only the stations updated since the given time', async () => {
  await insertStation({ id: 'earlier' });
  const [earlier] = await backend.fetchStations(0);
  await insertStation({ id: 'later' });
  expect(await backend.fetchStations(earlier.updatedAt + 1)).toMatchObject([{ id: 'later' }]);
});

it('answers a callable request that has an undefined optional field', async () => {
  const response = await backend.callFunction(
    'getWaitEstimates',
    { bounds: undefined },
    { timeoutMs: 60_000 },
  );
  expect(response.serverTime).toEqual(expect.any(Number));
});

it("passes on a callable's error code", async () => {
  const call = backend.callFunction(
    'getStationDetail',
    { stationId: 'unknown' },
    { timeoutMs: 60_000 },
  );
  await expect(call).rejects.toMatchObject({ code: 'not-found' });
});

it('stores one vehicle when the same save is sent twice', async () => {
  const { uid } = await insertUser();
  await signInToEmulator(clients, uid);
  await backend.vehicles.saveDocument(uid, 'vehicle-1', vehicle);
  await backend.vehicles.saveDocument(uid, 'vehicle-1', vehicle);
  expect(await backend.vehicles.listDocuments(uid)).toMatchObject([
    { id: 'vehicle-1', ...vehicle },
  ]);
});

describe.each([
  ['a callable', () => backend.callFunction('getWaitEstimates', {})],
  ['a Firestore query', () => backend.fetchStations(0)],
])('%s', (_name, sendRequest) => {
  it('rejects with "unavailable" without a network', async () => {
    vi.stubGlobal('fetch', () => Promise.reject(new TypeError('Network request failed')));
    await expect(sendRequest()).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('rejects with "deadline-exceeded" after 10 s without a response', async () => {
    vi.stubGlobal('fetch', () => new Promise(() => undefined));
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const error = sendRequest().catch((reason) => reason);
    await vi.advanceTimersByTimeAsync(10_000);
    expect(await error).toMatchObject({ code: 'deadline-exceeded' });
  });
});
