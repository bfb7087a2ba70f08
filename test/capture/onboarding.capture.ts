import { test } from '@playwright/test';

import { openApp, pressControl } from '@test/e2e/support/previewApp';

import { captureState } from './captureState';

test('onboarding', async ({ page }) => {
  await openApp(page, { isFreshInstall: true, locationPermission: 'undetermined' });
  await page.getByRole('radio', { name: 'English' }).waitFor();
  await captureState(page, 'onboarding-language');
  await pressControl(page, 'Continue');
  await captureState(page, 'onboarding-safety');
  await pressControl(page, 'I understand');
  await captureState(page, 'onboarding-location');
});
