import { FieldValue } from 'firebase-admin/firestore';
import type { DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';

import type { ServerContext } from '@functions/core/context';
import { readQueryPages } from '@functions/core/queryPages';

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
    writeResults(flags.where('userId', '==', userId), (batch, flag) => batch.delete(flag)),
    writeResults(corrections.where('userId', '==', userId), (batch, correction) =>
      batch.update(correction, { userId: FieldValue.delete() }),
    ),
    writeResults(actions.where('moderatorId', '==', userId), (batch, action) =>
      batch.update(action, { moderatorId: FieldValue.delete() }),
    ),
  ]);
}

async function writeResults(
  query: Query,
  addWrite: (batch: WriteBatch, reference: DocumentReference) => void,
): Promise<void> {
  for await (const { docs } of readQueryPages(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of docs) addWrite(batch, ref);
    await batch.commit();
  }
}
