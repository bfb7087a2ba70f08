import { createHash } from 'node:crypto';
import { HttpsError } from 'firebase-functions/https';
import * as z from 'zod';

import { AUTHORIZATION_CODE_LIFETIME_MS, tokenSchema } from '@domain/accounts/callables';
import type { AuthorizationGrant } from '@domain/accounts/callables';
import { SignInError } from '@domain/accounts/signInError';
import { languageSchema } from '@domain/language';

import type { AccountContext } from './accountServices';
import { getAccountCollection, getExpiryTime } from './documents';
import { ensureUserDocument } from './ensureUserDocument';
import { issueToken, redeemToken } from './tokens';

export const pageLanguageSchema = languageSchema.catch('en');

/** The query with which the app opens the page: an OAuth 2.0 authorization request with PKCE. */
const authorizationRequestSchema = z.object({
  redirect_uri: z.string(),
  state: z.string().min(1).max(256),
  code_challenge: tokenSchema,
  code_challenge_method: z.literal('S256'),
  ui_locales: pageLanguageSchema,
});

/** Returns `null` for a malformed `query`, and for one whose redirect URI is not listed. */
export function parseAuthorizationRequest(
  { settings }: AccountContext,
  query: unknown,
): z.infer<typeof authorizationRequestSchema> | null {
  const { data } = authorizationRequestSchema.safeParse(query);
  return data && settings.redirectUris.includes(data.redirect_uri) ? data : null;
}

/** Issues an authorization code for `userId`, and returns the URL that delivers it to the app. */
export async function createRedirectUrl(
  context: AccountContext,
  userId: string,
  query: unknown,
): Promise<string> {
  const request = parseAuthorizationRequest(context, query);
  if (!request) throw new SignInError('invalid_request');
  const code = await issueToken(getAccountCollection(context, 'authorizationCodes'), {
    userId,
    codeChallenge: request.code_challenge,
    language: request.ui_locales,
    expiresAt: getExpiryTime(context, AUTHORIZATION_CODE_LIFETIME_MS),
  });
  return `${request.redirect_uri}?${new URLSearchParams({ code, state: request.state })}`;
}

/** The first attempt uses up `code`, also when `codeVerifier` is wrong. */
export async function exchangeAuthorizationCode(
  context: AccountContext,
  { code, codeVerifier }: AuthorizationGrant,
): Promise<{ customToken: string }> {
  const codes = getAccountCollection(context, 'authorizationCodes');
  const authorization = await redeemToken(context, codes, code);
  if (!authorization) throw new HttpsError('unauthenticated', 'code: unknown, used or expired');

  const { userId, codeChallenge, language } = authorization;
  if (createHash('sha256').update(codeVerifier).digest('base64url') !== codeChallenge) {
    throw new HttpsError('unauthenticated', 'codeVerifier: does not match the code challenge');
  }
  // The token carries no role: a claim in a custom token would survive a demotion.
  const [customToken] = await Promise.all([
    context.auth.createCustomToken(userId),
    ensureUserDocument(context, userId, language),
  ]);
  return { customToken };
}
