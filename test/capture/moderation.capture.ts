import { expect, test } from '@playwright/test';

import { ASHRAM_ROAD_STATION } from '@dev/sample/generateStations';
import { dragPinMap, openSettingsRow } from '@test/e2e/support/moderationPages';
import {
  openApp,
  pressControl,
  setDeviceState,
  signInAsNewUser,
} from '@test/e2e/support/previewApp';
import { openStation } from '@test/e2e/support/stationPages';
import { insertCorrection } from '@test/server/moderation/moderationData';
import { collections } from '@test/server/support/database';

import { captureState } from './captureState';

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureState(page, name);
}

async function openModeration(page) {
  await openApp(page);
  await signInAsNewUser(page, 'moderator');
  await openSettingsRow(page, 'Moderation');
}

test('flags and corrections', async ({ page }) => {
  await openApp(page);
  await signInAsNewUser(page);
  await openStation(page, ASHRAM_ROAD_STATION);
  await page.getByRole('button', { name: 'Flag report' }).first().click();
  await pressControl(page, 'Wrong wait', 'radio');
  await captureState(page, 'corrections-flag');
  await pressControl(page, 'Close');

  await pressControl(page, 'Suggest correction');
  await dragPinMap(page, 70);
  await captureState(page, 'corrections-wrong-location');
  await pressControl(page, 'Name, hours or other detail', 'radio');
  await pressControl(page, 'Send suggestion');
  await captureState(page, 'corrections-text-missing');
  await pressControl(page, 'Closed for good', 'radio');
  await setDeviceState(page, { isOnline: false });
  await pressControl(page, 'Send suggestion');
  await captureWithText(page, 'No connection', 'corrections-send-failed');
});

test('a missing pump and own suggestions', async ({ page }) => {
  await openApp(page);
  const userId = await signInAsNewUser(page);
  await openSettingsRow(page, 'My suggestions');
  await captureWithText(page, 'No suggestions yet', 'corrections-own-empty');
  await insertCorrection({ userId, kind: 'other', state: 'approved' });
  await insertCorrection({ userId, stationId: 'kankaria-car', state: 'rejected' });
  await pressControl(page, 'Add missing pump');
  await captureState(page, 'corrections-add-station');
  await page.getByLabel('Pump name (optional)').fill('Nehru Bridge CNG');
  await pressControl(page, 'Send suggestion');
  await captureWithText(page, 'Waiting for a moderator', 'corrections-own');
});

test('moderation lists', async ({ page }) => {
  await openModeration(page);
  await captureWithText(page, '5 flags', 'moderation-flagged');
  await pressControl(page, 'Suggestions', 'radio');
  await captureWithText(page, 'Riverfront CNG', 'moderation-suggestions');
  for (const [index, kind] of ['new-station', 'wrong-location', 'closed', 'other'].entries()) {
    await page.getByRole('button', { name: 'Review' }).nth(index).click();
    await captureState(page, `moderation-review-${kind}`);
    await pressControl(page, 'Back');
  }
  await pressControl(page, 'Suspended', 'radio');
  await captureWithText(page, 'Nobody is suspended', 'moderation-empty');
  await pressControl(page, 'Hidden', 'radio');
  await captureWithText(page, 'Restore report', 'moderation-hidden');
  await page.getByRole('button', { name: 'Suspend reporter' }).last().click();
  await captureState(page, 'moderation-suspend');
  await pressControl(page, 'Suspend');
  await expect(page.getByText('Driver suspended')).toBeVisible();
  await pressControl(page, 'Suspended', 'radio');
  await captureWithText(page, 'Reinstate driver', 'moderation-suspended');
});

test('a moderation list that does not load', async ({ page }) => {
  await page.route('**/listFlaggedReports', () => {});
  await openModeration(page);
  await captureState(page, 'moderation-loading');
  await captureWithText(page, 'Could not load this', 'moderation-failed');
});

test('moderation from station detail', async ({ page }) => {
  const stationReference = collections.stations.doc(ASHRAM_ROAD_STATION.id);
  await openApp(page);
  await signInAsNewUser(page, 'moderator');
  await openStation(page, ASHRAM_ROAD_STATION);
  await page.getByRole('button', { name: 'Moderate report' }).nth(1).click();
  await captureState(page, 'moderation-report-sheet');
  await pressControl(page, 'Close');
  await page.getByRole('button', { name: 'Edit station' }).scrollIntoViewIfNeeded();
  await captureState(page, 'moderation-station-detail');

  await pressControl(page, 'Edit station');
  await captureState(page, 'moderation-station-edit');
  await page.getByLabel('Opening hours (optional)').fill('06:00-22:00');
  await stationReference.update({ hours: '05:00-23:00', updatedAt: new Date() });
  await pressControl(page, 'Save');
  await page.getByText('Before: 05:00-23:00').scrollIntoViewIfNeeded();
  await captureWithText(page, 'Someone else changed', 'moderation-station-conflict');
  await stationReference.update({ hours: ASHRAM_ROAD_STATION.hours });
});

test('finding and creating a station', async ({ page }) => {
  await openModeration(page);
  await pressControl(page, 'Add or edit a station');
  await captureState(page, 'moderation-find');
  await page.getByLabel('Search by name or address').fill('kankaria');
  await captureState(page, 'moderation-find-results');
  await pressControl(page, 'New station');
  await pressControl(page, 'Save');
  await captureState(page, 'moderation-station-invalid');
});
