import { AuthRequest, makeRedirectUri, type AuthSessionResult } from 'expo-auth-session';
import { addEventListener } from 'expo-linking';
import pTimeout from 'p-timeout';

import { BackendError } from '@/lib/backend/backendError';
import { APP_REDIRECT_URI, type AuthorizationGrant } from '@domain/accounts/callables';
import type { Language } from '@domain/language';

const LATE_REDIRECT_TIMEOUT_MS = 750;

export interface SignInBrowser {
  /** Opens the hosted page. Resolves to `null` if the driver closes it without signing in. */
  requestAuthorization(language: Language): Promise<AuthorizationGrant | null>;
}

export function createSignInBrowser(pageUrl: string): SignInBrowser {
  return {
    async requestAuthorization(language) {
      const request = new AuthRequest({
        clientId: 'vaaro',
        redirectUri: makeRedirectUri({ native: APP_REDIRECT_URI, path: 'sign-in' }),
        usePKCE: true,
        extraParams: { ui_locales: language },
      });
      const result = await openPage(request, pageUrl);
      if (result.type === 'error') throw new BackendError('unauthenticated', result.error?.message);
      const { codeVerifier = '' } = request;
      return result.type === 'success' ? { code: result.params.code, codeVerifier } : null;
    },
  };
}

/** Android can report the browser as dismissed just before it delivers the redirect. */
async function openPage(request: AuthRequest, pageUrl: string): Promise<AuthSessionResult> {
  let subscription: { remove(): void } | undefined;
  const redirect = new Promise<AuthSessionResult>((resolve) => {
    subscription = addEventListener('url', ({ url }) => {
      if (url.startsWith(request.redirectUri)) resolve(request.parseReturnUrl(url));
    });
  });
  try {
    const result = await request.promptAsync({ authorizationEndpoint: pageUrl });
    if (result.type !== 'dismiss') return result;
    return await pTimeout(redirect, {
      milliseconds: LATE_REDIRECT_TIMEOUT_MS,
      fallback: () => result,
    });
  } finally {
    subscription?.remove();
  }
}
