import { fireEvent, screen } from '@testing-library/react-native';

import { BackendError } from '@/lib/backend/backendError';
import { MAX_SAVED_TRIP_COUNT } from '@domain/trips/savedTrip';
import { actAndFlush, pressControl } from '@test/app/support/renderApp';
import { buildEstimate } from '@test/builders/report';
import {
  buildInfeasiblePlan,
  buildPlan,
  buildRouteStation,
  buildSavedTrip,
  buildStop,
  buildTruncatedPlan,
  formatRoutePoint,
  getRoutePoint,
  SURAT,
  TRUNCATED_STOP_KMS,
} from '@test/builders/trip';

import { getLatestPlanRequest, getOpenedParameters, renderPlan, slideFill } from './tripApp';

const renderStop = (overrides) =>
  renderPlan({ plan: buildPlan({ stops: [buildStop(80, overrides)] }) });
const queryButton = (name) => screen.queryByRole('button', { name });

describe('stops', () => {
  it('numbers the stops on the map', async () => {
    await renderPlan();
    expect(screen.getByTestId('marker-km-250').props.image).toBe('stop-2');
  });

  it('shows the live wait of a stop', async () => {
    await renderPlan({ estimates: [buildEstimate({ stationId: 'km-250', minutes: 8 })] });
    expect(await screen.findByLabelText('Estimate 8 min')).toBeOnTheScreen();
  });

  it('shows a typical wait in words and never on the live tile', async () => {
    await renderStop({ expectedWaitSource: 'typical', expectedWaitMinutes: 20 });
    expect(screen.getByText('Usually 20 min when you arrive')).toBeOnTheScreen();
    expect(screen.getByLabelText('No recent update')).toBeOnTheScreen();
  });

  it.each([
    ['At 80 km · arrive with 18%', { arrivalFillPct: 18 }],
    ['2.5 km off the route', { distanceFromRouteKm: 2.5 }],
    ['Backup: Pump 60, at 60 km', { backup: { stationId: 'km-60', kmFromStart: 60 } }],
    ['No backup pump in reach', { backup: null }],
    ['Reported closed or out of gas', { warnings: ['reported_unavailable'] }],
    ['No gas reported earlier', { warnings: ['earlier_no_gas'] }],
    ['Low pressure: you may get less gas', { warnings: ['low_pressure'] }],
    ['Closed when you arrive', { warnings: ['closed_on_arrival'] }],
    ['Not verified', { warnings: ['unverified'] }],
  ])('shows "%s" for a stop with %j', async (expectedText, overrides) => {
    await renderStop(overrides);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names above the list only the stops where filling may fail', async () => {
    const stops = [
      buildStop(60, { warnings: ['closed_on_arrival'] }),
      buildStop(80, { warnings: ['low_pressure', 'unverified'] }),
      buildStop(250, { warnings: ['reported_unavailable'] }),
    ];
    await renderPlan({ plan: buildPlan({ stops }) });
    expect(screen.getByText('Stops 1, 3 may be closed or out of gas.')).toBeOnTheScreen();
  });

  it('opens station detail from a stop’s row', async () => {
    await renderPlan();
    await pressControl(/^Pump 80/);
    expect(queryButton('Report wait')).toBeOnTheScreen();
  });

  it('opens station detail from a stop’s marker', async () => {
    await renderPlan();
    fireEvent.press(screen.getByTestId('marker-km-80'));
    await actAndFlush();
    expect(queryButton('Report wait')).toBeOnTheScreen();
  });

  it('opens directions to one stop from the phone’s location', async () => {
    const { services } = await renderPlan();
    await pressControl('Directions to Pump 250');
    expect(getOpenedParameters(services)).toEqual({
      api: '1',
      destination: formatRoutePoint(250),
      travelmode: 'driving',
    });
  });

  it('disables the hand-off until an unsynced stop has loaded', async () => {
    const { services } = await renderPlan({ stations: [buildRouteStation(80)] });
    expect(queryButton('Open in Google Maps')).toBeDisabled();

    services.backend.data.stations = [buildRouteStation(250)];
    await pressControl('Try again');
    expect(queryButton('Open in Google Maps')).toBeEnabled();
  });
});

describe('outcomes', () => {
  it('regression: a 200 km gap with 180 km usable reads "20 km short"', async () => {
    await renderPlan({ plan: buildInfeasiblePlan() });
    expect(screen.getAllByText('20 km short')).not.toHaveLength(0);
    expect(screen.getByText('No pump in reach from km 80 to km 280')).toBeOnTheScreen();
  });

  it('draws the gap over the route', async () => {
    await renderPlan({ plan: buildInfeasiblePlan() });
    expect(screen.getByTestId('map').props.lines.map(({ kind }) => kind)).toEqual(['route', 'gap']);
  });

  it.each(['Open in Google Maps', 'Share'])(
    'offers no "%s" for an infeasible plan',
    async (name) => {
      await renderPlan({ plan: buildInfeasiblePlan() });
      expect(queryButton(name)).toBeNull();
    },
  );

  it('opens the trip form with the endpoints of an infeasible plan', async () => {
    await renderPlan({ plan: buildInfeasiblePlan() });
    await pressControl('Change trip');
    expect(queryButton('From: Surat')).toBeOnTheScreen();
    expect(queryButton('To: Dwarka')).toBeOnTheScreen();
  });

  it('sends a driver at the reserve to the nearest pump', async () => {
    const plan = buildInfeasiblePlan({
      stops: [],
      gap: { fromKm: 0, toKm: 2, shortfallKm: 2 },
      nearestToOrigin: { stationId: 'km-2', distanceKm: 2.6 },
    });
    const { services } = await renderPlan({ plan, input: { startFillPct: 10 } });
    expect(screen.getByText(/down to the reserve/)).toBeOnTheScreen();

    await pressControl('Go to nearest pump');
    expect(getOpenedParameters(services).destination).toBe(formatRoutePoint(2));
  });

  it('warns that a truncated plan ends at stop 8, and navigates there', async () => {
    const stations = TRUNCATED_STOP_KMS.map((kmFromStart) => buildRouteStation(kmFromStart));
    const { services } = await renderPlan({ plan: buildTruncatedPlan(), stations });
    expect(screen.getByText(/needs more than 8 stops/)).toBeOnTheScreen();

    await pressControl('Open in Google Maps');
    expect(getOpenedParameters(services).destination).toBe(formatRoutePoint(320));
  });

  it('tells the driver and Google Maps that the route avoids motorways', async () => {
    const { services } = await renderPlan({ plan: buildPlan({ avoidsMotorways: true }) });
    expect(screen.getByText(/avoids the expressway/)).toBeOnTheScreen();

    await pressControl('Open in Google Maps');
    expect(getOpenedParameters(services).avoid).toBe('highways');
  });

  it('says when no stop is needed', async () => {
    await renderPlan({ plan: buildPlan({ stops: [] }) });
    expect(screen.getByText(/No stop needed/)).toBeOnTheScreen();
  });

  it('warns of arriving with too little gas for the nearest pump', async () => {
    const arrival = { fillPct: 11, nearestStation: null, canReachNearestStation: false };
    await renderPlan({ plan: buildPlan({ arrival }) });
    expect(screen.getByText(/too little gas to reach the nearest pump/)).toBeOnTheScreen();
  });
});

describe('requests', () => {
  const renderFailure = (code) =>
    renderPlan({
      callables: {
        planTrip: jest.fn(() => buildPlan()).mockRejectedValueOnce(new BackendError(code)),
      },
    });

  it('shows a skeleton while the plan loads', async () => {
    await renderPlan({ callables: { planTrip: () => new Promise(() => undefined) } });
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it.each([
    ['unavailable', 'Planning needs the internet'],
    ['deadline-exceeded', 'The network is too slow. Try again.'],
    ['out-of-range', 'Outside the area we cover'],
  ])('explains the error %s as "%s"', async (code, expectedText) => {
    await renderFailure(code);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('plans again when a timeout is retried', async () => {
    await renderFailure('deadline-exceeded');
    await pressControl('Try again');
    expect(screen.getByText('Pump 80')).toBeOnTheScreen();
  });

  it('does not plan again on return from another app', async () => {
    const { services } = await renderPlan();
    await actAndFlush(() => services.appVisibility.setValue(false));
    await actAndFlush(() => services.appVisibility.setValue(true));
    expect(services.backend.callables.planTrip).toHaveBeenCalledTimes(1);
  });

  it('states the minutes that Least time saves', async () => {
    await renderPlan({ plan: buildPlan({ leastTimeSavingMinutes: 22 }) });
    expect(screen.getByText('Least time saves about 22 min')).toBeOnTheScreen();
  });

  it('requests least_time when Least time is selected', async () => {
    const { services } = await renderPlan();
    await pressControl('Least time', 'radio');
    expect(getLatestPlanRequest(services).strategy).toBe('least_time');
  });

  it('keeps the first plan when the other strategy fails offline', async () => {
    const { services } = await renderPlan();
    await actAndFlush(() => services.network.setValue(false));
    await pressControl('Least time', 'radio');
    await pressControl('Fewest stops', 'radio');
    expect(screen.getByText('Pump 80')).toBeOnTheScreen();
  });

  it('replans from the phone’s location with the fill that the driver sets', async () => {
    const { services } = await renderPlan({ position: getRoutePoint(120) });
    await pressControl('Replan from here');
    await slideFill(80);
    await pressControl('Plan stops');
    await actAndFlush();
    expect(getLatestPlanRequest(services)).toMatchObject({
      origin: getRoutePoint(120),
      destination: getRoutePoint(400),
      startFillPct: 80,
    });
  });

  it('says that replanning from here needs the location', async () => {
    await renderPlan({ permission: 'denied', promptResult: 'denied' });
    await pressControl('Replan from here');
    await pressControl('Plan stops');
    expect(screen.getByText(/Turn location on/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('stores the plan for the signed-in driver', async () => {
    const { services } = await renderPlan();
    await pressControl('Save');
    expect([...services.backend.trips.documents.values()]).toEqual([
      { ...buildSavedTrip(), userId: 'driver-1' },
    ]);
    expect(queryButton('Saved')).toBeDisabled();
  });

  it('saves a guest’s plan after sign-in without planning again', async () => {
    const vehicleChoice = { kind: 'preset', presetId: 'ertiga' };
    const { backend } = (await renderPlan({ userId: null, vehicleChoice })).services;
    await pressControl('Save');
    await actAndFlush(() => backend.account.signInWithToken('driver-1'));
    expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
    expect(backend.callables.planTrip).toHaveBeenCalledTimes(1);
  });

  it('shows a failed save, and retries it with the same id', async () => {
    const { saveDocument } = (await renderPlan()).services.backend.trips;
    saveDocument.mockRejectedValueOnce(new BackendError('deadline-exceeded'));
    await pressControl('Save');
    expect(screen.getByText(/network is too slow/)).toBeOnTheScreen();

    await pressControl('Save');
    expect(saveDocument.mock.calls.map(([, id]) => id)).toEqual(['trip-1', 'trip-1']);
  });

  it('offers to save again after the strategy changes', async () => {
    await renderPlan();
    await pressControl('Save');
    await pressControl('Least time', 'radio');
    expect(queryButton('Save')).toBeEnabled();
  });

  it('states the limit when the list is full', async () => {
    const trips = Array.from({ length: MAX_SAVED_TRIP_COUNT }, (_, index) =>
      buildSavedTrip({ id: `old-${index}` }),
    );
    await renderPlan({ trips });
    await pressControl('Save');
    expect(screen.getByText(/You can keep 20 trips/)).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  async function sharePlan(options) {
    const { services } = await renderPlan(options);
    await pressControl('Share');
    return services.links.shareText.mock.lastCall[0];
  }

  it('lists the stops and the Google Maps link', async () => {
    expect((await sharePlan()).split('\n')).toEqual([
      'Surat to Dwarka',
      '400 km · 2 stops',
      '1. Pump 80, at 80 km',
      '2. Pump 250, at 250 km',
      expect.stringMatching(/^https:\/\/www\.google\.com\/maps\/dir\/.*origin=.*waypoints=/),
      'CNG stops planned with Vaaro for Family car, starting with 50% gas.',
    ]);
  });

  it('leaves the driver’s own location out of the link', async () => {
    expect(await sharePlan({ input: { origin: { ...SURAT, name: null } } })).not.toContain(
      'origin=',
    );
  });
});
