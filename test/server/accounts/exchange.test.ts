import { beforeEach, describe, expect, it } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { buildAuthorizationQuery } from '@test/builders/authorization';
import { findDocumentPaths } from '@test/server/reports/reportDatabase';
import { auth, clearEmulators, collections } from '@test/server/support/database';

import { decodeJwt, fetchPhoneIdToken, startSignInServer } from './signInServer';

const REFUSAL = { code: 'unauthenticated' };

let server;
let session;

beforeEach(async () => {
  await clearEmulators();
  server = await startSignInServer();
  session = await server.verifyPhone();
});

describe('phone verification', () => {
  it('refuses an ID token whose sign-in is 5 minutes old', async () => {
    const idToken = await fetchPhoneIdToken();
    server.advanceClock(5 * MINUTE_MS + SECOND_MS);
    expect(await server.callApi('verifyPhone', { idToken })).toEqual({ reason: 'session_expired' });
  });

  it("refuses the app's own ID token", async () => {
    const { idToken } = await server.finishSignIn(session);
    expect(await server.callApi('verifyPhone', { idToken })).toEqual({ reason: 'session_expired' });
  });

  it('refuses text that is not an ID token', async () => {
    const response = await server.callApi('verifyPhone', { idToken: 'text' });
    expect(response).toEqual({ reason: 'session_expired' });
  });
});

describe('redirect', () => {
  const authorize = (queryOverrides) =>
    server.callApi('authorize', { ...session, query: buildAuthorizationQuery(queryOverrides) });

  it('carries only the code and the encoded state', async () => {
    const { redirectUrl } = await authorize({ state: 'a&code=b' });
    expect(redirectUrl).toMatch(/^vaaro:\/\/sign-in\?code=[\w-]{43}&state=a%26code%3Db$/);
  });

  it('refuses an unlisted redirect URI', async () => {
    const response = await authorize({ redirect_uri: 'https://example.com/sign-in' });
    expect(response).toEqual({ reason: 'invalid_request' });
  });

  it('refuses a session that is 5 minutes old', async () => {
    server.advanceClock(5 * MINUTE_MS);
    expect(await authorize()).toEqual({ reason: 'session_expired' });
  });

  it('stores neither the code nor the session token', async () => {
    expect(await findDocumentPaths(await server.issueCode(session))).toEqual([]);
    expect(await findDocumentPaths(session.sessionToken)).toEqual([]);
  });
});

describe('exchange', () => {
  it("creates a driver's document in the language of the page", async () => {
    const { uid } = await server.finishSignIn(session, { ui_locales: 'gu' });
    expect((await collections.users.doc(uid).get()).data()).toEqual({
      authSubject: uid,
      role: 'driver',
      language: 'gu',
      remindersEnabled: false,
      createdAt: expect.anything(),
    });
  });

  it('leaves the document of a returning driver unchanged', async () => {
    const { uid } = await server.finishSignIn(session);
    const { writeTime } = await collections.users.doc(uid).update({ isSuspended: true });
    await server.finishSignIn(await server.verifyPhone());
    expect((await collections.users.doc(uid).get()).updateTime).toEqual(writeTime);
  });

  it("puts no role in a moderator's custom token", async () => {
    const { uid } = await server.finishSignIn(session);
    await auth.setCustomUserClaims(uid, { role: 'moderator' });
    await collections.users.doc(uid).update({ role: 'moderator' });
    const { customToken } = await server.exchangeCode(await server.issueCode(session));
    expect(JSON.stringify(decodeJwt(customToken))).not.toContain('moderator');
  });

  it('refuses a reused code', async () => {
    const code = await server.issueCode(session);
    await server.exchangeCode(code);
    await expect(server.exchangeCode(code)).rejects.toMatchObject(REFUSAL);
  });

  it('accepts one of three simultaneous exchanges of a code', async () => {
    const code = await server.issueCode(session);
    const results = await Promise.allSettled([1, 2, 3].map(() => server.exchangeCode(code)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('refuses a code that is 60 seconds old', async () => {
    const code = await server.issueCode(session);
    server.advanceClock(60 * SECOND_MS);
    await expect(server.exchangeCode(code)).rejects.toMatchObject(REFUSAL);
  });

  it('refuses a wrong verifier and creates no user', async () => {
    const exchange = server.exchangeCode(await server.issueCode(session), 'a'.repeat(43));
    await expect(exchange).rejects.toMatchObject(REFUSAL);
    expect((await collections.users.get()).size).toBe(0);
  });

  it('names the field of a malformed verifier', async () => {
    await expect(server.exchangeCode('a'.repeat(43), 'short')).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining('codeVerifier'),
    });
  });
});
