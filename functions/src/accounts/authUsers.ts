import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Auth, UserIdentifier, UserRecord } from 'firebase-admin/auth';

import { SignInError } from '@domain/accounts/signInError';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import type { ServerContext } from '@functions/core/context';

const MAX_AUTHENTICATION_AGE_MS = 5 * MINUTE_MS;

export async function findAuthUser(
  auth: Auth,
  identifier: UserIdentifier,
): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([identifier]);
  return users.at(0);
}

/** Returns the user id of `idToken`, which must come from a recent sign-in with an SMS code. */
export async function verifyPhoneIdToken(context: ServerContext, idToken: string): Promise<string> {
  const token = await context.auth.verifyIdToken(idToken, true).catch((error: unknown) => {
    throw error instanceof FirebaseAuthError ? new SignInError('session_expired') : error;
  });
  const ageMs = context.getCurrentTime() - token.auth_time * SECOND_MS;
  if (token.firebase.sign_in_provider !== 'phone' || ageMs >= MAX_AUTHENTICATION_AGE_MS) {
    throw new SignInError('session_expired');
  }
  return token.uid;
}

/** Returns the user id of the verified address `email`, and creates the user if there is none. */
export async function findOrCreateEmailUser(auth: Auth, email: string): Promise<string> {
  const user = await findAuthUser(auth, { email });
  if (user?.emailVerified) return user.uid;
  // Firebase's client API lets anyone claim an address without proof. The real owner of the
  // address must not share that account, so the claim is replaced with an undeliverable one.
  if (user) await auth.updateUser(user.uid, { email: `${user.uid}@unverified.invalid` });
  return (await auth.createUser({ email, emailVerified: true })).uid;
}
