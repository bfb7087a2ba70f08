import { FieldValue } from 'firebase-admin/firestore';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { ServerContext } from '@functions/core/context';
import type { Collections } from '@functions/core/documents';

import { getModerationCollections } from './documents';
import type { ModerationAction, ModerationCollections } from './documents';

/** What the handler of one moderator action works with. */
export interface ActionContext extends ModerationCollections, Pick<Collections, 'stations'> {
  transaction: Transaction;
  moderatorId: string;
}

export function runModeratorTransaction<Result>(
  { firestore, collections: { stations } }: ServerContext,
  moderatorId: string,
  handle: (context: ActionContext) => Promise<Result>,
): Promise<Result> {
  const collections = getModerationCollections(firestore);
  return firestore.runTransaction(async (transaction) => {
    // Locks the account, so that no audit record can name it after its deletion.
    const moderator = await transaction.get(collections.users.doc(moderatorId));
    if (!moderator.exists) throw new HttpsError('permission-denied', 'The account was deleted.');
    return handle({ ...collections, stations, transaction, moderatorId });
  });
}

/** Adds the audit record to the transaction, so it is stored exactly when the change is. */
export function recordAction(
  { transaction, actions, moderatorId }: ActionContext,
  action: ModerationAction,
): void {
  transaction.create(actions.doc(), {
    ...action,
    moderatorId,
    createdAt: FieldValue.serverTimestamp(),
  });
}

/**
 * For a target that is already decided. Throws `already-exists` unless `action` repeats the
 * caller's own latest one, as it does when the first response was lost.
 */
export async function assertRetry(
  { actions, moderatorId }: ActionContext,
  { type, target }: ModerationAction,
): Promise<void> {
  const history = actions.where('target', '==', target).orderBy('createdAt', 'desc');
  const latestAction = (await history.limit(1).get()).docs.at(0)?.data();
  if (latestAction?.type !== type || latestAction.moderatorId !== moderatorId) {
    throw new HttpsError('already-exists', `"${target}" has already been decided.`);
  }
}
