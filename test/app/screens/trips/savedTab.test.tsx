import { screen } from '@testing-library/react-native';

import { BackendError } from '@/lib/backend/backendError';
import { MAX_VEHICLE_COUNT } from '@domain/trips/vehicle';
import { actAndFlush, pressControl, renderTab } from '@test/app/support/renderApp';
import { buildEstimate } from '@test/builders/report';
import {
  buildPlan,
  buildRouteStation,
  buildSavedTrip,
  buildStop,
  buildVehicle,
  formatRoutePoint,
} from '@test/builders/trip';

import { buildTripOptions, getLatestPlanRequest, getOpenedParameters, typeText } from './tripApp';

async function renderSection(name, options) {
  const runtime = await renderTab(
    'Saved',
    buildTripOptions({ trips: [buildSavedTrip()], ...options }),
  );
  await pressControl(name, 'radio');
  return runtime;
}

describe.each([
  ['Trips', 'No saved trips yet', 'Surat to Dwarka'],
  ['Vehicles', 'No vehicles yet', 'Family car'],
])('the %s list', (section, emptyTitle, itemName) => {
  it('invites a guest to sign in', async () => {
    await renderSection(section, { userId: null });
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('shows the connection error without a cache, and loads on reconnection', async () => {
    const { services } = await renderSection(section, { isOnline: false });
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();

    await actAndFlush(() => services.network.setValue(true));
    expect(await screen.findByText(itemName)).toBeOnTheScreen();
  });

  it('is empty for the next user who signs in', async () => {
    const { services } = await renderSection(section);
    await actAndFlush(() => services.backend.account.signInWithToken('driver-2'));
    expect(await screen.findByText(emptyTitle)).toBeOnTheScreen();
  });

  it('deletes an item after confirmation', async () => {
    await renderSection(section);
    await pressControl(`Delete ${itemName}`);
    await pressControl('Delete');
    expect(screen.getByText(emptyTitle)).toBeOnTheScreen();
  });

  it('keeps an item when the confirmation is cancelled', async () => {
    await renderSection(section);
    await pressControl(`Delete ${itemName}`);
    await pressControl('Cancel');
    expect(screen.getByText(itemName)).toBeOnTheScreen();
  });

  it('shows a failed delete in the confirmation', async () => {
    const { services } = await renderSection(section);
    await actAndFlush(() => services.network.setValue(false));
    await pressControl(`Delete ${itemName}`);
    await pressControl('Delete');
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  });
});

describe('a saved trip', () => {
  async function reopenTrip(options) {
    const runtime = await renderSection('Trips', options);
    await pressControl(/^Surat to Dwarka/);
    return runtime;
  }

  async function submitReplan(buttonName) {
    await pressControl(buttonName);
    await pressControl('Plan stops');
    await actAndFlush();
  }

  it('acceptance check 8: opens Google Maps with the destination and the stops as waypoints', async () => {
    const { services } = await reopenTrip();
    await pressControl('Open in Google Maps');
    expect(getOpenedParameters(services)).toMatchObject({
      origin: formatRoutePoint(0),
      destination: formatRoutePoint(400),
      waypoints: `${formatRoutePoint(80)}|${formatRoutePoint(250)}`,
    });
  });

  it('reopens with the current wait and warnings', async () => {
    await reopenTrip({
      estimates: [buildEstimate({ stationId: 'km-80', minutes: 35, latestPressure: 'low' })],
    });
    expect(screen.getByLabelText(/Estimate 35 min/)).toBeOnTheScreen();
    expect(screen.getByText('Low pressure: you may get less gas')).toBeOnTheScreen();
  });

  it('warns of a stop that is closed by today’s arrival time', async () => {
    // Leaving at 09:30, the stop at 250 km is reached at 13:40.
    await reopenTrip({
      stations: [buildRouteStation(80), buildRouteStation(250, { hours: '06:00-12:00' })],
    });
    expect(screen.getByText('Closed when you arrive')).toBeOnTheScreen();
  });

  it('reopens after an offline restart', async () => {
    const { services } = await renderSection('Trips');
    screen.unmount();
    await reopenTrip({ storage: services.storage, isOnline: false });
    expect(screen.getByText('Pump 250')).toBeOnTheScreen();
  });

  it('replans with its own copy of a vehicle that was deleted', async () => {
    const { services } = await reopenTrip({ vehicles: [] });
    await submitReplan('Plan again');
    expect(getLatestPlanRequest(services).vehicle.capacityKg).toBe(10);
  });

  it('warns that its vehicle was edited, and replans with the new values', async () => {
    const { services } = await reopenTrip({ vehicles: [buildVehicle({ capacityKg: 5 })] });
    expect(screen.getByText(/You changed Family car/)).toBeOnTheScreen();

    await submitReplan('Replan');
    expect(getLatestPlanRequest(services).vehicle.capacityKg).toBe(5);
  });

  it('regression: warns and offers to replan when a stop was closed since', async () => {
    const { services } = await renderSection('Trips');
    services.backend.data.stations = [buildRouteStation(80, { status: 'closed' })];
    await pressControl(/^Surat to Dwarka/);
    expect(screen.getByText(/Pump 80 has closed down/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replan' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open in Google Maps' })).toBeNull();
  });

  it('is replaced when its new plan is saved', async () => {
    const plan = buildPlan({ stops: [buildStop(60), buildStop(250)] });
    const { services } = await reopenTrip({ plan });
    await submitReplan('Plan again');
    await pressControl('Save');
    expect([...services.backend.trips.documents.values()]).toMatchObject([
      { id: 'trip-1', stops: plan.stops },
    ]);
  });
});

describe('the vehicle form', () => {
  async function openForm() {
    const runtime = await renderSection('Vehicles', { vehicles: [] });
    await pressControl('Add vehicle');
    return runtime.services.backend.vehicles;
  }

  it('saves Gujarati digits and a decimal comma as numbers', async () => {
    await openForm();
    await typeText('Name', 'રિક્ષા');
    await typeText('Cylinder capacity', '૪,૫');
    await typeText('Mileage', '૩૦');
    await pressControl('Save vehicle');
    expect(screen.getByText('4.5 kg · 30 km/kg · 10% reserve')).toBeOnTheScreen();
  });

  it('shows an error beside each empty field and saves nothing', async () => {
    const { saveDocument } = await openForm();
    await pressControl('Save vehicle');
    expect(screen.getByText('Give the vehicle a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter 3 to 20 kg.')).toBeOnTheScreen();
    expect(screen.getByText('Enter 5 to 40 km/kg.')).toBeOnTheScreen();
    expect(saveDocument).not.toHaveBeenCalled();
  });

  it('offers 9 kg to a driver who types 60 litres', async () => {
    await openForm();
    await typeText('Cylinder capacity', '60');
    await pressControl('Use 9 kg');
    expect(screen.getByLabelText('Cylinder capacity')).toHaveDisplayValue('9');
  });

  it('fills in a preset and keeps the name that the driver typed', async () => {
    await openForm();
    await typeText('Name', 'Taxi');
    await pressControl('Ertiga');
    expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('19.5');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Taxi');
  });

  it('keeps the input after a timeout, and retries with the same id', async () => {
    const { saveDocument } = await openForm();
    saveDocument.mockRejectedValueOnce(new BackendError('deadline-exceeded'));
    await pressControl('Ertiga');
    await pressControl('Save vehicle');
    expect(screen.getByText(/network is too slow/)).toBeOnTheScreen();

    await pressControl('Save vehicle');
    expect(saveDocument.mock.calls[1]).toEqual(saveDocument.mock.calls[0]);
  });

  it('asks before discarding a preset that was filled in', async () => {
    await openForm();
    await pressControl('Ertiga');
    await pressControl('Back');
    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });

  it('shows an edit in the list', async () => {
    await renderSection('Vehicles');
    await pressControl(/^Family car/);
    await typeText('Cylinder capacity', '5');
    await pressControl('Save vehicle');
    expect(screen.getByText('90 km on one fill')).toBeOnTheScreen();
  });

  it('is not offered once the list is full', async () => {
    const vehicles = Array.from({ length: MAX_VEHICLE_COUNT }, (_, index) =>
      buildVehicle({ id: `vehicle-${index}` }),
    );
    await renderSection('Vehicles', { vehicles });
    expect(screen.getByText(/You can keep 10 vehicles/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add vehicle' })).toBeNull();
  });
});

describe('favourites', () => {
  it('says how to add the first one', async () => {
    await renderSection('Favourites');
    expect(screen.getByText('No favourite pumps yet')).toBeOnTheScreen();
  });

  it('labels a favourite pump that has closed down', async () => {
    const stations = [buildRouteStation(80, { status: 'closed' })];
    const { stores } = await renderSection('Favourites', { stations });
    await actAndFlush(() => stores.favorites.getState().toggleFavorite('km-80'));
    expect(screen.getByText('Closed down')).toBeOnTheScreen();
  });

  it('lists a guest’s favourite pump with its wait', async () => {
    const estimates = [buildEstimate({ stationId: 'km-250', minutes: 5 })];
    const { stores } = await renderSection('Favourites', { userId: null, estimates });
    await actAndFlush(() => stores.favorites.getState().toggleFavorite('km-250'));
    expect(screen.getByText('Pump 250')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Estimate 5 min')).toBeOnTheScreen();
  });
});
