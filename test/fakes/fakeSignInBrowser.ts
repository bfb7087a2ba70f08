export const FAKE_GRANT = { code: 'authorization-code', codeVerifier: 'code-verifier' };

/** A `SignInBrowser` on whose page the driver signs in at once. */
export function createFakeSignInBrowser() {
  return { requestAuthorization: jest.fn(async () => FAKE_GRANT) };
}
