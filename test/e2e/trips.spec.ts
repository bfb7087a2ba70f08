import { expect, test } from '@playwright/test';

import { getDistanceKm } from '@domain/geo/coordinates';
import { collections, firestore } from '@test/server/support/database';

import {
  captureOpenedUrl,
  openApp,
  pressControl,
  setDeviceState,
  signInAsNewUser,
} from './support/previewApp';
import { fillFields, getStopButtons, selectTown, selectVehicle } from './support/tripSteps';

const DWARKA = { lat: 22.24, lng: 68.97 };

/** Plans as a guest with location denied, signs in to save, and returns the stored document. */
async function saveSuratToDwarka(page) {
  await openApp(page, { locationPermission: 'denied' });
  await pressControl(page, 'Trip', 'tab');
  await selectTown(page, 'From', 'સુરત', 'Surat');
  await selectTown(page, 'To', 'દ્વારકા', 'Dwarka');
  await selectVehicle(page, 'Ertiga');
  await pressControl(page, 'Plan stops');
  await pressControl(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Sign in', exact: true })).toBeVisible();
  const userId = await signInAsNewUser(page);
  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();
  const { docs } = await firestore.collection('trips').where('userId', '==', userId).get();
  expect(docs).toHaveLength(1);
  return docs[0].data();
}

async function reopenAfterRestart(page) {
  await page.goto('/?app');
  await pressControl(page, 'Saved', 'tab');
  await pressControl(page, /^Surat to Dwarka/);
}

function parsePoint(text) {
  const [lat, lng] = text.split(',').map(Number);
  return { lat, lng };
}

async function fetchExpectedWaypoint({ stationId }) {
  const { lat, lng } = (await collections.stations.doc(stationId).get()).data();
  return { lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) };
}

test('acceptance check 7: a 10 kg vehicle gets stops on a 400 km trip, and more at 5 kg', async ({
  page,
}) => {
  await openApp(page);
  await signInAsNewUser(page);
  await pressControl(page, 'Saved', 'tab');
  await pressControl(page, 'Vehicles', 'radio');
  await pressControl(page, 'Add vehicle');
  await fillFields(page, {
    Name: 'Family car',
    'Cylinder capacity': '10',
    Mileage: '20',
    Reserve: '10',
  });
  await pressControl(page, 'Save vehicle');

  await pressControl(page, 'Trip', 'tab');
  await selectTown(page, 'To', 'Dwarka');
  await pressControl(page, 'Plan stops');
  await expect(page.getByText(/^4\d\d km · \d stops? · Family car$/)).toBeVisible();
  await expect(page.getByText('Start with 50% gas')).toBeVisible();
  const stopCount = await getStopButtons(page).count();

  await pressControl(page, 'Edit vehicle');
  await fillFields(page, { 'Cylinder capacity': '5' });
  await pressControl(page, 'Save vehicle');
  await expect.poll(() => getStopButtons(page).count()).toBeGreaterThan(stopCount);
});

test('acceptance check 8: a saved plan opens Google Maps with its stops as waypoints', async ({
  page,
}) => {
  const { stops } = await saveSuratToDwarka(page);
  await reopenAfterRestart(page);
  const url = await captureOpenedUrl(page, () => pressControl(page, 'Open in Google Maps'));

  expect(url.origin + url.pathname).toBe('https://www.google.com/maps/dir/');
  expect(getDistanceKm(parsePoint(url.searchParams.get('destination')), DWARKA)).toBeLessThan(3);
  expect(url.searchParams.get('waypoints').split('|').map(parsePoint)).toEqual(
    await Promise.all(stops.map(fetchExpectedWaypoint)),
  );
});

test('a saved plan reopens after an offline restart', async ({ page }) => {
  const { stops } = await saveSuratToDwarka(page);
  await setDeviceState(page, { isOnline: false });
  await reopenAfterRestart(page);

  await expect(getStopButtons(page)).toHaveCount(stops.length);
  await expect(page.getByRole('button', { name: 'Open in Google Maps' })).toBeEnabled();
});
