import { screen } from '@testing-library/react-native';

import { actAndFlush, pressControl, renderTab } from '@test/app/support/renderApp';
import { buildInfeasiblePlan, buildPlan, DWARKA, getRoutePoint } from '@test/builders/trip';

import { buildTripOptions, getLatestPlanRequest, slideFill, typeText } from './tripApp';

const renderTripTab = (options) => renderTab('Trip', buildTripOptions(options));

async function searchTown(query, placeholder = 'Where are you going?') {
  await typeText(placeholder, query);
  await actAndFlush(() => jest.advanceTimersByTime(250));
  await actAndFlush();
}

async function selectDwarka() {
  await pressControl(/^To:/);
  await searchTown('Dwarka');
  await pressControl('Dwarka');
}

async function selectVehicle(name) {
  await pressControl(/Choose a vehicle/);
  await pressControl(name, 'radio');
}

async function fillVehicleForm() {
  await typeText('Name', 'My car');
  await typeText('Cylinder capacity', '10');
  await typeText('Mileage', '20');
  await typeText('Reserve', '10');
}

it('acceptance check 7: a new vehicle gets stops, and editing it to 5 kg recalculates the plan', async () => {
  const planTrip = jest.fn(({ vehicle }) =>
    vehicle.capacityKg === 10 ? buildPlan() : buildInfeasiblePlan(),
  );
  const { services } = await renderTripTab({ vehicles: [], callables: { planTrip } });
  await selectDwarka();
  await pressControl(/Choose a vehicle/);
  await pressControl('Add vehicle');
  await fillVehicleForm();
  await pressControl('Save vehicle');
  await pressControl('Plan stops');
  expect(await screen.findByText('400 km · 2 stops · My car')).toBeOnTheScreen();

  await pressControl('Edit vehicle');
  await typeText('Cylinder capacity', '5');
  await pressControl('Save vehicle');
  expect(await screen.findByText(/No plan fits this trip/)).toBeOnTheScreen();
  expect(getLatestPlanRequest(services)).toMatchObject({
    vehicle: { capacityKg: 5, mileageKmPerKg: 20, reservePct: 10 },
    startFillPct: 50,
  });
});

describe('planning', () => {
  it('sends a guest’s location, preset and fill, and nothing else', async () => {
    const { services } = await renderTripTab({ userId: null });
    await selectDwarka();
    await selectVehicle(/Ertiga/);
    await slideFill(70);
    await pressControl('Plan stops');
    await actAndFlush();
    expect(getLatestPlanRequest(services)).toEqual({
      origin: getRoutePoint(0),
      destination: getRoutePoint(400),
      vehicle: { capacityKg: 9, mileageKmPerKg: 19.5, reservePct: 10 },
      startFillPct: 70,
      strategy: 'fewest_stops',
    });
  });

  it('opens the destination search when there is no destination', async () => {
    await renderTripTab();
    await pressControl('Plan stops');
    expect(screen.getByPlaceholderText('Where are you going?')).toBeOnTheScreen();
  });

  it('opens the vehicle picker when there is no vehicle', async () => {
    await renderTripTab();
    await selectDwarka();
    await pressControl('Plan stops');
    expect(screen.getByText('Common models')).toBeOnTheScreen();
  });

  describe('with a destination and a vehicle', () => {
    async function renderCompleteForm(options) {
      const runtime = await renderTripTab(options);
      await selectDwarka();
      await selectVehicle(/Family car/);
      return runtime;
    }

    async function selectOrigin(name) {
      await pressControl(/^From:/);
      await searchTown(name, 'Where do you start?');
      await pressControl(name);
    }

    const LOCATION_DENIED = { permission: 'denied', promptResult: 'denied' };

    it.each([
      ['the permission is denied', LOCATION_DENIED],
      ['location services are off', { permission: 'granted', position: null }],
    ])('asks for a starting town when %s', async (_, options) => {
      await renderCompleteForm(options);
      await pressControl('Plan stops');
      expect(screen.getByText(/Your location is not available/)).toBeOnTheScreen();
    });

    it('opens the origin search on a second attempt without a location', async () => {
      await renderCompleteForm(LOCATION_DENIED);
      await pressControl('Plan stops');
      await pressControl('Plan stops');
      expect(screen.getByPlaceholderText('Where do you start?')).toBeOnTheScreen();
    });

    it('removes the location banner once the permission is granted in the settings', async () => {
      const { services } = await renderCompleteForm(LOCATION_DENIED);
      await pressControl('Plan stops');
      await actAndFlush(() => services.appVisibility.setValue(false));
      services.location.permission = 'granted';
      await actAndFlush(() => services.appVisibility.setValue(true));
      expect(screen.queryByText(/Your location is not available/)).toBeNull();
    });

    it('plans from a searched origin when the permission is denied', async () => {
      await renderCompleteForm(LOCATION_DENIED);
      await selectOrigin('Surat');
      await pressControl('Plan stops');
      expect(await screen.findByText('Pump 80')).toBeOnTheScreen();
    });

    it('plans the way back to the current location after a swap', async () => {
      await renderCompleteForm();
      await pressControl('Swap start and destination');
      await pressControl('Plan stops');
      expect(await screen.findByText('Dwarka to My location')).toBeOnTheScreen();
    });

    it('refuses a trip from a town to itself', async () => {
      await renderCompleteForm();
      await selectOrigin('Dwarka');
      await pressControl('Plan stops');
      expect(screen.getByText(/start and the destination are the same/)).toBeOnTheScreen();
    });
  });
});

describe('destination search', () => {
  async function openSearch(options) {
    await renderTripTab(options);
    await pressControl(/^To:/);
  }

  it('tells same-named towns apart by the nearest larger town', async () => {
    const destinations = [
      { ...DWARKA, name: 'Mandvi', nearestTown: { name: 'Bhuj', distanceKm: 55 } },
      { ...getRoutePoint(9), name: 'Mandvi', nearestTown: { name: 'Surat', distanceKm: 50 } },
    ];
    await openSearch({ callables: { searchDestinations: () => ({ destinations }) } });
    await searchTown('Mandvi');
    expect(screen.getByText('55 km from Bhuj')).toBeOnTheScreen();
    expect(screen.getByText('50 km from Surat')).toBeOnTheScreen();
  });

  it('says when no town matches', async () => {
    await openSearch();
    await searchTown('Atlantis');
    expect(screen.getByText('No place found')).toBeOnTheScreen();
  });

  it('shows the connection error when offline', async () => {
    await openSearch({ isOnline: false });
    await searchTown('Dwarka');
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  });

  it('lists a chosen town as recent until the list is cleared', async () => {
    await renderTripTab();
    await selectDwarka();
    await pressControl(/^To:/);
    expect(screen.getByRole('button', { name: 'Dwarka' })).toBeOnTheScreen();

    await pressControl('Clear recent places');
    expect(screen.queryByRole('button', { name: 'Dwarka' })).toBeNull();
  });
});

describe('vehicle and fill', () => {
  it('selects a guest’s own vehicle without saving it to the server', async () => {
    const { services } = await renderTripTab({ userId: null });
    await pressControl(/Choose a vehicle/);
    await pressControl('Enter your vehicle');
    await fillVehicleForm();
    await pressControl('Use this vehicle');
    expect(screen.getByRole('button', { name: /My car/ })).toBeOnTheScreen();
    expect(services.backend.vehicles.saveDocument).not.toHaveBeenCalled();
  });

  it.each([
    [100, 'About 180 km before the reserve'],
    [15, 'About 10 km before the reserve'],
    [10, 'Only the reserve is left'],
  ])('describes a fill of %i as "%s"', async (fillPct, expectedText) => {
    await renderTripTab();
    await selectVehicle(/Family car/);
    await slideFill(fillPct);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('raises the fill by 5 with the plus button', async () => {
    await renderTripTab();
    await pressControl('More gas');
    expect(screen.getByText('55%')).toBeOnTheScreen();
  });
});
