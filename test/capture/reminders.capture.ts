import { join } from 'node:path';
import { test } from '@playwright/test';

import {
  openApp,
  pressControl,
  setDeviceState,
  signInAsNewUser,
} from '@test/e2e/support/previewApp';

import { captureState } from './captureState';

async function captureToggle(page, name) {
  const toggle = page.getByRole('switch', { name: /Arrival reminders/ });
  await toggle.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await captureState(page, name);
}

test('arrival reminders', async ({ page }) => {
  await openApp(page);
  await signInAsNewUser(page);
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, /Arrival reminders/, 'switch');
  await captureState(page, 'reminders-explanation');
  await pressControl(page, 'Turn on reminders');
  await captureState(page, 'reminders-on');
  await pressControl(page, 'Done');
  await captureToggle(page, 'reminders-toggle-on');
  await setDeviceState(page, { backgroundLocationPermission: 'denied' });
  await captureToggle(page, 'reminders-toggle-unavailable');
  await pressControl(page, /Arrival reminders/, 'switch');
  await captureState(page, 'reminders-unavailable');
});

test('car display in the preview', async ({ page }) => {
  const carScreen = page.getByRole('region', { name: 'Car screen' });
  async function captureCarScreen(name, expectedText) {
    await carScreen.getByText(expectedText).first().waitFor();
    await carScreen.screenshot({ path: join(process.env.CAPTURE_DIRECTORY, 'car', `${name}.png`) });
  }

  await page.setViewportSize({ width: 1000, height: 900 });
  await openApp(page, { locationPermission: 'denied' });
  await page.goto('/');
  await pressControl(page, 'Connected');
  await captureCarScreen('car-no-location', /allow location/);
  await pressControl(
    page.getByRole('group', { name: 'Location permission', exact: true }),
    'Granted',
  );
  await captureCarScreen('car-list', /Estimate \d/);
  await pressControl(page, 'Offline');
  await captureCarScreen('car-offline', /Offline/);
  await pressControl(carScreen, /^Nearest/);
  await captureCarScreen('car-station', 'Directions');
});
