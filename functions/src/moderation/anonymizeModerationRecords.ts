import { FieldValue } from 'firebase-admin/firestore';

import type { ServerContext } from '@functions/core/context';
import { deleteQueryResults, updateQueryResults } from '@functions/core/queryPages';

import { getModerationCollections } from './documents';

/**
 * Removes `userId` from every flag, correction and audit record. Flag counts stay. Idempotent.
 *
 * Delete `users/{userId}` first: every write of these records requires that document.
 */
export async function anonymizeModerationRecords(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const { flags, corrections, actions } = getModerationCollections(context.firestore);
  await Promise.all([
    deleteQueryResults(flags.where('userId', '==', userId)),
    updateQueryResults(corrections.where('userId', '==', userId), { userId: FieldValue.delete() }),
    updateQueryResults(actions.where('moderatorId', '==', userId), {
      moderatorId: FieldValue.delete(),
    }),
  ]);
}
