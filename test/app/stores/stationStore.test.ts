import { BackendError } from '@/lib/backend/backendError';
import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { flushPromises, startRuntime } from '@test/app/support/startRuntime';
import { buildStation } from '@test/builders/station';
import { NOW } from '@test/builders/time';

const station = buildStation();

async function getStorageAfterSync() {
  return (await startRuntime({ stations: [station] })).services.storage;
}

it('serves the cached stations after an offline restart', async () => {
  const { stores } = await startRuntime({ storage: await getStorageAfterSync(), isOnline: false });
  expect(stores.stations.getState()).toMatchObject({ stations: [station], syncStatus: 'failed' });
});

it('requests changes since a minute before the server time of the previous sync', async () => {
  const serverTime = NOW - 3 * HOUR_MS;
  const getWaitEstimates = () => ({ serverTime, readAt: serverTime, estimates: [] });
  const { storage } = (await startRuntime({ callables: { getWaitEstimates } })).services;

  const { services } = await startRuntime({ storage });
  expect(services.backend.fetchStations).toHaveBeenCalledWith(serverTime - MINUTE_MS);
});

it('merges a changed station into the cached ones', async () => {
  const other = buildStation({ id: 'other' });
  const { stores, services } = await startRuntime({ stations: [station, other] });
  const closedStation = { ...station, status: 'closed' };
  services.backend.data.stations = [closedStation];

  await stores.stations.getState().syncStations();
  expect(stores.stations.getState().stations).toEqual([closedStation, other]);
});

it('shows fetched stations when the functions are unreachable', async () => {
  const getWaitEstimates = () => Promise.reject(new BackendError('deadline-exceeded'));
  const { stores } = await startRuntime({ stations: [station], callables: { getWaitEstimates } });
  expect(stores.stations.getState()).toMatchObject({ stations: [station], syncStatus: 'ready' });
});

it.each([
  ['truncated JSON', '[["ashram-road"'],
  ['a row of the wrong shape', '[[1,2]]'],
  ['too few rows', '[]'],
])('fetches every station again when a chunk holds %s', async (_description, chunk) => {
  const storage = await getStorageAfterSync();
  storage.values.set('vaaro/stations/0', chunk);

  const { services } = await startRuntime({ storage });
  expect(services.backend.fetchStations).toHaveBeenCalledWith(0);
});

it('syncs when the network returns after a failed sync', async () => {
  const { stores, services } = await startRuntime({ stations: [station], isOnline: false });
  services.network.setValue(true);
  await flushPromises();
  expect(stores.stations.getState().stations).toEqual([station]);
});

it.each([
  [14, 1],
  [15, 2],
])('on a foreground after %d minutes has made %d requests', async (minutes, requestCount) => {
  const { services } = await startRuntime();
  services.appVisibility.setValue(false);
  jest.advanceTimersByTime(minutes * MINUTE_MS);
  services.appVisibility.setValue(true);
  expect(services.backend.fetchStations).toHaveBeenCalledTimes(requestCount);
});
