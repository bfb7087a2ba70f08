import { expect, test } from '@playwright/test';

import { insertReport, insertStation } from '@test/server/support/database';

import { openSettingsRow } from './support/moderationPages';
import { openApp, pressControl, signInAsNewUser } from './support/previewApp';
import { openStation } from './support/stationPages';

const getPin = (page, name) => page.locator('.leaflet-marker-pane').getByRole('button', { name });

/** Restarts the app until the pin shows, because the server's cache of reports can be 10 s old. */
function waitForPin(page, position, name) {
  return expect(async () => {
    await openApp(page, { position });
    await expect(getPin(page, name)).toBeVisible({ timeout: 5000 });
  }).toPass();
}

test('acceptance check 12: a hidden report leaves the detail and the pin', async ({
  page,
  browser,
}) => {
  const station = await insertStation({
    id: 'moderation-dune',
    name: 'Dune CNG',
    lat: 26.5,
    lng: 71,
  });
  await insertReport({ stationId: station.id, waitMinutes: 10 });
  await insertReport({ stationId: station.id, waitMinutes: 60 });
  await waitForPin(page, station, 'Dune CNG · Estimate 35 min');
  await signInAsNewUser(page, 'moderator');
  await openStation(page, station);

  const falseReport = page.getByRole('listitem').filter({ hasText: '60+ min' });
  await falseReport.getByRole('button', { name: 'Moderate report' }).click();
  await pressControl(page, 'Hide report');
  await expect(page.getByText(/^1 report ·/)).toBeVisible();
  await expect(falseReport).toHaveCount(0);

  await pressControl(page, 'Back');
  await expect(getPin(page, 'Dune CNG · Estimate 10 min')).toBeVisible();
  const guestPage = await browser.newPage();
  await waitForPin(guestPage, station, 'Dune CNG · Estimate 10 min');
  await guestPage.close();
});

test("a missing pump appears on another driver's map after approval", async ({ page, browser }) => {
  const position = { lat: 27, lng: 73 };
  await openApp(page, { position });
  await signInAsNewUser(page);
  await page.getByRole('button', { name: 'Add missing pump' }).first().click();
  await page.getByLabel('Pump name (optional)').fill('Thar CNG');
  await pressControl(page, 'Send suggestion');
  await expect(page.getByText('Thank you! A moderator will check it.')).toBeVisible();

  const otherDriverPage = await browser.newPage();
  await openApp(otherDriverPage, { position });
  await expect(otherDriverPage.getByText('No stations within 25 km')).toBeVisible();

  const moderatorPage = await browser.newPage();
  await openApp(moderatorPage);
  await signInAsNewUser(moderatorPage, 'moderator');
  await openSettingsRow(moderatorPage, 'Moderation');
  await pressControl(moderatorPage, 'Suggestions', 'radio');
  await expect(moderatorPage.getByText('Thar CNG')).toBeVisible();
  await moderatorPage.getByRole('button', { name: 'Review' }).last().click();
  await expect(moderatorPage.getByLabel('Name', { exact: true })).toHaveValue('Thar CNG');
  await pressControl(moderatorPage, 'Approve and save');
  await expect(moderatorPage.getByText('Suggestion approved')).toBeVisible();

  await otherDriverPage.reload();
  await expect(getPin(otherDriverPage, 'Thar CNG')).toBeVisible();
  await openSettingsRow(page, 'My suggestions');
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  await Promise.all([otherDriverPage.close(), moderatorPage.close()]);
});
