import { createHash, createHmac } from 'node:crypto';

import type { AccountContext } from './accountServices';

/** For values with too many possibilities to enumerate, such as random tokens. */
export function computeHash(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** For values that could be recovered from a plain hash: codes, phone numbers and addresses. */
export function computeKeyedHash(context: AccountContext, ...values: string[]): string {
  return createHmac('sha256', context.settings.hashKey)
    .update(JSON.stringify(values))
    .digest('hex');
}
