import type {
  AuthenticationResponseJSON,
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
  RegistrationResponseJSON,
} from '@simplewebauthn/server';

import type { SignInErrorReason } from '@domain/accounts/signInError';
import type { Language } from '@domain/language';

/** Proof that the page has verified a driver. It is held only in the page's memory. */
export interface SignInSession {
  sessionToken: string;
}

/**
 * The contract between the hosted page and its function: `POST api/NAME` with JSON in both
 * directions. A failure has an error status and the body `{ reason }`.
 */
interface PageApi {
  verifyPhone: { request: { idToken: string }; response: SignInSession };
  sendEmailCode: { request: { email: string; language: Language }; response: void };
  verifyEmailCode: { request: { email: string; code: string }; response: SignInSession };
  startPasskeySignIn: { request: object; response: PublicKeyCredentialRequestOptionsJSON };
  verifyPasskey: { request: { credential: AuthenticationResponseJSON }; response: SignInSession };
  startPasskeyRegistration: {
    request: SignInSession;
    response: PublicKeyCredentialCreationOptionsJSON;
  };
  registerPasskey: {
    request: SignInSession & { credential: RegistrationResponseJSON };
    response: void;
  };
  authorize: {
    request: SignInSession & { query: Record<string, string> };
    response: { redirectUrl: string };
  };
}

export type EndpointName = keyof PageApi;
export type EndpointRequest<Name extends EndpointName> = PageApi[Name]['request'];
export type EndpointResponse<Name extends EndpointName> = PageApi[Name]['response'];

/** What the server embeds in the page for its script. */
export interface PageConfig {
  firebaseApiKey: string;
  language: Language;
  isEmailEnabled: boolean;
  errorMessages: Record<SignInErrorReason, string>;
}
