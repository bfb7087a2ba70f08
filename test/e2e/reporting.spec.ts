import { expect, test } from '@playwright/test';

import { offsetNorth } from '@test/builders/station';
import { collections, insertStation } from '@test/server/support/database';

import { openApp, pressControl, setDeviceState, signInAsNewUser } from './support/previewApp';
import { openStation, sendReport } from './support/stationPages';

async function openStationAsDriver(page, station) {
  await openApp(page, { position: { ...offsetNorth(station, 250), accuracyM: 50 } });
  await signInAsNewUser(page);
  await openStation(page, station);
}

test('one driver reports a wait and another sees it', async ({ page, browser }) => {
  const station = await insertStation({
    id: 'report-live',
    name: 'Bela CNG',
    lat: 24.3,
    lng: 70.1,
  });
  await openStationAsDriver(page, station);
  await pressControl(page, 'Report wait');
  await sendReport(page, 20, 10);
  await expect(page.getByText('just now · Your report')).toBeVisible();

  const otherPage = await browser.newPage();
  await openApp(otherPage, { position: offsetNorth(station, 1000) });
  await openStation(otherPage, station);
  await expect(otherPage.getByText('Fresh', { exact: true })).toBeVisible();
  await expect(otherPage.getByRole('listitem')).toContainText('20 min · 10 vehicles');
  await expect(otherPage.getByRole('listitem')).not.toContainText('Your report');
  await otherPage.close();
});

test('a report made offline survives a restart and is sent on reconnect', async ({ page }) => {
  const station = await insertStation({
    id: 'report-late',
    name: 'Kuar CNG',
    lat: 24.2,
    lng: 68.9,
  });
  await openStationAsDriver(page, station);
  await setDeviceState(page, { isOnline: false });
  await pressControl(page, 'Report wait');
  await sendReport(page, 30, 20);
  await expect(page.getByText(/^Report saved/)).toBeVisible();

  await page.reload();
  await expect(page.getByText('1 report waiting to be sent')).toBeVisible();
  await setDeviceState(page, { isOnline: true });
  await expect(page.getByText('Report sent · Kuar CNG')).toBeVisible();

  const { docs } = await collections.waitReports.where('stationId', '==', station.id).get();
  expect(docs.map((report) => report.data())).toMatchObject([
    { waitMinutes: 30, vehicleCount: 20 },
  ]);
});
