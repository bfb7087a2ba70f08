import { HttpsError } from 'firebase-functions/https';

import type { ApprovalRequest, CorrectionRequest } from '@domain/moderation/callables';
import { getCorrectedStationId } from '@domain/moderation/correction';

import { requireData } from './documents';
import type { ModerationAction } from './documents';
import { assertRetry, recordAction } from './moderatorTransaction';
import type { ActionContext } from './moderatorTransaction';
import { saveStation } from './saveStation';

/** Applies `stationWrite` and approves the correction, or does neither. */
export async function approveCorrection(
  context: ActionContext,
  { correctionId, stationWrite }: ApprovalRequest,
): Promise<void> {
  const { transaction, corrections } = context;
  const action: ModerationAction = {
    type: 'approve_correction',
    target: `correction/${correctionId}`,
  };
  const snapshot = await transaction.get(corrections.doc(correctionId));
  const correction = requireData(snapshot);
  const updatedStationId = stationWrite.operation === 'update' ? stationWrite.stationId : undefined;
  if (updatedStationId !== getCorrectedStationId(correction)) {
    throw new HttpsError('invalid-argument', "stationWrite: is not for the correction's station");
  }

  const isDecided = correction.state !== 'pending';
  if (isDecided) await assertRetry(context, action);
  await saveStation(context, stationWrite, 'user');
  if (isDecided) return;
  transaction.update(snapshot.ref, { state: 'approved' });
  recordAction(context, action);
}

export async function rejectCorrection(
  context: ActionContext,
  { correctionId }: CorrectionRequest,
): Promise<void> {
  const action: ModerationAction = {
    type: 'reject_correction',
    target: `correction/${correctionId}`,
  };
  const snapshot = await context.transaction.get(context.corrections.doc(correctionId));
  if (requireData(snapshot).state !== 'pending') return assertRetry(context, action);
  context.transaction.update(snapshot.ref, { state: 'rejected' });
  recordAction(context, action);
}
