import { refreshWaits } from '@/store/coreStores';
import { getBoundsAround } from '@domain/geo/bounds';
import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { startRuntime } from '@test/app/support/startRuntime';
import { buildEstimate } from '@test/builders/report';
import { buildStation } from '@test/builders/station';
import { NOW } from '@test/builders/time';

const station = buildStation();
const bounds = getBoundsAround(station, 5);

async function startAfterPoll(options = {}) {
  const runtime = await startRuntime({ estimates: [buildEstimate()], ...options });
  await refreshWaits(runtime.stores, bounds);
  return runtime;
}

function getEstimate(stores) {
  return stores.estimates.getState().estimatesByStationId[station.id];
}

it('removes an estimate that a poll of its area omits', async () => {
  const { stores, services } = await startAfterPoll();
  services.backend.data.estimates = [];
  await refreshWaits(stores, bounds);
  expect(getEstimate(stores)).toBeUndefined();
});

it('keeps an estimate outside the polled area', async () => {
  const { stores } = await startAfterPoll();
  await refreshWaits(stores, getBoundsAround({ lat: 21.17, lng: 72.83 }, 5));
  expect(getEstimate(stores).minutes).toBe(15);
});

it('keeps the object of an unchanged estimate across polls', async () => {
  const { stores } = await startAfterPoll();
  const estimate = getEstimate(stores);
  await refreshWaits(stores, bounds);
  expect(getEstimate(stores)).toBe(estimate);
});

it.each([
  ['changes', [buildEstimate({ minutes: 5 })]],
  ['omits', []],
])('ignores a poll with an older readAt that %s a newer estimate', async (_verb, estimates) => {
  const { stores, services } = await startAfterPoll();
  const olderResponse = { serverTime: NOW, readAt: NOW - 8000, estimates };
  services.backend.callables.getWaitEstimates = () => olderResponse;
  await refreshWaits(stores, bounds);
  expect(getEstimate(stores).minutes).toBe(15);
});

it('keeps the estimates and their update time when a poll fails', async () => {
  const { stores, services } = await startAfterPoll();
  services.network.setValue(false);
  jest.advanceTimersByTime(MINUTE_MS);
  await refreshWaits(stores, bounds);
  expect(stores.estimates.getState()).toMatchObject({
    estimatesByStationId: { [station.id]: { minutes: 15 } },
    updatedAt: NOW,
    hasPollFailed: true,
  });
});

it('marks an estimate stale 30 minutes after its report, without a poll', async () => {
  const { stores } = await startAfterPoll();
  jest.advanceTimersByTime(30 * MINUTE_MS);
  expect(getEstimate(stores).freshness).toBe('stale');
});

it('drops a cached estimate that expired while the app was closed', async () => {
  const { services } = await startAfterPoll();
  jest.setSystemTime(NOW + HOUR_MS);
  const { stores } = await startRuntime({ storage: services.storage, isOnline: false });
  expect(getEstimate(stores)).toBeUndefined();
});

it('keeps the no-gas state after its reports expire', async () => {
  const { stores } = await startAfterPoll({ estimates: [buildEstimate({ noGasReportedAt: NOW })] });
  jest.advanceTimersByTime(2 * HOUR_MS);
  expect(getEstimate(stores)).toMatchObject({ minutes: null, noGasReportedAt: NOW });
});

it('keeps a new estimate fresh on a phone whose clock is 3 hours ahead', async () => {
  const serverTime = NOW - 3 * HOUR_MS;
  const estimates = [buildEstimate({ latestAt: serverTime })];
  const getWaitEstimates = () => ({ serverTime, readAt: serverTime, estimates });
  const { stores } = await startAfterPoll({ callables: { getWaitEstimates } });
  jest.advanceTimersByTime(MINUTE_MS);
  expect(getEstimate(stores).freshness).toBe('fresh');
});

it('marks an estimate stale when its response is delivered after a 40 min suspension', async () => {
  function getWaitEstimates() {
    jest.setSystemTime(NOW + 40 * MINUTE_MS);
    return { serverTime: NOW, readAt: NOW, estimates: [buildEstimate()] };
  }
  const { stores, services } = await startRuntime();
  services.backend.callables.getWaitEstimates = getWaitEstimates;
  await refreshWaits(stores, bounds);
  expect(getEstimate(stores).freshness).toBe('stale');
});

it('requests typical waits once within their hour', async () => {
  const { stores, services } = await startAfterPoll();
  await refreshWaits(stores, bounds);
  const callableNames = services.backend.callFunction.mock.calls.map(([name]) => name);
  expect(callableNames.filter((name) => name === 'getTypicalWaits')).toHaveLength(1);
});

it('drops typical waits when their hour ends', async () => {
  const { stores } = await startAfterPoll({ typicalMinutes: { [station.id]: 20 } });
  jest.advanceTimersByTime(HOUR_MS);
  expect(stores.typicalWaits.getState().minutesByStationId).toEqual({});
});
