import { test } from '@playwright/test';

import { getEmulatorSignInUrl } from '@dev/emulators/emulatorClient';
import { getConfiguredPorts } from '@dev/ports';
import { buildAuthorizationQuery } from '@test/builders/authorization';
import { addAuthenticator, readSentCode } from '@test/e2e/support/signInPage';

import { captureState } from './captureState';

const MOBILE_NUMBER = '9825012345';

async function sendSmsCode(page, typedNumber = MOBILE_NUMBER) {
  await page.fill('#phone-input', typedNumber);
  await page.click('#phone-submit');
}

async function verifySmsCode(page) {
  await sendSmsCode(page);
  await page.fill('#code-input', await readSentCode(page, MOBILE_NUMBER));
  await page.locator('#passkey-step').waitFor();
}

const STATES = {
  phone: async () => {},
  'phone-invalid': (page) => sendSmsCode(page, '98250'),
  email: (page) => page.click('#use-email'),
  async 'email-sending'(page) {
    await page.click('#use-email');
    await page.fill('#email-input', 'ramesh@example.com');
    await page.click('#email-submit');
  },
  async code(page) {
    await sendSmsCode(page);
    await page.locator('#code-step').waitFor();
  },
  async 'code-wrong'(page) {
    await sendSmsCode(page);
    await page.fill('#code-input', '204816');
    await page.locator('#code-error:not(:empty)').waitFor();
  },
  passkey: verifySmsCode,
  async return(page) {
    await verifySmsCode(page);
    await page.click('#skip-passkey');
  },
  'invalid-link': (page) => page.goto(page.url().replace('state=', 'unknown=')),
};

for (const [name, enterState] of Object.entries(STATES)) {
  test(`sign-in page: ${name}`, async ({ page }) => {
    await addAuthenticator(page);
    // A busy machine can look like a weak network, on which the page skips its fonts.
    await page.addInitScript(() => delete Navigator.prototype.connection);
    await page.route('**/api/sendEmailCode', () => {});
    await page.route('**/api/authorize', (route) => route.fulfill({ json: { redirectUrl: '#' } }));
    const pageUrl = getEmulatorSignInUrl('localhost', getConfiguredPorts());

    // The server renders the text, so each language loads the page and enters the state again.
    await captureState(page, `sign-in-page-${name}`, async (_page, language) => {
      if (page.url().includes(`ui_locales=${language}`)) return;
      const query = new URLSearchParams(buildAuthorizationQuery({ ui_locales: language }));
      await page.goto(`${pageUrl}?${query}`);
      await enterState(page);
    });
  });
}
