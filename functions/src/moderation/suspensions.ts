import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { ReportRequest, SuspensionRequest } from '@domain/moderation/callables';

import { requireData } from './documents';
import type { ModerationAction } from './documents';
import { assertRetry, recordAction } from './moderatorTransaction';
import type { ActionContext } from './moderatorTransaction';

interface SuspensionFields {
  isSuspended: true;
  suspension: { id: string; reportId?: string; createdAt: FieldValue };
}

/** The fields of `users/{uid}` that suspend the account and list it for reinstatement. */
export function createSuspensionFields(reportId?: string): SuspensionFields {
  return {
    isSuspended: true,
    suspension: { id: randomUUID(), reportId, createdAt: FieldValue.serverTimestamp() },
  };
}

export async function suspendReporter(
  context: ActionContext,
  { reportId }: ReportRequest,
): Promise<void> {
  const { transaction, reports, users } = context;
  const { userId } = requireData(await transaction.get(reports.doc(reportId)));
  const reporter = userId && (await transaction.get(users.doc(userId))).data();
  if (!reporter) throw new HttpsError('not-found', 'reportId: its author was deleted');
  if (reporter.role === 'moderator') {
    throw new HttpsError('failed-precondition', 'reportId: its author has role "moderator"');
  }

  const type = 'suspend_reporter';
  if (reporter.suspension) {
    return assertRetry(context, { type, target: `suspension/${reporter.suspension.id}` });
  }
  const fields = createSuspensionFields(reportId);
  transaction.update(users.doc(userId), { ...fields });
  recordAction(context, { type, target: `suspension/${fields.suspension.id}`, reportId });
}

export async function reinstateReporter(
  context: ActionContext,
  { suspensionId }: SuspensionRequest,
): Promise<void> {
  const { transaction, users } = context;
  const action: ModerationAction = {
    type: 'reinstate_reporter',
    target: `suspension/${suspensionId}`,
  };
  const { docs } = await transaction.get(users.where('suspension.id', '==', suspensionId));
  const reporter = docs.at(0);
  if (!reporter) return assertRetry(context, action);
  transaction.update(reporter.ref, {
    isSuspended: FieldValue.delete(),
    suspension: FieldValue.delete(),
  });
  recordAction(context, action);
}
