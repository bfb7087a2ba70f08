import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { Language } from '@domain/language';
import { createSuspensionFields } from '@functions/moderation/suspensions';

import type { AccountContext } from './accountServices';
import { findAuthUser } from './authUsers';
import { getAccountCollection } from './documents';
import { claimRetainedSuspension } from './retainedSuspensions';

/** Creates `users/{userId}` at the first sign-in. Throws `permission-denied` after a deletion. */
export async function ensureUserDocument(
  context: AccountContext,
  userId: string,
  language: Language,
): Promise<void> {
  const userReference = context.collections.users.doc(userId);
  const deletionReference = getAccountCollection(context, 'accountDeletions').doc(userId);
  await context.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(userReference)).exists) return;

    // A deletion removes the Auth user before its own marker, so this order cannot miss both.
    const deletion = await transaction.get(deletionReference);
    const authUser = await findAuthUser(context.auth, { uid: userId });
    if (deletion.exists || !authUser) {
      throw new HttpsError('permission-denied', 'The account was deleted.');
    }
    const isSuspended = await claimRetainedSuspension(context, transaction, authUser);
    transaction.create(userReference, {
      authSubject: userId,
      role: 'driver',
      language,
      remindersEnabled: false,
      createdAt: FieldValue.serverTimestamp(),
      ...(isSuspended && createSuspensionFields()),
    });
  });
}
