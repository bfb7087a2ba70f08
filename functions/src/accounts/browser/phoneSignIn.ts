import { initializeApp } from 'firebase/app';
import {
  initializeAuth,
  inMemoryPersistence,
  RecaptchaVerifier,
  signInWithPhoneNumber,
} from 'firebase/auth';
import type { Auth, UserCredential } from 'firebase/auth';
import pTimeout from 'p-timeout';

import { parsePhoneNumber } from '@domain/accounts/contact';
import { SignInError } from '@domain/accounts/signInError';
import { MINUTE_MS } from '@domain/time';

import { callApi } from './callApi';
import { startCodeStep, type CodeVerifier } from './codeStep';
import { getInput } from './elements';
import { pageConfig } from './pageConfig';
import { setSubmitAction } from './steps';

/** Includes solving a reCAPTCHA challenge. Firebase waits forever for one that was dismissed. */
const SEND_TIMEOUT_MS = 2 * MINUTE_MS;

/** The browser keeps no session: the page only proves the phone number to the server. */
export function createPageAuth(): Auth {
  const app = initializeApp({ apiKey: pageConfig.firebaseApiKey });
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  auth.languageCode = pageConfig.language;
  return auth;
}

export function setUpPhoneSignIn(auth: Auth): void {
  const input = getInput('phone');
  // reCAPTCHA downloads while the driver types. If that fails, sending the code loads it again.
  const preloadRecaptcha = (): void => void createRecaptcha(auth).render().catch(console.warn);
  input.addEventListener('input', preloadRecaptcha, { once: true });

  setSubmitAction('phone', async () => {
    const phoneNumber = parsePhoneNumber(input.value);
    if (!phoneNumber) throw new SignInError('invalid_phone_number');
    await startCodeStep('phone', { phoneNumber }, () => sendSmsCode(auth, phoneNumber));
  });
}

async function sendSmsCode(auth: Auth, phoneNumber: string): Promise<CodeVerifier> {
  // A used verifier is not always reusable, so each SMS gets its own.
  const request = signInWithPhoneNumber(auth, phoneNumber, createRecaptcha(auth));
  const confirmation = await pTimeout(request, { milliseconds: SEND_TIMEOUT_MS });
  let credential: UserCredential | undefined;
  return async (code) => {
    // Firebase accepts a code once, so a retry after a failed `verifyPhone` reuses its result.
    credential ??= await confirmation.confirm(code);
    return callApi('verifyPhone', { idToken: await credential.user.getIdToken() });
  };
}

function createRecaptcha(auth: Auth): RecaptchaVerifier {
  const container = document.body.appendChild(document.createElement('div'));
  return new RecaptchaVerifier(auth, container, { size: 'invisible' });
}
