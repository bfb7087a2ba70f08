import { startCarDisplay } from '@/car/startCarDisplay';
import { createRuntime } from '@/store/runtime';
import { MINUTE_MS } from '@domain/time';
import { flushPromises } from '@test/app/support/startRuntime';
import { buildEstimate } from '@test/builders/report';
import { offsetNorth } from '@test/builders/station';
import { buildStationLine, LINE_ORIGIN } from '@test/builders/stationLine';
import { NOW } from '@test/builders/time';
import { createFakeServices } from '@test/fakes/fakeServices';

const DISCLAIMER = 'Queues change. Estimates are not guaranteed.';

const createPendingPromise = () => new Promise(() => undefined);
const getStatusText = (car) => car.list.rows[0].detail;
const getNearestText = (car) => car.list.rows[1].detail;
const getRowTitles = (screen) => screen.rows.map(({ title }) => title);

/** The car starts the app: it connects before hydration, and the phone never shows the UI. */
async function launchFromCar(options = {}) {
  const services = createFakeServices({
    isCarConnected: true,
    isForeground: false,
    position: LINE_ORIGIN,
    stations: buildStationLine(8),
    estimates: [buildEstimate({ stationId: 'pump-1' })],
    ...options,
  });
  const runtime = createRuntime(services);
  startCarDisplay(runtime);
  await flushPromises();
  return { ...services, car: services.carDisplay, stores: runtime.stores };
}

/** Advances the clock and the native timer only: JavaScript's timers stop on a locked iPhone. */
async function advanceMinutes(car, minuteCount = 1) {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    jest.setSystemTime(Date.now() + MINUTE_MS);
    car.timer.onTick();
    await flushPromises();
  }
}

function setConnected(car, isConnected) {
  car.setConnected(isConnected);
  return flushPromises();
}

describe('station list', () => {
  it('shows the five nearest stations with their waits on a car-only first launch', async () => {
    const { car } = await launchFromCar({
      typicalMinutes: { 'pump-1': 40, 'pump-4': 20 },
      estimates: [
        buildEstimate({ stationId: 'pump-1' }),
        buildEstimate({ stationId: 'pump-2', noGasReportedAt: NOW }),
        buildEstimate({ stationId: 'pump-3', minutes: 0, latestPumpStatus: 'closed' }),
      ],
    });
    expect(car.list.rows.map(({ title, detail }) => [title, detail])).toEqual([
      ['Status', DISCLAIMER],
      ['Nearest', 'Estimate 15 min · 1.0 km · Pump 1'],
      ['2nd nearest', 'No gas reported · 2.0 km · Pump 2'],
      ['3rd nearest', 'Estimate 0 min · Reported closed · 3.0 km · Pump 3'],
      ['4th nearest', 'Usually 20 min · 4.0 km · Pump 4'],
      ['5th nearest', 'No recent update · 5.0 km · Pump 5'],
    ]);
  });

  it('says "Closed now" outside the opening hours', async () => {
    const stations = [{ ...buildStationLine(1)[0], hours: '12:00-22:00' }];
    const { car } = await launchFromCar({ stations, estimates: [] });
    expect(getNearestText(car)).toBe('Closed now · 1.0 km · Pump 1');
  });

  it('shows the wait of a nearest station that is 101 km away', async () => {
    const { car } = await launchFromCar({ position: offsetNorth(LINE_ORIGIN, -100_000) });
    await advanceMinutes(car);
    expect(getNearestText(car)).toBe('Estimate 15 min · 101 km · Pump 1');
  });

  it('says that no pumps are listed when there are none', async () => {
    const { car } = await launchFromCar({ stations: [] });
    expect(car.list.rows).toEqual([{ title: 'Status', detail: 'No CNG pumps are listed yet.' }]);
  });

  it.each([
    ['pending', 'Loading pumps…', createPendingPromise],
    ['rejected', 'Could not load the pumps.', () => Promise.reject(new Error('Refused'))],
  ])('with a %s first station download, says "%s"', async (_, expectedText, fetchStations) => {
    const { backend, car } = await launchFromCar({ isCarConnected: false });
    backend.fetchStations.mockImplementation(fetchStations);
    await setConnected(car, true);
    expect(getStatusText(car)).toContain(expectedText);
  });
});

describe('refresh', () => {
  it('shows a new wait after the 60 s timer fires', async () => {
    const { backend, car } = await launchFromCar();
    backend.data.estimates = [buildEstimate({ stationId: 'pump-1', minutes: 60 })];
    await advanceMinutes(car);
    expect(car.timer.intervalMs).toBe(60_000);
    expect(getNearestText(car)).toContain('Estimate 60+ min');
  });

  it('reorders the stations as the car moves', async () => {
    const { car, location } = await launchFromCar();
    location.position = offsetNorth(LINE_ORIGIN, 8500);
    await advanceMinutes(car);
    expect(getNearestText(car)).toBe('No recent update · 500 m · Pump 8');
  });

  it('polls once a minute', async () => {
    const { backend, car } = await launchFromCar();
    backend.callFunction.mockClear();
    await advanceMinutes(car, 3);
    expect(backend.callFunction).toHaveBeenCalledTimes(3);
  });

  it('keeps one list with the same row titles when far away, offline and without location', async () => {
    const { car, location, network } = await launchFromCar();
    const expectedTitles = getRowTitles(car.list);
    const updateRows = jest.spyOn(car.list, 'updateRows');
    location.position = offsetNorth(LINE_ORIGIN, 200_000);
    await advanceMinutes(car);
    network.setValue(false);
    location.position = null;
    await advanceMinutes(car, 3);

    expect(car.showList).toHaveBeenCalledTimes(1);
    expect(updateRows).toHaveBeenCalled();
    for (const [rows] of updateRows.mock.calls)
      expect(getRowTitles({ rows })).toEqual(expectedTitles);
  });
});

describe('network', () => {
  it('shows the cached waits with the offline label on an offline launch', async () => {
    const { storage } = await launchFromCar();
    jest.setSystemTime(NOW + 10 * MINUTE_MS);
    const { car } = await launchFromCar({ storage, isOnline: false });
    expect(getStatusText(car)).toBe('Offline, last updated 09:30');
    expect(getNearestText(car)).toContain('Estimate 15 min');
  });

  it('drops an estimate that turns 60 min old while offline', async () => {
    const { car, network } = await launchFromCar();
    network.setValue(false);
    await advanceMinutes(car, 60);
    expect(getNearestText(car)).toContain('No recent update');
  });

  it('loads the waits as soon as the network returns', async () => {
    const { storage } = await launchFromCar({ estimates: [] });
    const { car, network } = await launchFromCar({ storage, isOnline: false });
    network.setValue(true);
    await flushPromises();
    expect(getNearestText(car)).toContain('Estimate 15 min');
  });

  it('shows the offline label while polls hang, and recovers on the next one that answers', async () => {
    const { backend, car } = await launchFromCar();
    const { getWaitEstimates } = backend.callables;
    backend.callables.getWaitEstimates = createPendingPromise;
    await advanceMinutes(car, 2);
    expect(getStatusText(car)).toBe('Offline, last updated 09:30');

    backend.callables.getWaitEstimates = getWaitEstimates;
    await advanceMinutes(car);
    expect(getStatusText(car)).toBe(DISCLAIMER);
  });
});

describe('location', () => {
  it('without permission, says what to do when parked and shows no prompt', async () => {
    const { car, location } = await launchFromCar({ permission: 'undetermined' });
    expect(getStatusText(car)).toBe('When parked, open Vaaro on your phone and allow location.');
    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  it('lists the stations on the refresh after the permission is granted', async () => {
    const { car, location } = await launchFromCar({ permission: 'denied' });
    location.permission = 'granted';
    await advanceMinutes(car);
    expect(getNearestText(car)).toContain('Estimate 15 min');
  });

  it('says that there is no location when location services are off', async () => {
    const { car } = await launchFromCar({ position: null, permission: 'granted' });
    expect(getStatusText(car)).toContain('Cannot find your location.');
  });

  it('stops saying "Finding your location" after a first fix has hung for a minute', async () => {
    const { car, location } = await launchFromCar({ isCarConnected: false });
    location.getCurrentFix.mockImplementation(createPendingPromise);
    await setConnected(car, true);
    expect(getStatusText(car)).toBe('Finding your location…');
    await advanceMinutes(car);
    expect(getStatusText(car)).toContain('Cannot find your location.');
  });

  it('lists the stations from the last known fix while a new fix is pending', async () => {
    const { car, location } = await launchFromCar({ isCarConnected: false });
    location.getLastKnownFix.mockResolvedValue(LINE_ORIGIN);
    location.getCurrentFix.mockImplementation(createPendingPromise);
    await setConnected(car, true);
    expect(getNearestText(car)).toContain('Pump 1');
  });

  it('takes a new fix after one has hung', async () => {
    const { car, location } = await launchFromCar();
    location.getCurrentFix.mockImplementationOnce(createPendingPromise);
    location.position = offsetNorth(LINE_ORIGIN, 8000);
    await advanceMinutes(car, 2);
    expect(getNearestText(car)).toContain('Pump 8');
  });

  it.each([
    [1, 'Estimate 15 min · 1.0 km · Pump 1'],
    [2, 'Waiting for your location'],
  ])('after %i failed fixes, the first row reads "%s"', async (failureCount, expectedText) => {
    const { car, location } = await launchFromCar();
    location.position = null;
    await advanceMinutes(car, failureCount);
    expect(getNearestText(car)).toBe(expectedText);
  });
});

describe('station view', () => {
  async function openNearestStation() {
    const app = await launchFromCar();
    app.car.list.onSelectStation(app.car.list.rows[1].stationId);
    return app;
  }

  it('shows the wait, distance, hours and disclaimer', async () => {
    const { car } = await openNearestStation();
    expect(car.station).toMatchObject({
      title: 'Pump 1',
      directionsLabel: 'Directions',
      rows: [
        { title: 'Wait', detail: 'Estimate 15 min · 6 vehicles · just now' },
        { title: 'Distance', detail: '1.0 km · Ashram Road, Ahmedabad' },
        { title: 'Opening hours', detail: 'Open 24 hours' },
        { title: 'Status', detail: DISCLAIMER },
      ],
    });
  });

  it('refreshes with the list', async () => {
    const { car } = await openNearestStation();
    await advanceMinutes(car, 2);
    expect(car.station.rows[0].detail).toContain('2 min ago');
  });

  it('navigates to the opened station after it has left the list', async () => {
    const { car, location } = await openNearestStation();
    location.position = offsetNorth(LINE_ORIGIN, 8000);
    await advanceMinutes(car);
    car.station.onDirections();
    expect(car.startNavigation).toHaveBeenCalledWith(expect.objectContaining({ id: 'pump-1' }));
  });

  it('says so when no navigation app opens', async () => {
    const { car } = await openNearestStation();
    car.startNavigation.mockRejectedValue(new Error('No navigation app'));
    car.station.onDirections();
    await flushPromises();
    expect(car.station.rows.at(-1).detail).toBe('Could not open a maps app. Try again.');
  });

  it('opens once after a double tap', async () => {
    const { car } = await openNearestStation();
    car.list.onSelectStation('pump-1');
    expect(car.pushStation).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['going back', (car) => car.list.onAppear()],
    ['a screen that failed to open', (car) => car.station.onError()],
  ])('opens another station after %s', async (_, closeStation) => {
    const { car } = await openNearestStation();
    closeStation(car);
    car.list.onSelectStation('pump-2');
    expect(car.station.title).toBe('Pump 2');
  });
});

describe('connection', () => {
  it('takes no fix and shows nothing without a car', async () => {
    const { car, location, stores } = await launchFromCar({ isCarConnected: false });
    stores.settings.getState().setLanguage('hi');
    expect(car.showList).not.toHaveBeenCalled();
    expect(location.getCurrentFix).not.toHaveBeenCalled();
  });

  it('stops the timer and the updates on disconnect', async () => {
    const { car, network } = await launchFromCar();
    const { list } = car;
    await setConnected(car, false);
    network.setValue(false);
    expect(car.timer).toBeNull();
    expect(getStatusText({ list })).toBe(DISCLAIMER);
  });

  it('builds working screens again after a disconnect in the station view', async () => {
    const { car } = await launchFromCar();
    car.list.onSelectStation('pump-1');
    await setConnected(car, false);
    await setConnected(car, true);
    await advanceMinutes(car);
    car.list.onSelectStation('pump-2');
    expect(car.station.title).toBe('Pump 2');
  });
});

describe('language', () => {
  it('shows one list, in the stored language, on a car-only launch', async () => {
    const { car } = await launchFromCar({ language: 'gu' });
    expect(car.showList).toHaveBeenCalledTimes(1);
    expect(car.list.rows[1]).toMatchObject({
      title: 'સૌથી નજીક',
      detail: expect.stringMatching(/15 .*પંપ 1$/),
    });
  });

  it('replaces the list when the language changes', async () => {
    const { car, stores } = await launchFromCar();
    stores.settings.getState().setLanguage('hi');
    await flushPromises();
    expect(car.list.title).toBe('आपके पास CNG');
    expect(getNearestText(car)).toContain('पंप 1');
  });
});
