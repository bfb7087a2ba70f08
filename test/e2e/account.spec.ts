import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';

import { getEmulatorSignInUrl } from '@dev/emulators/emulatorClient';
import { getConfiguredPorts } from '@dev/ports';
import { buildAuthorizationQuery } from '@test/builders/authorization';
import { auth, collections } from '@test/server/support/database';

import { openApp, pressControl, setDeviceState, signInAsNewUser } from './support/previewApp';
import { addAuthenticator, createMobileNumber, readSentCode } from './support/signInPage';

const PAGE_URL = getEmulatorSignInUrl('localhost', getConfiguredPorts());
const PAGE_QUERY = new URLSearchParams(buildAuthorizationQuery());

/** `app` is `page` itself, or the frame that holds the app. */
async function openSignInPage(page, app = page) {
  await pressControl(app, 'Settings', 'tab');
  await pressControl(app, 'Sign in');
  const [popup] = await Promise.all([page.waitForEvent('popup'), pressControl(app, 'Continue')]);
  await popup.waitForLoadState();
  return popup;
}

async function requestSmsCode(popup, typedNumber) {
  await popup.getByLabel('Mobile number').fill(typedNumber);
  await pressControl(popup, 'Send code');
}

async function requestEmailCode(popup) {
  const email = `driver-${randomUUID()}@example.com`;
  await pressControl(popup, 'Use e-mail');
  await popup.getByLabel('E-mail address').fill(email);
  await pressControl(popup, 'Send code');
  return email;
}

async function enterSentCode(popup, recipient) {
  await popup.getByLabel('6-digit code').fill(await readSentCode(popup, recipient));
}

async function verifyNewNumber(popup) {
  const mobileNumber = createMobileNumber();
  await requestSmsCode(popup, mobileNumber);
  await enterSentCode(popup, mobileNumber);
  return mobileNumber;
}

async function signInByPhone(page) {
  await openApp(page);
  const mobileNumber = await verifyNewNumber(await openSignInPage(page));
  await expectSignedIn(page, mobileNumber);
  return mobileNumber;
}

function expectSignedIn(app, mobileNumber) {
  return expect(app.getByText(`•••••• ${mobileNumber.slice(-4)}`)).toBeVisible();
}

async function reconnect(page) {
  await setDeviceState(page, { isOnline: false });
  await setDeviceState(page, { isOnline: true });
}

test('a phone sign-in survives a restart', async ({ page }) => {
  const mobileNumber = await signInByPhone(page);
  await page.reload();
  await pressControl(page, 'Settings', 'tab');
  await expectSignedIn(page, mobileNumber);

  await pressControl(page, 'हिन्दी', 'radio');
  const { uid } = await auth.getUserByPhoneNumber(`+91${mobileNumber}`);
  const readLanguage = async () => (await collections.users.doc(uid).get()).get('language');
  await expect.poll(readLanguage).toBe('hi');
});

test('a phone sign-in survives a restart without a network', async ({ page }) => {
  const mobileNumber = await signInByPhone(page);
  await setDeviceState(page, { isOnline: false });
  await page.reload();
  await pressControl(page, 'Settings', 'tab');
  await expectSignedIn(page, mobileNumber);
});

test('the preview controls show the SMS code for a sign-in from the framed app', async ({
  page,
}) => {
  await openApp(page);
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.goto('/');
  const app = page.frameLocator('iframe[title=Vaaro]');
  const popup = await openSignInPage(page, app);
  await requestSmsCode(popup, '૦૯૮૨૫૦ ૧૨૩૪૫');

  const latestCode = page.getByLabel('Latest SMS code');
  await expect(latestCode).toContainText('for +919825012345');
  await popup.getByLabel('6-digit code').fill((await latestCode.textContent()).slice(0, 6));
  await expectSignedIn(app, '9825012345');
});

test('an e-mailed code signs in', async ({ page }) => {
  await openApp(page);
  const popup = await openSignInPage(page);
  await enterSentCode(popup, await requestEmailCode(popup));
  await expect(page.getByText('d•••@example.com')).toBeVisible();
});

test('a passkey created after a phone sign-in signs in without a code', async ({ page }) => {
  await openApp(page);
  const firstPopup = await openSignInPage(page);
  const passkeys = await addAuthenticator(firstPopup);
  const mobileNumber = await verifyNewNumber(firstPopup);
  await pressControl(firstPopup, 'Create a passkey');
  await pressControl(page, /Sign out/);
  await pressControl(page, 'Yes, sign out');

  const secondPopup = await openSignInPage(page);
  await addAuthenticator(secondPopup, passkeys);
  await pressControl(secondPopup, 'Use a passkey');
  await expectSignedIn(page, mobileNumber);
});

test('a resent code signs in after a wrong code', async ({ page, context }) => {
  await context.clock.install();
  await openApp(page);
  const popup = await openSignInPage(page);
  const mobileNumber = createMobileNumber();
  await requestSmsCode(popup, mobileNumber);
  const wrongCode = (await readSentCode(popup, mobileNumber)) === '000000' ? '111111' : '000000';
  await popup.getByLabel('6-digit code').fill(wrongCode);
  await expect(popup.getByRole('alert')).toContainText('That code is not right');

  await context.clock.fastForward('00:31');
  await pressControl(popup, 'Send the code again');
  await expect(popup.getByLabel('6-digit code')).toBeEmpty();
  await enterSentCode(popup, mobileNumber);
  await expectSignedIn(page, mobileNumber);
});

test('an SMS code still works after the network failed during its verification', async ({
  page,
}) => {
  await openApp(page);
  const popup = await openSignInPage(page);
  await popup.route('**/api/verifyPhone', (route) => route.abort(), { times: 1 });
  const mobileNumber = await verifyNewNumber(popup);
  await expect(popup.getByRole('alert')).toContainText('No connection');
  await pressControl(popup, 'Verify');
  await expectSignedIn(page, mobileNumber);
});

test('the page keeps only the last four digits once the code is sent', async ({ page }) => {
  await openApp(page);
  const popup = await openSignInPage(page);
  await requestSmsCode(popup, '+91-98250-67890');
  await expect(popup.getByText('We sent it to •••••• 7890')).toBeVisible();
  await expect(popup.getByLabel('Mobile number')).toHaveValue('');
});

test('the page reaches its API from a function path without a trailing slash', async ({ page }) => {
  await page.goto(`${PAGE_URL.slice(0, -1)}?${PAGE_QUERY}`);
  await requestEmailCode(page);
  await expect(page.getByText('Enter the code')).toBeVisible();
});

test('the page reaches its API from the root of an origin', async ({ page }) => {
  const rootUrl = new URL('/', PAGE_URL).href;
  await page.route(`${rootUrl}**`, (route) =>
    route.continue({ url: route.request().url().replace(rootUrl, PAGE_URL) }),
  );
  await page.goto(`${rootUrl}?${PAGE_QUERY}`);
  await requestEmailCode(page);
  await expect(page.getByText('Enter the code')).toBeVisible();
});

for (const [effectiveType, expectedCount] of [
  ['4g', 2],
  ['3g', 0],
]) {
  test(`the page loads ${expectedCount} fonts on a ${effectiveType} network`, async ({ page }) => {
    await page.addInitScript(
      (value) => void Object.defineProperty(navigator, 'connection', { value }),
      { effectiveType },
    );
    await page.goto(`${PAGE_URL}?${PAGE_QUERY}`);
    expect(await page.evaluate(() => document.fonts.size)).toBe(expectedCount);
  });
}

test('a promoted driver can call a moderator function without signing in again', async ({
  page,
}) => {
  await openApp(page);
  const userId = await signInAsNewUser(page);
  await pressControl(page, 'Settings', 'tab');
  await auth.setCustomUserClaims(userId, { role: 'moderator' });
  await collections.users.doc(userId).update({ role: 'moderator' });
  await reconnect(page);
  await expect(page.getByText('Moderator', { exact: true })).toBeVisible();

  const response = await page.evaluate(() =>
    window.preview.runtime.services.backend.callFunction('listFlaggedReports', {}),
  );
  expect(response).toHaveProperty('items');
});

test('deleting the account removes its phone number and leaves a guest', async ({ page }) => {
  const phoneNumber = `+91${await signInByPhone(page)}`;
  await pressControl(page, /Delete account/);
  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Delete');
  await expect(page.getByText('You are a guest')).toBeVisible();
  expect((await auth.getUsers([{ phoneNumber }])).users).toEqual([]);
});
