import { FieldValue } from 'firebase-admin/firestore';

import type { ReportRequest, ReportStateRequest } from '@domain/moderation/callables';
import { QUEUE_FLAG_COUNT } from '@domain/moderation/flag';
import type { ServerContext } from '@functions/core/context';
import type { ReportDocument } from '@functions/core/documents';
import { recomputeNoGasState } from '@functions/reports/noGasState';

import { requireData } from './documents';
import type { ModerationAction } from './documents';
import { assertRetry, recordAction, runModeratorTransaction } from './moderatorTransaction';
import type { ActionContext } from './moderatorTransaction';

/** The flag documents stay, so only other drivers can queue the report again. */
const CLEARED_FLAGS = { flags: 0, flagReasonCounts: FieldValue.delete() };

export async function setReportState(
  context: ServerContext,
  request: ReportStateRequest,
  moderatorId: string,
): Promise<void> {
  const { stationId } = await runModeratorTransaction(context, moderatorId, (actionContext) =>
    writeReportState(actionContext, request),
  );
  // Also runs for a retry, whose first attempt may have failed at this step.
  await recomputeNoGasState(context, stationId);
}

export async function dismissFlags(
  context: ActionContext,
  { reportId }: ReportRequest,
): Promise<void> {
  const { transaction, reports } = context;
  const action: ModerationAction = { type: 'dismiss_flags', target: `report/${reportId}` };
  const snapshot = await transaction.get(reports.doc(reportId));
  if (!isQueued(requireData(snapshot))) return assertRetry(context, action);
  transaction.update(snapshot.ref, { ...CLEARED_FLAGS, updatedAt: FieldValue.serverTimestamp() });
  recordAction(context, action);
}

async function writeReportState(
  context: ActionContext,
  { reportId, state, onlyIfQueued }: ReportStateRequest,
): Promise<ReportDocument> {
  const { transaction, reports } = context;
  const action: ModerationAction = {
    type: state === 'hidden' ? 'hide_report' : 'restore_report',
    target: `report/${reportId}`,
  };
  const snapshot = await transaction.get(reports.doc(reportId));
  const report = requireData(snapshot);
  if (report.state === state || (onlyIfQueued && !isQueued(report))) {
    await assertRetry(context, action);
    return report;
  }
  transaction.update(snapshot.ref, {
    state,
    // A restored report would otherwise return to the queue at once.
    ...(state === 'accepted' && CLEARED_FLAGS),
    updatedAt: FieldValue.serverTimestamp(),
  });
  recordAction(context, action);
  return report;
}

function isQueued({ state, flags }: ReportDocument): boolean {
  return state === 'accepted' && flags >= QUEUE_FLAG_COUNT;
}
