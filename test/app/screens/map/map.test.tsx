import { screen } from '@testing-library/react-native';

import { BackendError } from '@/lib/backend/backendError';
import { getBoundsAround, getBoundsCenter, GUJARAT_BOUNDS } from '@domain/geo/bounds';
import { getDistanceKm } from '@domain/geo/coordinates';
import { MINUTE_MS } from '@domain/time';
import { actAndFlush, pressControl } from '@test/app/support/renderApp';
import { buildStationAt, DRIVER_POSITION } from '@test/builders/nearby';
import { buildEstimate } from '@test/builders/report';
import { offsetNorth } from '@test/builders/station';
import { NOW } from '@test/builders/time';
import { getResponseTimes } from '@test/fakes/fakeBackend';
import { createFakeStorage } from '@test/fakes/fakeStorage';

import {
  advanceTime,
  getMapBounds,
  moveMap,
  PALDI,
  pressMarker,
  renderMap,
  VASNA,
} from './renderMap';

const MEHSANA = buildStationAt('Mehsana', 70);

function expectMapCenter(position) {
  expect(getDistanceKm(getBoundsCenter(getMapBounds()), position)).toBeCloseTo(0);
}

describe('location', () => {
  test('acceptance check 1: a fresh install with location denied shows Gujarat and a banner', async () => {
    await renderMap({ storage: createFakeStorage(), position: null, promptResult: 'denied' });
    await pressControl('Continue');
    await pressControl('I understand');
    await pressControl('Allow location');
    expect(getMapBounds()).toEqual(GUJARAT_BOUNDS);
    expect(screen.getByText(/Location is blocked/)).toBeOnTheScreen();
  });

  test('with location denied, the banner opens the system settings', async () => {
    const { services } = await renderMap({ permission: 'denied' });
    await pressControl('Open settings');
    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('allowing location from the banner centres the map on the driver', async () => {
    await renderMap({ permission: 'undetermined' });
    await pressControl('Allow location');
    expectMapCenter(DRIVER_POSITION);
  });

  test('after location services are turned on, "Try again" centres the map', async () => {
    const { services } = await renderMap({ position: null, permission: 'granted' });
    services.location.position = DRIVER_POSITION;
    await pressControl('Try again');
    expectMapCenter(DRIVER_POSITION);
  });

  test('a later fix does not move a map that the driver has panned', async () => {
    const { services } = await renderMap();
    await moveMap(getBoundsAround(MEHSANA, 3));
    services.location.position = offsetNorth(DRIVER_POSITION, 500);
    await advanceTime(MINUTE_MS);
    expectMapCenter(MEHSANA);
  });

  test('reopening the app in another town moves the map there', async () => {
    const { services } = await renderMap();
    await actAndFlush(() => services.appVisibility.setValue(false));
    services.location.position = MEHSANA;
    await actAndFlush(() => services.appVisibility.setValue(true));
    expectMapCenter(MEHSANA);
  });

  test('the locate button centres the map on a new fix', async () => {
    const { services } = await renderMap();
    services.location.position = MEHSANA;
    await pressControl('Show my location');
    expectMapCenter(MEHSANA);
  });
});

describe('pins', () => {
  test('pressing a pin opens its station', async () => {
    await renderMap();
    await pressMarker('marker-vasna');
    expect(screen.getByText(/Barrage Road/)).toBeOnTheScreen();
  });

  test('a closed-down station has no pin', async () => {
    await renderMap({ stations: [{ ...VASNA, status: 'closed' }, PALDI] });
    expect(screen.getByTestId(/^marker-/)).toHaveProp('testID', 'marker-paldi');
  });

  test('acceptance check 6: a pin whose only report is 70 min old is grey and reads "No recent update"', async () => {
    const { services } = await renderMap();
    await actAndFlush(() => services.network.setValue(false));
    await advanceTime(70 * MINUTE_MS);
    expect(screen.getByTestId('marker-vasna')).toHaveProp('image', 'unknown');
    expect(screen.getByTestId('marker-vasna')).toHaveAccessibleName('Vasna · No recent update');
  });

  test('regression: a no-gas pin and a 45 min pin differ in symbol and label', async () => {
    const estimates = [
      buildEstimate({ stationId: 'vasna', minutes: 45 }),
      buildEstimate({ stationId: 'paldi', minutes: 45, noGasReportedAt: NOW }),
    ];
    await renderMap({ estimates });
    expect(screen.getByLabelText('Vasna · Estimate 45 min')).toHaveProp('image', 'wait-45');
    expect(screen.getByLabelText('Paldi · No gas reported')).toHaveProp('image', 'no-gas');
  });

  test('pressing a cluster zooms in until its stations are pins', async () => {
    await renderMap({ permission: 'denied' });
    await pressMarker(/^marker-cluster/);
    expect(screen.getAllByTestId(/^marker-(vasna|paldi)$/)).toHaveLength(2);
  });

  test.each([VASNA, PALDI])(
    'regression: $name opens although another station shares its coordinates',
    async ({ name, addressText }) => {
      await renderMap({ permission: 'denied', stations: [VASNA, { ...PALDI, lat: VASNA.lat }] });
      await pressMarker(/^marker-cluster/);
      await pressControl(new RegExp(`^${name}`));
      expect(screen.getByText(addressText, { exact: false })).toBeOnTheScreen();
    },
  );

  test('the "Under 10 min" filter leaves only the 5 min pin', async () => {
    await renderMap();
    await pressControl('Under 10 min', 'checkbox');
    expect(screen.getByTestId(/^marker-/)).toHaveProp('image', 'wait-5');
  });

  test('when a filter hides every pin, "Show all" restores them', async () => {
    await renderMap();
    await pressControl('Favourites', 'checkbox');
    await pressControl('Show all');
    expect(screen.getAllByTestId(/^marker-/)).toHaveLength(2);
  });
});

describe('network', () => {
  test('a pan of 2 km sends no request', async () => {
    const { services } = await renderMap();
    services.backend.callFunction.mockClear();
    await moveMap(getBoundsAround(offsetNorth(DRIVER_POSITION, 2000), 3));
    expect(services.backend.callFunction).not.toHaveBeenCalled();
  });

  test('a pan to another town fetches its waits', async () => {
    const { services } = await renderMap({ stations: [VASNA, MEHSANA] });
    services.backend.data.estimates = [buildEstimate({ stationId: 'mehsana', minutes: 20 })];
    await moveMap(getBoundsAround(MEHSANA, 3));
    expect(screen.getByTestId('marker-mehsana')).toHaveProp('image', 'wait-20');
  });

  test('acceptance check 11: airplane mode after a prior load shows cached stations with the offline label', async () => {
    const { services } = await renderMap();
    screen.unmount();
    jest.setSystemTime(NOW + 5 * MINUTE_MS);
    await renderMap({ storage: services.storage, isOnline: false });
    expect(screen.getByTestId('marker-paldi')).toHaveProp('image', 'wait-5');
    expect(screen.getByText('Offline, last updated 09:30')).toBeOnTheScreen();
  });

  test('regression: when the estimates call times out, cached values appear with their age', async () => {
    const { services } = await renderMap();
    services.backend.callables.getWaitEstimates = () =>
      Promise.reject(new BackendError('deadline-exceeded'));
    await advanceTime(4 * MINUTE_MS);
    expect(
      screen.getByRole('button', { name: /^Paldi.*Estimate 5 min · 4 min ago/ }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Offline, last updated 09:30')).toBeOnTheScreen();
  });

  test('a failed first load is replaced by pins when the network returns', async () => {
    const { services } = await renderMap({ isOnline: false });
    expect(screen.getByText('Could not load the pumps')).toBeOnTheScreen();
    await actAndFlush(() => services.network.setValue(true));
    expect(screen.getByTestId('marker-paldi')).toHaveProp('image', 'wait-5');
  });
});

describe('card', () => {
  test('it recommends the further station when that saves time', async () => {
    await renderMap();
    expect(screen.getByText('Fastest fill near you')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Paldi · 3.0 km · 13 min with the drive/ }),
    ).toBeOnTheScreen();
  });

  test('its directions button opens Google Maps for the recommended station', async () => {
    const { services } = await renderMap();
    await pressControl('Directions to this pump');
    expect(services.links.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('destination=23.02698%2C72.5'),
    );
  });

  test('a recommendation from a typical wait is labelled as likely', async () => {
    await renderMap({ estimates: [], typicalMinutes: { paldi: 5 } });
    expect(screen.getByText('Likely the fastest near you')).toBeOnTheScreen();
    expect(screen.getByText('Usually 5 min')).toBeOnTheScreen();
  });

  test('without wait data it shows the nearest pump, its hours and an invitation', async () => {
    await renderMap({ estimates: [] });
    expect(
      screen.getByRole('button', { name: /^Vasna · 1.0 km · Open 24 hours/ }),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Be the first to report/)).toBeOnTheScreen();
  });

  test('after a failed poll it does not claim that nobody has reported', async () => {
    const getWaitEstimates = () => Promise.reject(new BackendError('unavailable'));
    await renderMap({ callables: { getWaitEstimates } });
    expect(screen.getByText('Nearest pump')).toBeOnTheScreen();
    expect(screen.queryByText(/Be the first to report/)).toBeNull();
  });

  test('an empty database invites the driver to add a pump', async () => {
    await renderMap({ stations: [] });
    expect(screen.getByText('No pumps on the map yet')).toBeOnTheScreen();
  });

  test('at a pump, "Still 45 min?" and "Send report" submit the current wait', async () => {
    const submitReport = jest.fn(() => ({ accepted: false, rejectionReason: 'expired' }));
    await renderMap({ position: VASNA, userId: 'driver-1', callables: { submitReport } });
    await pressControl('Still 45 min?');
    await pressControl('Send report');
    expect(submitReport).toHaveBeenCalledWith(
      expect.objectContaining({ stationId: 'vasna', waitMinutes: 45, vehicleCount: 6 }),
    );
  });

  test('after a report at a pump, it stops asking for one', async () => {
    const submitReport = () => ({
      accepted: true,
      estimate: buildEstimate({ stationId: 'vasna', minutes: 45 }),
      ...getResponseTimes(),
    });
    await renderMap({ position: VASNA, userId: 'driver-1', callables: { submitReport } });
    await pressControl('Still 45 min?');
    await pressControl('Send report');
    expect(screen.getByText('You are at this pump')).toBeOnTheScreen();
    expect(screen.queryByText('Still 45 min?')).toBeNull();
  });

  test('at a pump without an estimate, "Report wait" opens the report sheet', async () => {
    await renderMap({ position: VASNA, userId: 'driver-1', estimates: [] });
    await pressControl('Report wait');
    expect(screen.getByText('How long is the wait?')).toBeOnTheScreen();
  });

  test('a guest at a pump reaches the report sheet only after signing in', async () => {
    const exchangeAuthorizationCode = () => ({ customToken: 'driver-1' });
    await renderMap({ position: VASNA, callables: { exchangeAuthorizationCode } });
    await pressControl('Still 45 min?');
    expect(screen.queryByText('How long is the wait?')).toBeNull();
    await pressControl('Continue');
    expect(await screen.findByRole('button', { name: 'Send report' })).toBeOnTheScreen();
  });
});

test.each(['Try again', 'Show my location'])(
  'with location switched off, "%s" shows the system prompt and then finds the driver',
  async (name) => {
    const { location } = (await renderMap({ position: null, permission: 'granted' })).services;
    location.requestPermission.mockImplementation(async () => {
      location.position = DRIVER_POSITION;
      return 'granted';
    });
    await pressControl(name);
    expect(screen.getByText('Fastest fill near you')).toBeOnTheScreen();
  },
);
