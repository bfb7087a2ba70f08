import type { RequestHandler } from 'express';
import helmet from 'helmet';

import type { AccountSettings } from '@functions/accounts/accountServices';

const RECAPTCHA_URL = 'https://www.google.com/recaptcha/';

/** Allows the inline script and styles that carry `nonce`, Firebase Auth and its reCAPTCHA. */
export function createSecurityHeaders(settings: AccountSettings, nonce: string): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: [`'nonce-${nonce}'`, RECAPTCHA_URL, 'https://www.gstatic.com/recaptcha/'],
        styleSrc: [`'nonce-${nonce}'`, "'self'"],
        fontSrc: ['data:'],
        imgSrc: ['data:'],
        connectSrc: ["'self'", RECAPTCHA_URL, ...settings.authOrigins],
        frameSrc: [RECAPTCHA_URL, 'https://recaptcha.google.com/recaptcha/'],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // A client that opens the page in a popup receives the redirect through `window.opener`.
    crossOriginOpenerPolicy: false,
    // An API key that is restricted to the page's origin needs the referrer.
    referrerPolicy: { policy: 'strict-origin' },
    xFrameOptions: { action: 'deny' },
  });
}
