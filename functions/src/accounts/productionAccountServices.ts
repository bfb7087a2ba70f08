import { join } from 'node:path';
import { defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod';

import { APP_REDIRECT_URI } from '@domain/accounts/callables';

import type { AccountServices, AccountSettings } from './accountServices';
import { PAGE_DIRECTORY_NAME } from './page/pageAssets';

/** A declared secret must exist and cannot be empty, so this value stands for "no SMTP server". */
const NO_SMTP_URL = 'none';

const parametersSchema = z
  .object({
    SIGN_IN_URL: z.url({ protocol: /^https$/ }),
    WEB_API_KEY: z.string().min(1),
    EMAIL_SENDER: z.string(),
    ACCOUNT_HASH_KEY: z.string().min(32),
    SMTP_URL: z.union([z.literal(NO_SMTP_URL), z.url({ protocol: /^smtps?$/ })]),
  })
  .refine(({ SMTP_URL, EMAIL_SENDER }) => SMTP_URL === NO_SMTP_URL || EMAIL_SENDER !== '', {
    path: ['EMAIL_SENDER'],
  });

export function createProductionAccountServices(): AccountServices {
  const secrets = [defineSecret('ACCOUNT_HASH_KEY'), defineSecret('SMTP_URL')];
  const parameters = [
    defineString('SIGN_IN_URL', { description: 'The permanent URL of the signIn function' }),
    defineString('WEB_API_KEY', { description: 'The web API key of the Firebase project' }),
    defineString('EMAIL_SENDER', { description: 'The From address of sign-in codes', default: '' }),
    ...secrets,
  ];
  return {
    secrets,
    readSettings() {
      const entries = parameters.map((parameter) => [parameter.name, parameter.value().trim()]);
      return parseSettings(Object.fromEntries(entries));
    },
  };
}

function parseSettings(values: Record<string, string>): AccountSettings {
  const { data, error } = parametersSchema.safeParse(values);
  if (error) {
    const names = error.issues.map(({ path }) => path[0]).join(', ');
    throw new Error(`Missing or invalid parameters: ${names}. See docs/accounts.md.`);
  }
  return {
    hashKey: data.ACCOUNT_HASH_KEY,
    pageOrigin: new URL(data.SIGN_IN_URL).origin,
    pageDirectory: join(__dirname, PAGE_DIRECTORY_NAME),
    redirectUris: [APP_REDIRECT_URI],
    firebaseApiKey: data.WEB_API_KEY,
    authOrigins: ['https://identitytoolkit.googleapis.com', 'https://securetoken.googleapis.com'],
    smtp: data.SMTP_URL === NO_SMTP_URL ? null : { url: data.SMTP_URL, sender: data.EMAIL_SENDER },
  };
}
