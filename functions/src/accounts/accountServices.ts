import type { SecretParam } from 'firebase-functions/params';

import type { ServerContext } from '@functions/core/context';

export interface AccountSettings {
  /** The HMAC key for e-mailed codes, rate limits and the suspensions of deleted accounts. */
  hashKey: string;
  /** The one origin of the hosted page. Its hostname is the passkeys' relying party id. */
  pageOrigin: string;
  /** Holds the page's script, styles and fonts, as `buildSignInPage` writes them. */
  pageDirectory: string;
  redirectUris: string[];
  firebaseApiKey: string;
  /** The origins at which the page may reach Firebase Authentication. */
  authOrigins: string[];
  /** `null` turns sign-in by e-mail off. */
  smtp: { url: string; sender: string } | null;
}

export interface AccountServices {
  /** The secrets that `readSettings` reads; they are bound to the account functions. */
  secrets: SecretParam[];
  /** Called for each request, because parameters have no value while functions are deployed. */
  readSettings(): AccountSettings;
}

export interface AccountContext extends ServerContext {
  settings: AccountSettings;
}
