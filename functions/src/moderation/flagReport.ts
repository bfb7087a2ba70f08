import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { FlagRequest } from '@domain/moderation/callables';
import type { ServerContext } from '@functions/core/context';

import { getModerationCollections, requireData } from './documents';

/** Counts one flag per driver. A repeated call succeeds and changes nothing. */
export async function flagReport(
  { firestore }: ServerContext,
  { reportId, flagReason = 'other' }: FlagRequest,
  userId: string,
): Promise<void> {
  const { reports, users, flags } = getModerationCollections(firestore);
  // The report is read outside the transaction, so simultaneous flags do not contend for it.
  const report = await reports.doc(reportId).get();
  if (requireData(report).userId === userId) {
    throw new HttpsError('permission-denied', "reportId: is the caller's own report");
  }

  await firestore.runTransaction(async (transaction) => {
    const [user, flag] = await Promise.all([
      transaction.get(users.doc(userId)),
      transaction.get(flags.doc(`${reportId}:${userId}`)),
    ]);
    if (!user.exists || user.data()?.isSuspended) {
      throw new HttpsError('permission-denied', 'The account is suspended or was deleted.');
    }
    if (flag.exists) return;
    transaction.create(flag.ref, { userId, createdAt: FieldValue.serverTimestamp() });
    transaction.update(report.ref, {
      flags: FieldValue.increment(1),
      [`flagReasonCounts.${flagReason}`]: FieldValue.increment(1),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}
