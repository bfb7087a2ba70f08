/** This verifier and the challenge below are the example of RFC 7636, appendix B. */
export const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';

/** The query with which the app opens the hosted sign-in page. */
export function buildAuthorizationQuery(overrides = {}) {
  return {
    redirect_uri: 'vaaro://sign-in',
    state: 'state-1',
    code_challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
    code_challenge_method: 'S256',
    ui_locales: 'en',
    ...overrides,
  };
}
