import { randomInt } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

import { fetchEmailCodes, fetchSmsCodes } from '@dev/emulators/sentCodes';
import { getConfiguredPorts } from '@dev/ports';

/** Ten digits that no other test uses. */
export function createMobileNumber() {
  return String(randomInt(7_000_000_000, 9_000_000_000));
}

/** The code that was last sent to `recipient`, once `page` asks for it. */
export async function readSentCode(page: Page, recipient: string) {
  await expect(page.locator('#code-input')).toBeVisible();
  const fetchCodes = recipient.includes('@') ? fetchEmailCodes : fetchSmsCodes;
  const sentCodes = await fetchCodes('127.0.0.1', getConfiguredPorts());
  return sentCodes.findLast((sentCode) => sentCode.recipient.endsWith(recipient)).code;
}

/** Gives `page` a built-in authenticator with `passkeys`. The result collects new passkeys. */
export async function addAuthenticator(page: Page, passkeys = []) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  for (const credential of passkeys) {
    await session.send('WebAuthn.addCredential', { authenticatorId, credential });
  }
  const createdPasskeys = [];
  session.on('WebAuthn.credentialAdded', ({ credential }) => createdPasskeys.push(credential));
  return createdPasskeys;
}
