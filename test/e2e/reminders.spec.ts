import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';

import { offsetNorth } from '@test/builders/station';
import { collections, insertReport, insertStation } from '@test/server/support/database';

import { openApp, pressControl, signInAsNewUser } from './support/previewApp';

/** Opens the app 2 km from `station`, then the page that has the preview's controls beside it. */
async function openPreviewPage(page, station) {
  await openApp(page, { position: offsetNorth(station, 2000) });
  const userId = await signInAsNewUser(page);
  await page.goto('/');
  return { userId, app: page.frameLocator('iframe') };
}

test('a driver turns on reminders, gets one at a pump and opens its report sheet', async ({
  page,
}) => {
  const station = await insertStation({
    id: randomUUID(),
    name: 'Reminder CNG',
    lat: 26.91,
    lng: 70.91,
  });
  const otherStation = await insertStation({
    id: randomUUID(),
    name: 'Second CNG',
    ...offsetNorth(station, 5000),
  });
  const { app, userId } = await openPreviewPage(page, station);
  const notifications = page.getByRole('button', { name: 'At the pump? Share the wait.' });
  const enterGeofence = ({ name }) =>
    page.getByLabel('Enter a geofence').selectOption({ label: name });

  await pressControl(app, 'Settings', 'tab');
  await pressControl(app, /Arrival reminders/, 'switch');
  await pressControl(app, 'Turn on reminders');
  await pressControl(app, 'Done');
  await expect
    .poll(async () => (await collections.users.doc(userId).get()).get('remindersEnabled'))
    .toBe(true);

  await enterGeofence(station);
  await notifications.click();
  await expect(app.getByText('How long is the wait?')).toBeVisible();
  await expect(app.getByText(/You are at the pump/)).toBeVisible();

  // After a restart the first station is still in its cooldown, and the other one is not.
  await page.reload();
  await enterGeofence(station);
  await enterGeofence(otherStation);
  await expect(notifications).toHaveText([/Second CNG/]);
});

test('the car display lists the nearest station with its wait and offers directions', async ({
  page,
}) => {
  const station = await insertStation({
    id: randomUUID(),
    name: 'Highway CNG',
    lat: 28.02,
    lng: 73.31,
  });
  await insertReport({ stationId: station.id, waitMinutes: 20 });
  await openPreviewPage(page, station);
  const carScreen = page.getByRole('region', { name: 'Car screen' });

  // The server's cache can be 10 s old, and each connection polls once.
  await expect(async () => {
    await pressControl(page, 'Disconnected');
    await pressControl(page, 'Connected');
    await expect(carScreen).toContainText('Estimate 20 min · 2.0 km · Highway CNG', {
      timeout: 3000,
    });
  }).toPass();
  await pressControl(carScreen, /^Nearest/);
  await expect(carScreen.getByRole('button', { name: 'Directions' })).toBeVisible();
});
