import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { ESTIMATE_WINDOW_MS } from '@domain/estimates/estimate';
import { MINUTE_MS } from '@domain/time';
import type { ServerContext } from '@functions/core/context';
import { recomputeNoGasState } from '@functions/reports/noGasState';
import { toWaitReport } from '@functions/reports/reportDocuments';

import type { SampleReport } from './generateReports';

export async function seedReports(context: ServerContext, reports: SampleReport[]): Promise<void> {
  const batch = context.firestore.batch();
  for (const report of reports) {
    batch.set(context.collections.waitReports.doc(report.id), {
      ...report.content,
      ...getTimestamps(context, report),
      stationId: report.station.id,
      userId: report.userId,
      reportLat: report.station.lat,
      reportLng: report.station.lng,
      accuracyM: 20,
      distanceM: 0,
      state: 'accepted',
      flags: 0,
    });
  }
  await batch.commit();
  await recomputeNoGasStates(context, reports);
}

/**
 * Resets the seeded `reports` to their original ages. Skips hidden reports, and stations that have
 * another recent report, which must stay newer than the sample.
 */
export async function refreshReports(
  context: ServerContext,
  reports: SampleReport[],
): Promise<void> {
  const storedReports = (await context.collections.waitReports.get()).docs.map(toWaitReport);
  const sampleIds = new Set(reports.map(({ id }) => id));
  const windowStart = context.getCurrentTime() - ESTIMATE_WINDOW_MS;
  const skippedStationIds = new Set(
    storedReports
      .filter(({ id, createdAt }) => !sampleIds.has(id) && createdAt > windowStart)
      .map(({ stationId }) => stationId),
  );
  const acceptedIds = new Set(
    storedReports.filter(({ state }) => state === 'accepted').map(({ id }) => id),
  );
  const dueReports = reports.filter(
    ({ id, station }) => acceptedIds.has(id) && !skippedStationIds.has(station.id),
  );

  const batch = context.firestore.batch();
  for (const report of dueReports) {
    batch.update(context.collections.waitReports.doc(report.id), getTimestamps(context, report));
  }
  await batch.commit();
  await recomputeNoGasStates(context, dueReports);
}

function getTimestamps(
  context: ServerContext,
  { ageMinutes }: SampleReport,
): { createdAt: Timestamp; updatedAt: FieldValue } {
  return {
    createdAt: Timestamp.fromMillis(context.getCurrentTime() - ageMinutes * MINUTE_MS),
    updatedAt: FieldValue.serverTimestamp(),
  };
}

async function recomputeNoGasStates(
  context: ServerContext,
  reports: SampleReport[],
): Promise<void> {
  const noGasReports = reports.filter(({ content }) => content.pumpStatus === 'no_gas');
  for (const stationId of new Set(noGasReports.map(({ station }) => station.id))) {
    await recomputeNoGasState(context, stationId);
  }
}
