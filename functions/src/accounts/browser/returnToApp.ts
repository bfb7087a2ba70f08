import { SECOND_MS } from '@domain/time';
import type { SignInSession } from '@functions/accounts/pageApi';

import { callApi } from './callApi';
import { setSubmitAction, showStep, submitStep } from './steps';

/** Half the lifetime of an authorization code, which leaves the app time for the exchange. */
const CODE_REUSE_DURATION_MS = 30 * SECOND_MS;

/**
 * Redirects to the app with an authorization code. A browser can refuse to open an app when the
 * last tap was seconds ago, so the step's button repeats the redirect without waiting for a request.
 */
export function returnToApp(session: SignInSession): void {
  const query = Object.fromEntries(new URLSearchParams(location.search));
  let redirect = { url: '', expiresAt: 0 };
  setSubmitAction('return', async () => {
    if (Date.now() >= redirect.expiresAt) {
      const { redirectUrl } = await callApi('authorize', { ...session, query });
      redirect = { url: redirectUrl, expiresAt: Date.now() + CODE_REUSE_DURATION_MS };
    }
    location.replace(redirect.url);
  });
  showStep('return');
  submitStep('return');
}
