import pTimeout from 'p-timeout';

import { BackendError, getErrorCode } from '@/lib/backend/backendError';
import type { Services } from '@/lib/services';
import { AUTHORIZATION_CODE_LIFETIME_MS } from '@domain/accounts/callables';
import type { AuthorizationGrant } from '@domain/accounts/callables';
import type { Language } from '@domain/language';
import { SECOND_MS } from '@domain/time';

const EXCHANGE_TIMEOUT_MS = 15 * SECOND_MS;

export type SignInFailure = 'cancelled' | 'refused' | 'timedOut' | 'unreachable';

interface Authorization {
  grant: AuthorizationGrant;
  codeExpiresAt: number;
  customToken?: string;
}

/**
 * Returns a function that signs the driver in, or rejects with an error for `getSignInFailure`.
 * After a network failure the next call resumes the exchange, so the driver needs no second SMS.
 */
export function createSignInFlow(services: Services): (language: Language) => Promise<void> {
  let authorization: Authorization | null = null;
  return async (language) => {
    if (!authorization || isExpired(authorization)) {
      authorization = await requestAuthorization(services, language);
    }
    try {
      await pTimeout(completeSignIn(services, authorization), {
        milliseconds: EXCHANGE_TIMEOUT_MS,
        message: new BackendError('deadline-exceeded'),
      });
    } catch (error) {
      if (getSignInFailure(error) === 'refused') authorization = null;
      throw error;
    }
  };
}

export function getSignInFailure(error: unknown): SignInFailure {
  switch (getErrorCode(error)) {
    case 'cancelled':
      return 'cancelled';
    case 'deadline-exceeded':
      return 'timedOut';
    case 'unavailable':
      return 'unreachable';
    default:
      return 'refused';
  }
}

function isExpired({ codeExpiresAt, customToken }: Authorization): boolean {
  return customToken === undefined && Date.now() >= codeExpiresAt;
}

async function requestAuthorization(
  services: Services,
  language: Language,
): Promise<Authorization> {
  const grant = await services.signInBrowser.requestAuthorization(language);
  if (!grant) throw new BackendError('cancelled');
  return { grant, codeExpiresAt: Date.now() + AUTHORIZATION_CODE_LIFETIME_MS };
}

// The exchange outlives `EXCHANGE_TIMEOUT_MS`: a late response still signs the driver in.
async function completeSignIn({ backend }: Services, authorization: Authorization): Promise<void> {
  if (authorization.customToken === undefined) {
    const response = await backend.callFunction('exchangeAuthorizationCode', authorization.grant, {
      timeoutMs: AUTHORIZATION_CODE_LIFETIME_MS,
    });
    authorization.customToken = response.customToken;
  }
  await backend.account.signInWithToken(authorization.customToken);
}
