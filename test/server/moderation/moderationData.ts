import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';

import { getModerationCollections } from '@functions/moderation/documents';
import { buildCorrection } from '@test/builders/moderation';
import { collections, firestore } from '@test/server/support/database';

const BATCH_SIZE = 1000;

export const moderationCollections = getModerationCollections(firestore);

export async function insertCorrection(overrides = {}) {
  const { id, createdAt, ...fields } = buildCorrection({ id: randomUUID(), ...overrides });
  await moderationCollections.corrections.doc(id).set({
    userId: 'driver-1',
    state: 'pending',
    ...fields,
    createdAt: FieldValue.serverTimestamp(),
  });
  return id;
}

/** Stores `count` copies of `fields` under the ids `copy-0`, `copy-1` and so on. */
export async function insertCopies(collection, count, fields) {
  for (let startIndex = 0; startIndex < count; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    for (let index = startIndex; index < Math.min(count, startIndex + BATCH_SIZE); index++) {
      batch.set(collection.doc(`copy-${index}`), fields);
    }
    await batch.commit();
  }
}

export async function readReport(reportId) {
  return (await collections.waitReports.doc(reportId).get()).data();
}

export async function readStation(stationId = 'ashram-road') {
  return (await collections.stations.doc(stationId).get()).data();
}

export async function readActions() {
  const { docs } = await moderationCollections.actions.orderBy('createdAt').get();
  return docs.map((snapshot) => snapshot.data());
}

/** The sorted outcomes of simultaneous `calls`: `ok` or an error code for each. */
export async function getOutcomes(calls) {
  const results = await Promise.allSettled(calls);
  return results.map(({ reason }) => (reason ? reason.code : 'ok')).sort();
}
