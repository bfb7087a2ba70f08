import fc from 'fast-check';

import { submitReport } from '@/store/report/submitReport';
import { SECOND_MS } from '@domain/time';
import { flushPromises, startRuntime } from '@test/app/support/startRuntime';
import { buildStation } from '@test/builders/station';
import { NOW } from '@test/builders/time';
import { createFakeReportServer } from '@test/fakes/fakeReportServer';
import { createFakeStorage } from '@test/fakes/fakeStorage';

const STATIONS = ['first', 'second', 'third'].map((id) => buildStation({ id }));
const FAULTS = ['lost_response', 'deadline-exceeded', 'unauthenticated'];

const createEvent = (name, value = fc.constant(null)) => fc.tuple(fc.constant(name), value);

const eventSequences = fc.array(
  fc.oneof(
    { weight: 2, arbitrary: createEvent('submitReport', fc.constantFrom(...STATIONS)) },
    createEvent('setOnline', fc.boolean()),
    createEvent('setForeground', fc.boolean()),
    createEvent('injectFault', fc.constantFrom(...FAULTS)),
    createEvent('advanceSeconds', fc.constantFrom(1, 20, 400)),
    createEvent('restartApp'),
    createEvent('killDuringRequest', fc.constantFrom(...STATIONS)),
  ),
  { minLength: 4, maxLength: 14 },
);

/** One phone and one server. Reports are numbered in `vehicleCount`, in order of submission. */
async function startSimulation() {
  const server = createFakeReportServer({ stations: STATIONS });
  let app;
  let submissionCount = 0;

  const actions = {
    submitReport(station) {
      void submitReport(app.stores, station, { waitMinutes: 5, vehicleCount: submissionCount++ });
    },
    setOnline: (isOnline) => app.services.network.setValue(isOnline),
    setForeground: (isForeground) => app.services.appVisibility.setValue(isForeground),
    injectFault: (fault) => server.faults.push(fault),
    advanceSeconds: (seconds) => jest.advanceTimersByTime(seconds * SECOND_MS),
    /** Only a copy of the storage passes to the new process. */
    async restartApp() {
      const now = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(now);
      app = await startRuntime({
        userId: 'driver-1',
        position: STATIONS[0],
        callables: server.callables,
        isOnline: app?.services.network.getValue(),
        storage: createFakeStorage(Object.fromEntries(app?.services.storage.values ?? [])),
      });
    },
    async killDuringRequest(station) {
      app.services.backend.callables.submitReport = (request) => {
        server.callables.submitReport(request);
        return new Promise(() => undefined);
      };
      actions.submitReport(station);
      await flushPromises();
      await actions.restartApp();
    },
  };

  async function finishSimulation() {
    server.faults.length = 0;
    actions.setOnline(true);
    actions.setForeground(true);
    actions.advanceSeconds(20);
    await flushPromises();
    return { submissionCount, server, queue: app.stores.reportQueue.getState() };
  }

  jest.setSystemTime(NOW);
  await actions.restartApp();
  return { actions, finishSimulation };
}

it('stores every report once or tells the driver why not, in 1,000 random sequences', async () => {
  const observedOutcomes = new Set();

  const property = fc.asyncProperty(eventSequences, async (events) => {
    const { actions, finishSimulation } = await startSimulation();
    for (const [name, value] of events) {
      await actions[name](value);
      await flushPromises();
    }
    const { submissionCount, server, queue } = await finishSimulation();

    const sentIds = queue.results.filter(({ failure }) => !failure).map(({ reportId }) => reportId);
    const storedNumbers = server.reports.map(({ vehicleCount }) => vehicleCount);
    expect(queue.reports).toEqual([]);
    expect(queue.results).toHaveLength(submissionCount);
    expect(server.reports.map(({ id }) => id)).toEqual(sentIds);
    expect(storedNumbers).toEqual([...new Set(storedNumbers)].sort((a, b) => a - b));
    queue.results.forEach(({ failure }) => observedOutcomes.add(failure?.reason ?? 'sent'));
  });

  await fc.assert(property, { numRuns: 1000, seed: 5 });
  expect(observedOutcomes).toEqual(new Set(['sent', 'expired', 'station_rate_limited']));
});
