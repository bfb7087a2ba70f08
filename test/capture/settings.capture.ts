import { test } from '@playwright/test';

import { openApp, pressControl } from '@test/e2e/support/previewApp';

import { captureState } from './captureState';

const PAGE_TITLES = { help: 'Help', safety: 'Safety', privacy: 'Privacy', credits: 'Data credits' };

test('settings and its information pages', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Settings', 'tab');
  await captureState(page, 'settings');
  for (const [name, title] of Object.entries(PAGE_TITLES)) {
    await pressControl(page, title);
    await captureState(page, `settings-${name}`);
    await pressControl(page, 'Back');
  }
});
