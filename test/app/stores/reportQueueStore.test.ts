import { submitReport } from '@/store/report/submitReport';
import { createRuntime } from '@/store/runtime';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { flushPromises, startRuntime } from '@test/app/support/startRuntime';
import { buildStation } from '@test/builders/station';
import { NOW } from '@test/builders/time';
import { createFakeReportServer } from '@test/fakes/fakeReportServer';
import { createFakeServices } from '@test/fakes/fakeServices';

const STATIONS = [buildStation({ id: 'first' }), buildStation({ id: 'second' })];

let server;
beforeEach(() => {
  server = createFakeReportServer({ stations: STATIONS });
});

function startApp(options) {
  const { callables } = server;
  return startRuntime({ userId: 'driver-1', position: STATIONS[0], callables, ...options });
}

function restartApp({ services }, options) {
  jest.clearAllTimers();
  return startApp({ storage: services.storage, ...options });
}

function submitWait({ stores }, station = STATIONS[0]) {
  return submitReport(stores, station, { waitMinutes: 15, vehicleCount: 6 });
}

async function startWithQueuedReport() {
  const app = await startApp({ isOnline: false });
  await submitWait(app);
  return app;
}

function reconnectApp({ services }) {
  services.network.setValue(true);
  return flushPromises();
}

const getQueue = ({ stores }) => stores.reportQueue.getState();

describe('sending', () => {
  it('writes a report to storage before it sends it', async () => {
    const app = await startApp();
    let finishWrite;
    const write = new Promise((resolve) => (finishWrite = resolve));
    app.services.storage.setItem = () => write;
    void submitWait(app);
    await flushPromises();
    expect(server.reports).toHaveLength(0);

    finishWrite();
    await flushPromises();
    expect(server.reports).toHaveLength(1);
  });

  it('returns storage_failed and queues nothing when the write fails', async () => {
    const app = await startApp();
    app.services.storage.setItem = () => Promise.reject(new Error('database or disk is full'));
    expect(await submitWait(app)).toMatchObject({ failure: { reason: 'storage_failed' } });
    expect(getQueue(app).reports).toEqual([]);
  });

  it('stores the estimate of an acceptance', async () => {
    const app = await startApp();
    await submitWait(app);
    expect(app.stores.estimates.getState().estimatesByStationId.first.minutes).toBe(15);
  });

  it('sends offline reports oldest first on reconnect', async () => {
    const app = await startWithQueuedReport();
    await submitWait(app, STATIONS[1]);
    await reconnectApp(app);
    expect(server.reports.map(({ stationId }) => stationId)).toEqual(['first', 'second']);
  });

  it('sends on return to the foreground', async () => {
    const app = await startApp({ isForeground: false });
    server.faults.push('unavailable');
    await submitWait(app);
    app.services.appVisibility.setValue(true);
    await flushPromises();
    expect(server.reports).toHaveLength(1);
  });

  it('makes one request when two triggers coincide', async () => {
    const app = await startWithQueuedReport();
    app.services.appVisibility.setValue(false);
    app.services.appVisibility.setValue(true);
    await reconnectApp(app);
    expect(server.callables.submitReport).toHaveBeenCalledTimes(1);
  });

  it.each(['deadline-exceeded', 'unavailable', 'unauthenticated', 'resource-exhausted'])(
    'retries 15 s after the error %s',
    async (code) => {
      const app = await startApp();
      server.faults.push(code);
      expect(await submitWait(app)).toBeNull();

      await jest.advanceTimersByTimeAsync(15 * SECOND_MS);
      expect(getQueue(app)).toMatchObject({ reports: [], results: [{ failure: null }] });
    },
  );

  it.each(['invalid-argument', 'not-found', 'permission-denied'])(
    'settles a report as refused after the error %s and sends the next',
    async (code) => {
      const app = await startWithQueuedReport();
      await submitWait(app, STATIONS[1]);
      server.faults.push(code);
      await reconnectApp(app);
      expect(getQueue(app).results.map(({ failure }) => failure)).toEqual([
        { reason: 'refused' },
        null,
      ]);
    },
  );

  it('reads an unknown rejection reason as refused', async () => {
    server.callables.submitReport.mockReturnValue({ accepted: false, rejectionReason: 'new_rule' });
    expect(await submitWait(await startApp())).toMatchObject({ failure: { reason: 'refused' } });
  });
});

describe('ageMs', () => {
  it('is the time from capture to send, across a restart', async () => {
    const app = await startWithQueuedReport();
    jest.setSystemTime(NOW + 4 * MINUTE_MS);
    await startApp({ storage: app.services.storage });
    expect(server.reports).toMatchObject([{ ageMs: 4 * MINUTE_MS }]);
  });

  it('lets the server expire a report that is 11 min old', async () => {
    const app = await startWithQueuedReport();
    jest.setSystemTime(NOW + 11 * MINUTE_MS);
    await reconnectApp(app);
    expect(getQueue(app).results).toMatchObject([{ failure: { reason: 'expired' } }]);
  });

  it('settles an 11 min old report as sent when an earlier attempt arrived', async () => {
    const app = await startApp();
    server.faults.push('lost_response');
    await submitWait(app);
    jest.setSystemTime(NOW + 11 * MINUTE_MS);
    await getQueue(app).sendQueuedReports();
    expect(getQueue(app).results).toMatchObject([{ failure: null }]);
  });

  it('is over the limit after the clock moved backwards', async () => {
    const app = await startWithQueuedReport();
    jest.setSystemTime(NOW - MINUTE_MS);
    await reconnectApp(app);
    expect(getQueue(app).results).toMatchObject([{ failure: { reason: 'expired' } }]);
  });
});

describe('accounts', () => {
  it.each([null, 'driver-2'])('does not send a report while the user is %s', async (userId) => {
    const app = await startWithQueuedReport();
    app.services.backend.userId.setValue(userId);
    await reconnectApp(app);
    expect(server.callables.submitReport).not.toHaveBeenCalled();
  });

  it('sends nothing on the stored session alone, before Auth has loaded', async () => {
    const { storage } = (await startWithQueuedReport()).services;
    const services = createFakeServices({ storage, callables: server.callables });
    services.backend.account.subscribeToUserId = () => undefined;
    await createRuntime(services).ready;
    await flushPromises();
    expect(server.callables.submitReport).not.toHaveBeenCalled();
  });

  it("sends a second driver's report past the first driver's", async () => {
    const app = await restartApp(await startWithQueuedReport(), { userId: 'driver-2' });
    await submitWait(app, STATIONS[1]);
    expect(server.reports).toMatchObject([{ stationId: 'second' }]);
  });

  it('sends a report when its author signs in again', async () => {
    const app = await restartApp(await startWithQueuedReport(), { userId: null });
    app.services.backend.userId.setValue('driver-1');
    await flushPromises();
    expect(server.reports).toHaveLength(1);
  });

  it("erases a deleted account's reports and results from storage", async () => {
    const app = await startApp();
    await submitWait(app);
    app.services.network.setValue(false);
    await submitWait(app, STATIONS[1]);
    app.stores.session.setState({ deletedUserId: 'driver-1' });
    const { state } = JSON.parse(await app.services.storage.getItem('vaaro/reportQueue'));
    expect(state).toEqual({ reports: [], results: [] });
  });

  it("keeps a driver's report when another account is deleted", async () => {
    const app = await startWithQueuedReport();
    app.stores.session.setState({ deletedUserId: 'driver-2' });
    expect(getQueue(app).reports).toHaveLength(1);
  });
});
