import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { computeNoGasReportedAt } from '@domain/estimates/noGas';
import type { WaitReport } from '@domain/reports/report';
import type { ServerContext } from '@functions/core/context';
import type { StationStateDocument } from '@functions/core/documents';

import { queryAcceptedReports, toWaitReport } from './reportDocuments';

export function getNoGasReportedAt(state: DocumentSnapshot<StationStateDocument>): number | null {
  return state.data()?.noGasReportedAt?.toMillis() ?? null;
}

/** Derives `stationStates/{stationId}` from the stored reports. Idempotent. */
export async function recomputeNoGasState(
  context: ServerContext,
  stationId: string,
): Promise<void> {
  const stateReference = context.collections.stationStates.doc(stationId);
  await context.firestore.runTransaction(async (transaction) => {
    // The state is locked before the reports are read, so a slow run cannot overwrite a newer one.
    const state = await transaction.get(stateReference);
    const reports = await readNoGasReports(context, transaction, stationId);
    const noGasReportedAt = computeNoGasReportedAt(reports);
    if (noGasReportedAt === getNoGasReportedAt(state)) return;
    transaction.set(stateReference, {
      noGasReportedAt: noGasReportedAt === null ? null : Timestamp.fromMillis(noGasReportedAt),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}

/** Reads the only reports that can set the state: `no_gas` ones after the newest `open` one. */
async function readNoGasReports(
  context: ServerContext,
  transaction: Transaction,
  stationId: string,
): Promise<WaitReport[]> {
  const reports = queryAcceptedReports(context, stationId);
  const openReports = await transaction.get(reports.where('pumpStatus', '==', 'open').limit(1));
  const latestOpenAt = openReports.docs.at(0)?.data().createdAt ?? Timestamp.fromMillis(0);
  const noGasReports = await transaction.get(
    reports.where('pumpStatus', '==', 'no_gas').where('createdAt', '>', latestOpenAt),
  );
  return noGasReports.docs.map(toWaitReport);
}
