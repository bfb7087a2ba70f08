import { expect, type Page } from '@playwright/test';

import { pressControl } from './previewApp';

/** Opens the detail screen of a station whose pin is on the visible map. */
export async function openStation(page: Page, { name }) {
  await page.locator('.leaflet-marker-pane').getByRole('button', { name }).dispatchEvent('click');
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Fills in and sends the open report sheet. */
export async function sendReport(page: Page, waitMinutes: number, vehicleCount: number) {
  await pressControl(page, `${waitMinutes} min`, 'radio');
  await pressControl(page, `${vehicleCount} vehicles`, 'radio');
  await pressControl(page, 'Send report');
}
