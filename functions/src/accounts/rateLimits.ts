import ipaddr from 'ipaddr.js';

import { SignInError } from '@domain/accounts/signInError';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';

import type { AccountContext } from './accountServices';
import { getAccountCollection, getExpiryTime, getUnexpiredData } from './documents';
import { computeKeyedHash } from './hashes';

// The limits per caller are high because a mobile carrier puts many phones behind one address.
const RATE_LIMITS = {
  requestsPerCaller: { maxCount: 120, windowMs: 5 * MINUTE_MS },
  emailsPerCaller: { maxCount: 20, windowMs: HOUR_MS },
  emailsPerRecipient: { maxCount: 3, windowMs: 15 * MINUTE_MS },
  dailyEmailsPerRecipient: { maxCount: 10, windowMs: DAY_MS },
};

/** Counts one request of `subject` against the limit `name`, or throws `rate_limited`. */
export async function enforceRateLimit(
  context: AccountContext,
  name: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const counterId = computeKeyedHash(context, name, subject);
  const reference = getAccountCollection(context, 'signInRateLimits').doc(counterId);
  await context.firestore.runTransaction(async (transaction) => {
    const counter = getUnexpiredData(context, await transaction.get(reference)) ?? {
      requestCount: 0,
      expiresAt: getExpiryTime(context, windowMs),
    };
    if (counter.requestCount >= maxCount) throw new SignInError('rate_limited');
    transaction.set(reference, { ...counter, requestCount: counter.requestCount + 1 });
  });
}

/** Identifies a caller by IP address. An IPv6 client can use any address of its /64 prefix. */
export function getCallerId(ipAddress = ''): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  return ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.');
}
