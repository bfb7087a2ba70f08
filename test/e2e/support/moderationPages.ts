import type { Page } from '@playwright/test';

import { pressControl } from './previewApp';

export async function openSettingsRow(page: Page, title: string) {
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, new RegExp(`^${title}`));
}

/** Drags the map of the open form sideways, which moves the pin the other way. */
export async function dragPinMap(page: Page, distancePx: number) {
  const map = page.locator('.preview-map:visible').last();
  await map.hover();
  const { x, y, width, height } = await map.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distancePx, y + height / 2, { steps: 5 });
  await page.mouse.up();
}
