import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { ServerContext } from '@functions/core/context';
import { updateQueryResults } from '@functions/core/queryPages';

import { getRateLimitReference } from './rateLimitDocument';

/**
 * Removes the user id, coordinates and note from every report of `userId`. Idempotent.
 *
 * Delete `users/{userId}` first: a submission's transaction reads that document, so no report of
 * the user can be stored once it is gone.
 */
export async function anonymizeReports(context: ServerContext, userId: string): Promise<void> {
  const ownReports = context.collections.waitReports.where('userId', '==', userId);
  const reportCount = await updateQueryResults(ownReports, {
    userId: FieldValue.delete(),
    reportLat: FieldValue.delete(),
    reportLng: FieldValue.delete(),
    note: FieldValue.delete(),
    updatedAt: FieldValue.serverTimestamp(),
  });
  await getRateLimitReference(context, userId).delete();
  logger.info('Anonymized reports', { reportCount });
}
