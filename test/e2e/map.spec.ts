import { expect, test } from '@playwright/test';

import { offsetNorth } from '@test/builders/station';
import { insertReport, insertStation } from '@test/server/support/database';

import { captureOpenedUrl, openApp, pressControl, setDeviceState } from './support/previewApp';

/** In the Rann, over 25 km from every sample station. */
const DRIVER_POSITION = { lat: 24.1, lng: 70.6 };

test('a driver finds the fastest pump, and still sees it after restarting offline', async ({
  page,
}) => {
  const busyStation = {
    id: 'map-busy',
    name: 'Salt Works CNG',
    ...offsetNorth(DRIVER_POSITION, 1000),
  };
  const quickStation = {
    id: 'map-quick',
    name: 'Flamingo CNG',
    ...offsetNorth(DRIVER_POSITION, -3000),
  };
  await Promise.all([insertStation(busyStation), insertStation(quickStation)]);
  await insertReport({ stationId: busyStation.id, waitMinutes: 45 });
  await insertReport({ stationId: quickStation.id, waitMinutes: 5 });
  const quickPin = page.getByRole('button', { name: 'Flamingo CNG · Estimate 5 min', exact: true });

  // The server's cache of reports can be 10 s old.
  await expect(async () => {
    await openApp(page, { position: DRIVER_POSITION });
    await expect(quickPin).toBeVisible({ timeout: 5000 });
  }).toPass();
  await expect(quickPin).not.toHaveJSProperty('naturalWidth', 0);

  await pressControl(page, 'Near me', 'checkbox');
  const rows = page.getByRole('button', { name: /CNG · \d\.\d km/ });
  await expect(rows).toContainText(['Salt Works CNG', 'Flamingo CNG']);
  await pressControl(page, 'Fastest', 'radio');
  await expect(rows).toContainText(['Flamingo CNG', 'Salt Works CNG']);

  await setDeviceState(page, { isOnline: false });
  await page.reload();
  await expect(page.getByText(/^Offline, last updated/)).toBeVisible();
  await quickPin.click();
  const url = await captureOpenedUrl(page, () => pressControl(page, 'Directions'));
  expect(url.searchParams.get('destination')).toBe('24.07302,70.6');
});
