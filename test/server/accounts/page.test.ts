import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it } from 'vitest';

import { getEmulatorDirectory } from '@dev/emulators/startEmulators';
import { createDevAccountServices } from '@dev/functions/devAccountServices';
import { MINUTE_MS } from '@domain/time';
import { buildAuthorizationQuery } from '@test/builders/authorization';
import { clearEmulators } from '@test/server/support/database';

import { startSignInServer } from './signInServer';

beforeEach(clearEmulators);

async function fetchPage(queryOverrides = {}, settingOverrides = {}) {
  const settings = {
    ...createDevAccountServices().readSettings(),
    pageDirectory: join(getEmulatorDirectory(), 'functions/dist/signInPage'),
    ...settingOverrides,
  };
  const { url } = await startSignInServer({
    accounts: { secrets: [], readSettings: () => settings },
  });
  const query = new URLSearchParams(buildAuthorizationQuery(queryOverrides));
  const response = await fetch(`${url}/?${query}`, { redirect: 'manual' });
  return { status: response.status, headers: response.headers, html: await response.text() };
}

describe('page', () => {
  it.each([
    ['gu', 'મોબાઇલ નંબર'],
    ['hi', 'मोबाइल नंबर'],
    ['en', 'Mobile number'],
    ['ta', 'Mobile number'],
  ])('labels the phone field for language %s as "%s"', async (language, label) => {
    expect((await fetchPage({ ui_locales: language })).html).toContain(`>${label}</label>`);
  });

  it.each([
    { redirect_uri: 'https://example.com/sign-in' },
    { redirect_uri: 'vaaro://sign-in.example.com' },
    { code_challenge: '' },
    { code_challenge_method: 'plain' },
  ])('shows a notice and no form for the query %j', async (query) => {
    const { status, html } = await fetchPage(query);
    expect(status).toBe(400);
    expect(html).toContain('This link does not work');
    expect(html).not.toContain('<form');
  });

  it('writes no value of the query into the page', async () => {
    const { html } = await fetchPage({ state: '<b>marker</b>', ui_locales: '"><b>marker</b>' });
    expect(html).not.toContain('marker');
  });

  it('offers e-mail only when an SMTP server is set', async () => {
    expect((await fetchPage()).html).toContain('Use e-mail');
    expect((await fetchPage({}, { smtp: null })).html).not.toContain('Use e-mail');
  });

  it('allows only its own script and reCAPTCHA', async () => {
    const { headers, html } = await fetchPage();
    const [, nonce] = html.match(/<script nonce="(.+?)">/);
    expect(headers.get('Content-Security-Policy')).toContain(
      `default-src 'none';script-src 'nonce-${nonce}' https://www.google.com/recaptcha/ https://www.gstatic.com/recaptcha/;`,
    );
  });

  it.each(['gu', 'hi', 'en'])('transfers under 60 kB in language %s', async (language) => {
    const { headers, html } = await fetchPage({ ui_locales: language });
    expect(headers.get('Content-Encoding')).toBe('gzip');
    expect(gzipSync(html).length).toBeLessThan(60_000);
  });
});

describe('API', () => {
  it.each([
    ['an unknown endpoint', 'constructor', {}, {}],
    ['a missing field', 'verifyPhone', {}, {}],
    ['a body over 32 KiB', 'verifyPhone', { idToken: 'a'.repeat(33_000) }, {}],
    ['a body that is not JSON', 'startPasskeySignIn', {}, { 'Content-Type': 'text/plain' }],
  ])('refuses %s', async (_description, name, body, headers) => {
    const { callApi } = await startSignInServer();
    expect(await callApi(name, body, headers)).toEqual({ reason: 'invalid_request' });
  });

  it('refuses the 121st request of a caller until 5 minutes have passed', async () => {
    const { callApi, advanceClock } = await startSignInServer();
    for (let index = 0; index < 120; index++) {
      expect(await callApi('startPasskeySignIn', {})).toHaveProperty('challenge');
    }
    expect(await callApi('startPasskeySignIn', {})).toEqual({ reason: 'rate_limited' });
    advanceClock(5 * MINUTE_MS);
    expect(await callApi('startPasskeySignIn', {})).toHaveProperty('challenge');
  });
});
