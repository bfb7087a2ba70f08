import { FieldValue, GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { computeNoGasReportedAt } from '@domain/estimates/noGas';
import type { WaitReport } from '@domain/reports/report';
import type { ServerContext } from '@functions/core/context';
import type { StationStateDocument } from '@functions/core/documents';
import { hasGrpcStatus } from '@functions/core/grpcStatus';

import { queryAcceptedReports, toWaitReport } from './reportDocuments';

type StateSnapshot = DocumentSnapshot<StationStateDocument>;

/**
 * A run that wins against the second attempt read the state after the first attempt did, so its
 * result already includes the caller's change.
 */
const MAX_ATTEMPT_COUNT = 2;

const CONFLICT_STATUSES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

export function getNoGasReportedAt(state: StateSnapshot): number | null {
  return state.data()?.noGasReportedAt?.toMillis() ?? null;
}

/**
 * Derives `stationStates/{stationId}` from the stored reports. Call it after committing a change.
 * It uses a write precondition, because a transaction's query locks would block new reports.
 */
export async function recomputeNoGasState(
  context: ServerContext,
  stationId: string,
): Promise<void> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    // The state is read before the reports, so a slow run cannot overwrite a newer result.
    const state = await context.collections.stationStates.doc(stationId).get();
    const noGasReportedAt = computeNoGasReportedAt(await readNoGasReports(context, stationId));
    if (await compareAndSetState(state, noGasReportedAt)) return;
  }
}

/** Reads the only reports that can set the state: `no_gas` ones after the newest `open` one. */
async function readNoGasReports(context: ServerContext, stationId: string): Promise<WaitReport[]> {
  const reports = queryAcceptedReports(context, stationId);
  const openReports = await reports.where('pumpStatus', '==', 'open').limit(1).get();
  const latestOpenAt = openReports.docs.at(0)?.data().createdAt ?? Timestamp.fromMillis(0);
  const noGasReports = await reports
    .where('pumpStatus', '==', 'no_gas')
    .where('createdAt', '>', latestOpenAt)
    .get();
  return noGasReports.docs.map(toWaitReport);
}

/**
 * Returns `false` if the document was written after `state` was read. An unchanged value is written
 * too, because that is what fails the precondition of a slower run.
 */
async function compareAndSetState(
  state: StateSnapshot,
  noGasReportedAt: number | null,
): Promise<boolean> {
  const fields = {
    noGasReportedAt: noGasReportedAt === null ? null : Timestamp.fromMillis(noGasReportedAt),
    updatedAt: FieldValue.serverTimestamp(),
  };
  try {
    if (state.exists) await state.ref.update(fields, { lastUpdateTime: state.updateTime });
    else await state.ref.create(fields);
    return true;
  } catch (error) {
    if (hasGrpcStatus(error, CONFLICT_STATUSES)) return false;
    throw error;
  }
}
