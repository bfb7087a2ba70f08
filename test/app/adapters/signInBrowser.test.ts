import { createHash } from 'node:crypto';
import { addEventListener } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createSignInBrowser } from '@/lib/signIn/signInBrowser';
import { flushPromises } from '@test/app/support/startRuntime';

// expo-auth-session builds and parses the real URLs; only its native dependencies are mocked.
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  makeRedirectUri: ({ native }) => native,
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove: jest.fn() })) }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm, text) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const PAGE_URL = 'https://sign-in.example.com/';
const browser = createSignInBrowser(PAGE_URL);

beforeEach(() => jest.clearAllMocks());

const getOpenedUrl = () => new URL(openAuthSessionAsync.mock.lastCall[0]);
const getRedirectUrl = (state = getOpenedUrl().searchParams.get('state')) =>
  `vaaro://sign-in?code=code-1&state=${state}`;

function redirectWithState(state?) {
  openAuthSessionAsync.mockImplementation(async () => ({
    type: 'success',
    url: getRedirectUrl(state),
  }));
}

it("opens the page in the app's language with the app's redirect URI", async () => {
  redirectWithState();
  await browser.requestAuthorization('gu');
  expect(getOpenedUrl().href).toContain(`${PAGE_URL}?`);
  expect(Object.fromEntries(getOpenedUrl().searchParams)).toMatchObject({
    ui_locales: 'gu',
    redirect_uri: 'vaaro://sign-in',
  });
});

it('returns the code with the verifier of the challenge that it sent', async () => {
  redirectWithState();
  const { code, codeVerifier } = await browser.requestAuthorization('en');
  expect(code).toBe('code-1');
  expect(getOpenedUrl().searchParams.get('code_challenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
});

it('rejects a redirect with another state', async () => {
  redirectWithState('other');
  await expect(browser.requestAuthorization('en')).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

it.each(['cancel', 'dismiss'])('returns null when the browser reports %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  const grant = browser.requestAuthorization('en');
  await jest.advanceTimersByTimeAsync(1000);
  expect(await grant).toBeNull();
});

it('accepts a redirect that arrives just after the dismissal', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  const grant = browser.requestAuthorization('en');
  await flushPromises();
  const [, handleUrl] = addEventListener.mock.lastCall;
  handleUrl({ url: getRedirectUrl() });
  expect(await grant).toMatchObject({ code: 'code-1' });
});

it('stops listening for links when the browser cannot open', async () => {
  openAuthSessionAsync.mockRejectedValue(new Error('No browser'));
  await expect(browser.requestAuthorization('en')).rejects.toThrow('No browser');
  expect(addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
});
