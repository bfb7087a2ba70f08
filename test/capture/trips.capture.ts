import { test } from '@playwright/test';

import {
  openApp,
  pressControl,
  setDeviceState,
  setPosition,
  signInAsNewUser,
} from '@test/e2e/support/previewApp';
import { fillFields, getStopButtons, selectTown, selectVehicle } from '@test/e2e/support/tripSteps';

import { captureState } from './captureState';

const PLAN_URL = '**/planTrip';
const DELHI = { lat: 28.61, lng: 77.21 };

async function captureWithText(page, name, text) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureState(page, name);
}

async function waitForToastToClose(page, text) {
  await page.getByText(text).waitFor();
  await page.getByText(text).waitFor({ state: 'detached' });
}

async function fillTripForm(page) {
  await pressControl(page, 'Trip', 'tab');
  await selectTown(page, 'From', 'Ahmedabad');
  await selectTown(page, 'To', 'Dwarka');
}

async function openCompleteForm(page) {
  await openApp(page);
  await fillTripForm(page);
  await selectVehicle(page, 'Ertiga');
}

/** Captures the server's plan with the fields that `getChanges` returns, then goes back. */
async function captureChangedPlan(page, name, text, getChanges) {
  await page.route(
    PLAN_URL,
    async (route) => {
      const response = await route.fetch();
      const { result } = await response.json();
      await route.fulfill({ response, json: { result: { ...result, ...getChanges(result) } } });
    },
    { times: 1 },
  );
  await capturePlan(page, name, text);
}

async function capturePlan(page, name, text) {
  await pressControl(page, 'Plan stops');
  await captureWithText(page, name, text);
  await pressControl(page, 'Back');
}

test('trip form', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Trip', 'tab');
  await captureState(page, 'trip-form-empty');
  await pressControl(page, /^To:/);
  await page.getByRole('textbox').fill('Mandvi');
  await captureWithText(page, 'trip-search-results', /km from/);
  await page.getByRole('textbox').fill('Xqzwv');
  await captureWithText(page, 'trip-search-empty', 'No place found');
  await pressControl(page, 'Back');
  await selectTown(page, 'To', 'Somnath');
  await selectTown(page, 'To', 'Dwarka');
  await pressControl(page, /^From:/);
  await captureState(page, 'trip-search-recent');
  await pressControl(page, 'Back');

  await pressControl(page, /^Choose a vehicle/);
  await captureState(page, 'trip-vehicle-picker');
  await pressControl(page, /^Ertiga/, 'radio');
  await captureState(page, 'trip-form');
  await setDeviceState(page, { locationPermission: 'denied' });
  await captureWithText(page, 'trip-form-location-denied', /location is not available/);
});

test('plan', async ({ page }) => {
  await openCompleteForm(page);
  await pressControl(page, 'Plan stops');
  await page.waitForResponse('**/getWaitEstimates');
  await captureWithText(page, 'plan', /arrive with/);
  await page.getByRole('button', { name: 'Edit vehicle' }).scrollIntoViewIfNeeded();
  await captureState(page, 'plan-arrival');
  await pressControl(page, 'Replan from here');
  await captureState(page, 'plan-replan');
  await pressControl(page, 'Close');

  await pressControl(page, 'Edit vehicle');
  await fillFields(page, { 'Cylinder capacity': '3', Mileage: '18' });
  await captureState(page, 'trip-unsaved-vehicle');
  await pressControl(page, 'Use this vehicle');
  await captureWithText(page, 'plan-truncated', /needs more than 8 stops/);
  await pressControl(page, 'Back');
  await page.evaluate(() => window.preview.runtime.stores.tripDraft.getState().setStartFillPct(10));
  await capturePlan(page, 'plan-at-reserve', /down to the reserve/);
});

test('plan outcomes', async ({ page }) => {
  await openCompleteForm(page);
  await captureChangedPlan(page, 'plan-gap', /No plan fits/, ({ stops: [stop] }) => ({
    status: 'infeasible',
    stops: [stop],
    gap: { fromKm: stop.kmFromStart, toKm: stop.kmFromStart + 178, shortfallKm: 20 },
    arrival: null,
  }));
  await captureChangedPlan(
    page,
    'plan-warnings',
    /avoids the expressway/,
    ({ stops, arrival }) => ({
      avoidsMotorways: true,
      arrival: { ...arrival, canReachNearestStation: false },
      stops: stops.with(0, {
        ...stops[0],
        backup: null,
        warnings: ['low_pressure', 'closed_on_arrival', 'unverified'],
      }),
    }),
  );
  await captureChangedPlan(page, 'plan-unsynced-stop', /did not load/, ({ stops }) => ({
    stops: stops.with(0, { ...stops[0], stationId: 'not-synced' }),
  }));
  await selectTown(page, 'To', 'Gandhinagar');
  await capturePlan(page, 'plan-no-stops', /No stop needed/);
});

test('plan failures', async ({ page }) => {
  await openCompleteForm(page);
  await page.route(PLAN_URL, () => undefined);
  await capturePlan(page, 'plan-loading', 'Start with 50% gas');
  await capturePlan(page, 'plan-timeout', /network is too slow/);
  await page.unroute(PLAN_URL);

  await setPosition(page, DELHI);
  await pressControl(page, /^From:/);
  await pressControl(page, 'Current location');
  await capturePlan(page, 'plan-outside-coverage', 'Outside the area we cover');
  await selectTown(page, 'From', 'Surat');
  await setDeviceState(page, { isOnline: false });
  await capturePlan(page, 'plan-offline', 'Planning needs the internet');
});

test('saved tab as a guest', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Saved', 'tab');
  await captureState(page, 'saved-guest');
  await pressControl(page, 'Favourites', 'radio');
  await captureState(page, 'saved-favorites-empty');
  await page.waitForFunction(() => window.preview.runtime.stores.stations.getState().stations[0]);
  await page.evaluate(() => {
    const { favorites, stations } = window.preview.runtime.stores;
    favorites.setState({
      stationIds: stations
        .getState()
        .stations.slice(0, 5)
        .map(({ id }) => id),
    });
  });
  await page.waitForResponse('**/getWaitEstimates');
  await captureState(page, 'saved-favorites');

  await page.route('**/documents:runQuery*', () => undefined);
  await signInAsNewUser(page);
  await pressControl(page, 'Trips', 'radio');
  await captureState(page, 'saved-loading');
  await captureWithText(page, 'saved-error', 'Could not load this');
});

test('saved vehicles and trips', async ({ page }) => {
  await openApp(page);
  await signInAsNewUser(page);
  await pressControl(page, 'Saved', 'tab');
  await captureWithText(page, 'saved-trips-empty', 'No saved trips yet');
  await pressControl(page, 'Vehicles', 'radio');
  await captureWithText(page, 'saved-vehicles-empty', 'No vehicles yet');
  await pressControl(page, 'Add vehicle');
  await fillFields(page, { Name: 'Family Ertiga', 'Cylinder capacity': '60' });
  await pressControl(page, 'Save vehicle');
  await captureState(page, 'saved-vehicle-errors');
  await pressControl(page, 'Ertiga');
  await pressControl(page, 'Save vehicle');
  await waitForToastToClose(page, 'Vehicle saved');
  await captureState(page, 'saved-vehicles');
  await pressControl(page, 'Delete Family Ertiga');
  await captureState(page, 'saved-delete');
  await pressControl(page, 'Cancel');

  await fillTripForm(page);
  await pressControl(page, /^Family Ertiga/);
  await captureState(page, 'trip-vehicle-picker-signed-in');
  await pressControl(page, 'Back');
  await pressControl(page, 'Plan stops');
  await pressControl(page, 'Save');
  await waitForToastToClose(page, 'Trip saved');
  await captureState(page, 'plan-saved');
  await pressControl(page, 'Back');
  await pressControl(page, 'Saved', 'tab');
  await pressControl(page, 'Trips', 'radio');
  await captureState(page, 'saved-trips');

  await setDeviceState(page, { isOnline: false });
  await pressControl(page, /^Ahmedabad to Dwarka/);
  await getStopButtons(page).first().waitFor();
  await captureState(page, 'saved-trip-offline');
  // Closed in this page's store only, because other captures share the database.
  await page.evaluate(() => {
    const { savedTrips, stations } = window.preview.runtime.stores;
    const [{ stationId }] = savedTrips.getState().documents[0].stops;
    const stationsById = new Map(stations.getState().stationsById);
    stationsById.set(stationId, { ...stationsById.get(stationId), status: 'closed' });
    stations.setState({ stationsById });
  });
  await captureWithText(page, 'saved-trip-closed-stop', /has closed down since/);
});
