import { expect, type Page } from '@playwright/test';

import { DEFAULT_FIX } from '@dev/browser/fakes/simulatedDevice';
import { insertUser } from '@test/server/support/database';

/** Opens the app, past onboarding unless `isFreshInstall`. A reload then acts as a restart. */
export async function openApp(page: Page, options = {}) {
  const {
    isFreshInstall = false,
    position = DEFAULT_FIX,
    locationPermission = 'granted',
  } = options;
  const settings = { language: 'en', appearance: 'system', isOnboarded: !isFreshInstall };
  const device = { isOnline: options.isOnline ?? true, locationPermission, fix: toFix(position) };
  await page.addInitScript(
    (entries) => entries.forEach(([key, value]) => (localStorage[key] ??= JSON.stringify(value))),
    [
      ['vaaro/settings', { version: 1, state: settings }],
      ['preview/device', { version: 0, state: device }],
    ],
  );
  await page.goto('/?app');
  if (!isFreshInstall) await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
}

/** Signs in as a new account, so that no test is affected by another's rate limits or documents. */
export async function signInAsNewUser(page: Page, role = 'driver') {
  const { uid } = await insertUser({ role });
  await page.evaluate((userId) => window.preview.signInAs(userId), uid);
  await page.waitForFunction(() => window.preview.runtime.stores.session.getState().profile);
  return uid;
}

export function setDeviceState(page: Page, state) {
  return page.evaluate((changes) => window.preview.device.setState(changes), state);
}

export function setPosition(page: Page, position) {
  return setDeviceState(page, { fix: toFix(position) });
}

export function pressControl(page: Page, name: string | RegExp, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

/** Runs `action` and returns the URL that it hands to another app, without opening it. */
export async function captureOpenedUrl(page: Page, action: () => Promise<void>) {
  await page.evaluate(() => {
    window.openedUrl = undefined;
    window.preview.runtime.services.links.openUrl = async (url) => void (window.openedUrl = url);
  });
  await action();
  return new URL(await (await page.waitForFunction(() => window.openedUrl)).jsonValue());
}

function toFix({ lat, lng, accuracyM = DEFAULT_FIX.accuracyM }) {
  return { ...DEFAULT_FIX, lat, lng, accuracyM };
}
