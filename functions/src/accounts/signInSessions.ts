import { SignInError } from '@domain/accounts/signInError';
import { MINUTE_MS } from '@domain/time';

import type { AccountContext } from './accountServices';
import { finishDeletion } from './deleteAccount';
import { getAccountCollection, getExpiryTime, getUnexpiredData } from './documents';
import { computeHash } from './hashes';
import type { SignInSession } from './pageApi';
import { issueToken } from './tokens';

/** The time that a verified driver has to create a passkey and return to the app. */
const SESSION_LIFETIME_MS = 5 * MINUTE_MS;

/** Records that the page has verified `userId`. */
export async function startSession(
  context: AccountContext,
  userId: string,
): Promise<SignInSession> {
  // An interrupted deletion is finished, not undone. The next attempt creates a new account.
  if ((await getAccountCollection(context, 'accountDeletions').doc(userId).get()).exists) {
    await finishDeletion(context, userId);
    throw new SignInError('session_expired');
  }
  const sessionToken = await issueToken(getAccountCollection(context, 'signInSessions'), {
    userId,
    expiresAt: getExpiryTime(context, SESSION_LIFETIME_MS),
  });
  return { sessionToken };
}

export async function readSessionUserId(
  context: AccountContext,
  { sessionToken }: SignInSession,
): Promise<string> {
  const reference = getAccountCollection(context, 'signInSessions').doc(computeHash(sessionToken));
  const session = getUnexpiredData(context, await reference.get());
  if (!session) throw new SignInError('session_expired');
  return session.userId;
}
