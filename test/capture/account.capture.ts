import { test } from '@playwright/test';

import { openApp, pressControl, setDeviceState } from '@test/e2e/support/previewApp';
import { createMobileNumber } from '@test/e2e/support/signInPage';
import { auth, insertUser } from '@test/server/support/database';

import { captureState } from './captureState';

const UNKNOWN_GRANT = { code: 'a'.repeat(43), codeVerifier: 'a'.repeat(43) };

function setPageResult(page, grant) {
  return page.evaluate((result) => {
    window.preview.runtime.services.signInBrowser.requestAuthorization = async () => result;
  }, grant);
}

async function openSettingsAsUser(page, userFields) {
  const { uid } = await insertUser(userFields);
  await auth.updateUser(uid, { phoneNumber: `+91${createMobileNumber()}` });
  await openApp(page);
  await page.evaluate((userId) => window.preview.signInAs(userId), uid);
  await pressControl(page, 'Settings', 'tab');
  await page.getByText('••••••').waitFor();
}

test('sign-in', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Settings', 'tab');
  await captureState(page, 'account-guest');
  await pressControl(page, 'Sign in');
  await captureState(page, 'account-sign-in');

  await setPageResult(page, null);
  await pressControl(page, 'Continue');
  await captureState(page, 'account-sign-in-cancelled');

  await setDeviceState(page, { isOnline: false });
  await pressControl(page, 'Try again');
  await captureState(page, 'account-sign-in-unreachable');

  await setDeviceState(page, { isOnline: true });
  await setPageResult(page, UNKNOWN_GRANT);
  await pressControl(page, 'Try again');
  await page.getByText('We could not sign you in').waitFor();
  await captureState(page, 'account-sign-in-refused');

  await page.route('**/exchangeAuthorizationCode', () => {});
  await pressControl(page, 'Try again');
  await page.getByText('taking too long').waitFor();
  await captureState(page, 'account-sign-in-timed-out');
});

test('sign-in in progress', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Sign in');
  await pressControl(page, 'Continue');
  await captureState(page, 'account-sign-in-pending');
});

test('moderator', async ({ page }) => {
  await openSettingsAsUser(page, { role: 'moderator' });
  await captureState(page, 'account-moderator');
  await pressControl(page, /Sign out/);
  await captureState(page, 'account-sign-out');
});

test('deletion of a suspended account', async ({ page }) => {
  await openSettingsAsUser(page, { isSuspended: true });
  await captureState(page, 'account-suspended');
  await pressControl(page, /Delete account/);
  await captureState(page, 'account-delete');
  await pressControl(page, 'Delete my account');
  await captureState(page, 'account-delete-confirm');

  await setDeviceState(page, { isOnline: false });
  await pressControl(page, 'Delete');
  await captureState(page, 'account-delete-failed');

  await setDeviceState(page, { isOnline: true });
  await page.route('**/deleteAccount', () => {});
  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Delete');
  await captureState(page, 'account-delete-pending');
});
