import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { ServerContext } from '@functions/core/context';
import { deleteQueryResults } from '@functions/core/queryPages';
import { anonymizeModerationRecords } from '@functions/moderation/anonymizeModerationRecords';
import { anonymizeReports } from '@functions/reports/anonymizeReports';

import type { AccountContext } from './accountServices';
import { findAuthUser } from './authUsers';
import { getAccountCollection } from './documents';
import { retainSuspension } from './retainedSuspensions';

/** The collections whose documents are deleted with the account in their `userId` field. */
const OWNED_COLLECTIONS = ['vehicles', 'trips', 'passkeys', 'signInSessions', 'authorizationCodes'];

/** Idempotent, so a call that failed at any step can be repeated. */
export async function deleteAccount(context: AccountContext, userId: string): Promise<void> {
  await startDeletion(context, userId);
  await finishDeletion(context, userId);
}

/** Finishes the deletions that failed halfway and that no app has retried. */
export async function finishPendingDeletions(context: ServerContext): Promise<void> {
  const { docs } = await getAccountCollection(context, 'accountDeletions').get();
  for (const deletion of docs) await finishDeletion(context, deletion.id);
}

export async function finishDeletion(context: ServerContext, userId: string): Promise<void> {
  await Promise.all([
    ...OWNED_COLLECTIONS.map((path) => deleteOwnedDocuments(context, path, userId)),
    anonymizeReports(context, userId),
  ]);
  await anonymizeModerationRecords(context, userId);
  // The Auth user goes last, so that the app can refresh its ID token for a retry until then.
  if (await findAuthUser(context.auth, { uid: userId })) await context.auth.deleteUser(userId);
  await getAccountCollection(context, 'accountDeletions').doc(userId).delete();
  logger.info('Deleted an account');
}

/** Replaces `users/{userId}` with a marker. Every write by a driver requires that document. */
async function startDeletion(context: AccountContext, userId: string): Promise<void> {
  const authUser = await findAuthUser(context.auth, { uid: userId });
  const userReference = context.collections.users.doc(userId);
  await context.firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(userReference)).data();
    if (!user) return;
    if (user.isSuspended && authUser) retainSuspension(context, transaction, authUser);
    transaction.delete(userReference);
    transaction.set(getAccountCollection(context, 'accountDeletions').doc(userId), {
      startedAt: FieldValue.serverTimestamp(),
    });
  });
}

async function deleteOwnedDocuments(
  { firestore }: ServerContext,
  path: string,
  userId: string,
): Promise<void> {
  await deleteQueryResults(firestore.collection(path).where('userId', '==', userId).select());
}
