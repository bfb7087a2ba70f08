import { beforeEach, describe, expect, it } from 'vitest';

import { createDevAccountServices } from '@dev/functions/devAccountServices';
import { MINUTE_MS } from '@domain/time';
import { findDocumentPaths } from '@test/server/reports/reportDatabase';
import { clearEmulators } from '@test/server/support/database';

import { callAuthApi, EMAIL, startSignInServer } from './signInServer';

const RATE_LIMITED = { reason: 'rate_limited' };

let server;

beforeEach(async () => {
  await clearEmulators();
  server = await startSignInServer();
});

const verifyCode = (code, email = EMAIL) => server.callApi('verifyEmailCode', { email, code });
const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');

function requestCode(email, forwardedFor = '203.0.113.1') {
  const headers = { 'X-Forwarded-For': forwardedFor };
  return server.callApi('sendEmailCode', { email, language: 'en' }, headers);
}

describe('sending', () => {
  it('sends a 6-digit code in the language of the page', async () => {
    const { recipient, subject, text, code } = await server.sendEmailCode(EMAIL, 'gu');
    expect(recipient).toBe(EMAIL);
    expect(subject).toMatch(/^\d{6} તમારો વારો કોડ છે$/);
    expect(text).toContain(code);
  });

  it('stores neither the code nor the address', async () => {
    const { code } = await server.sendEmailCode();
    expect(await findDocumentPaths(`"${code}"`)).toEqual([]);
    expect(await findDocumentPaths('ramesh')).toEqual([]);
  });

  it.each(['', 'ramesh', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the address %j',
    async (email) => {
      expect(await requestCode(email)).toEqual({ reason: 'invalid_email' });
    },
  );

  it('reports a failure of the SMTP server', async () => {
    const settings = createDevAccountServices().readSettings();
    // The local SMTP server refuses STARTTLS.
    settings.smtp.url += '?requireTLS=true';
    server = await startSignInServer({ accounts: { secrets: [], readSettings: () => settings } });
    expect(await requestCode(EMAIL)).toEqual({ reason: 'send_failed' });
  });
});

describe('send limits', () => {
  it('refuses the 4th code for an address within 15 minutes, from any caller', async () => {
    for (const host of [1, 2, 3]) expect(await requestCode(EMAIL, `203.0.113.${host}`)).toEqual({});
    expect(await requestCode(EMAIL, '203.0.113.4')).toEqual(RATE_LIMITED);
  });

  it('refuses the 11th code for an address within a day', async () => {
    for (let index = 0; index < 10; index++) {
      expect(await requestCode(EMAIL)).toEqual({});
      server.advanceClock(15 * MINUTE_MS);
    }
    expect(await requestCode(EMAIL)).toEqual(RATE_LIMITED);
  });

  it('refuses the 21st code within an hour for the last X-Forwarded-For entry only', async () => {
    const requestAs = (index, address) =>
      requestCode(`driver${index}@example.com`, `198.51.100.${index}, ${address}`);
    for (let index = 0; index < 20; index++) {
      expect(await requestAs(index, '203.0.113.1')).toEqual({});
    }
    expect(await requestAs(20, '203.0.113.1')).toEqual(RATE_LIMITED);
    expect(await requestAs(20, '203.0.113.2')).toEqual({});
  });
});

describe('verification', () => {
  it('gives one account to spellings of an address that differ in case and spaces', async () => {
    const first = await server.finishSignIn(await server.verifyEmail(EMAIL));
    const second = await server.finishSignIn(await server.verifyEmail(' Ramesh@Example.COM '));
    expect(second.uid).toBe(first.uid);
  });

  it('refuses a reused code', async () => {
    const { code } = await server.sendEmailCode();
    await verifyCode(code);
    expect(await verifyCode(code)).toEqual({ reason: 'code_expired' });
  });

  it('refuses a code that is 10 minutes old', async () => {
    const { code } = await server.sendEmailCode();
    server.advanceClock(10 * MINUTE_MS);
    expect(await verifyCode(code)).toEqual({ reason: 'code_expired' });
  });

  it('refuses a code for another address', async () => {
    const { code } = await server.sendEmailCode();
    expect(await verifyCode(code, 'other@example.com')).toEqual({ reason: 'code_expired' });
  });

  it.each([
    ['accepts', 4, { sessionToken: expect.any(String) }],
    ['refuses', 5, { reason: 'code_expired' }],
  ])('%s the right code after %i wrong ones', async (_outcome, wrongCount, expected) => {
    const { code } = await server.sendEmailCode();
    for (let index = 0; index < wrongCount; index++) {
      expect(await verifyCode(getWrongCode(code))).toEqual({ reason: 'wrong_code' });
    }
    expect(await verifyCode(code)).toEqual(expected);
  });

  it('does not use an account that claimed the address without proof', async () => {
    const { localId } = await callAuthApi('signUp', { email: EMAIL, password: 'password' });
    const { uid } = await server.finishSignIn(await server.verifyEmail());
    expect(localId).toBeDefined();
    expect(uid).not.toBe(localId);
  });
});
