import * as z from 'zod';

import { SECOND_MS } from '@domain/time';

/** Where the hosted page sends the authorization code. `vaaro` is the app's URL scheme. */
export const APP_REDIRECT_URI = 'vaaro://sign-in';

export const AUTHORIZATION_CODE_LIFETIME_MS = 60 * SECOND_MS;

/** 32 bytes in base64url: the form of every random token and of an S256 code challenge. */
export const tokenSchema = z.string().regex(/^[\w-]{43}$/);

export const authorizationGrantSchema = z.object({
  code: tokenSchema,
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

export type AuthorizationGrant = z.infer<typeof authorizationGrantSchema>;

export interface AccountCallables {
  exchangeAuthorizationCode: { request: AuthorizationGrant; response: { customToken: string } };
  deleteAccount: { request: object; response: object };
}
