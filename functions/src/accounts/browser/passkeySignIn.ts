import {
  browserSupportsWebAuthn,
  platformAuthenticatorIsAvailable,
  startAuthentication,
  startRegistration,
  WebAuthnError,
} from '@simplewebauthn/browser';

import type { SignInSession } from '@functions/accounts/pageApi';

import { callApi } from './callApi';
import { getElement } from './elements';
import { returnToApp } from './returnToApp';
import { setClickAction, setSubmitAction, showStep } from './steps';

export function setUpPasskeySignIn(): void {
  getElement('use-passkey').hidden = !browserSupportsWebAuthn();
  setClickAction('use-passkey', async () => {
    const optionsJSON = await callApi('startPasskeySignIn', {});
    const credential = await startAuthentication({ optionsJSON });
    returnToApp(await callApi('verifyPasskey', { credential }));
  });
}

/** Offers to create a passkey if this phone can hold one, then returns to the app. */
export async function offerPasskey(session: SignInSession): Promise<void> {
  if (!(await platformAuthenticatorIsAvailable())) return returnToApp(session);
  setSubmitAction('passkey', async () => {
    await createPasskey(session);
    returnToApp(session);
  });
  setClickAction('skip-passkey', () => returnToApp(session));
  showStep('passkey');
}

async function createPasskey(session: SignInSession): Promise<void> {
  const optionsJSON = await callApi('startPasskeyRegistration', session);
  try {
    const credential = await startRegistration({ optionsJSON });
    await callApi('registerPasskey', { ...session, credential });
  } catch (error) {
    const isAlreadyRegistered =
      error instanceof WebAuthnError && error.code === 'ERROR_AUTHENTICATOR_PREVIOUSLY_REGISTERED';
    if (!isAlreadyRegistered) throw error;
  }
}
