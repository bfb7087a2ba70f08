import { afterEach, expect, it, vi } from 'vitest';

import { createProductionAccountServices } from '@functions/accounts/productionAccountServices';

const PARAMETERS = {
  SIGN_IN_URL: 'https://sign-in.example.com/signIn',
  WEB_API_KEY: 'api-key',
  ACCOUNT_HASH_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example.com',
  EMAIL_SENDER: 'Vaaro <sign-in@example.com>',
};

afterEach(() => vi.unstubAllEnvs());

function readSettings(overrides = {}) {
  Object.entries({ ...PARAMETERS, ...overrides }).forEach((entry) => vi.stubEnv(...entry));
  return createProductionAccountServices().readSettings();
}

it('takes the origin of the page from its URL', () => {
  expect(readSettings().pageOrigin).toBe('https://sign-in.example.com');
});

it("lists only the app's redirect URI", () => {
  expect(readSettings().redirectUris).toEqual(['vaaro://sign-in']);
});

it('turns e-mail off for the SMTP_URL "none", also with a trailing newline', () => {
  expect(readSettings({ SMTP_URL: 'none\n', EMAIL_SENDER: '' }).smtp).toBeNull();
});

it.each([
  [{ SIGN_IN_URL: '', WEB_API_KEY: '', SMTP_URL: '' }, 'SIGN_IN_URL, WEB_API_KEY, SMTP_URL'],
  [{ SIGN_IN_URL: 'http://sign-in.example.com' }, 'SIGN_IN_URL'],
  [{ ACCOUNT_HASH_KEY: 'short' }, 'ACCOUNT_HASH_KEY'],
  [{ EMAIL_SENDER: '' }, 'EMAIL_SENDER'],
])('for %j, names %s', (overrides, names) => {
  expect(() => readSettings(overrides)).toThrow(`Missing or invalid parameters: ${names}.`);
});
