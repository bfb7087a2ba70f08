import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { collections, firestore } from '@test/server/support/database';

const BATCH_SIZE = 500;

/** Writes each of `documents` under its `id`, in batches, with a server `updatedAt`. */
export async function insertDocuments(collection, documents) {
  for (let start = 0; start < documents.length; start += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const { id, ...fields } of documents.slice(start, start + BATCH_SIZE)) {
      batch.set(collection.doc(id), { updatedAt: FieldValue.serverTimestamp(), ...fields });
    }
    await batch.commit();
  }
}

/** `reports` are results of `buildReport`, with distinct ids. */
export function insertReports(reports) {
  const documents = reports.map((report) => ({
    reportLat: 23.0301,
    reportLng: 72.5701,
    ...report,
    createdAt: Timestamp.fromMillis(report.createdAt),
  }));
  return insertDocuments(collections.waitReports, documents);
}

export function setReportState(reportId, state) {
  return collections.waitReports
    .doc(reportId)
    .update({ state, updatedAt: FieldValue.serverTimestamp() });
}

export async function readStoredReports() {
  return (await collections.waitReports.get()).docs.map((report) => report.data());
}

/** The paths of the documents that have `text` in their path or content. */
export async function findDocumentPaths(text) {
  const allCollections = await firestore.listCollections();
  const snapshots = await Promise.all(allCollections.map((collection) => collection.get()));
  return snapshots
    .flatMap((snapshot) => snapshot.docs)
    .filter((document) => JSON.stringify([document.id, document.data()]).includes(text))
    .map((document) => document.ref.path);
}
