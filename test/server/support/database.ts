import { randomUUID } from 'node:crypto';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { DEV_PROJECT_ID } from '@dev/ports';
import { getAdminClients } from '@functions/core/admin';
import { getCollections } from '@functions/core/documents';
import { buildReport } from '@test/builders/report';
import { buildStation } from '@test/builders/station';

export const { auth, firestore } = getAdminClients();
export const collections = getCollections(firestore);

export async function clearEmulators() {
  const projectPath = `emulator/v1/projects/${DEV_PROJECT_ID}`;
  const urls = [
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`,
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`,
  ];
  for (const url of urls) {
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`);
  }
}

export async function insertStation(overrides = {}) {
  const station = buildStation(overrides);
  const { id, ...fields } = station;
  await collections.stations
    .doc(id)
    .set({ source: 'places', ...fields, updatedAt: FieldValue.serverTimestamp() });
  return station;
}

export async function insertReport(overrides = {}) {
  const report = buildReport({ id: randomUUID(), createdAt: Date.now(), ...overrides });
  const { id, createdAt, ...fields } = report;
  await collections.waitReports.doc(id).set({
    reportLat: 23.0301,
    reportLng: 72.5701,
    accuracyM: 20,
    distanceM: 15,
    flags: 0,
    ...fields,
    createdAt: Timestamp.fromMillis(createdAt),
    updatedAt: FieldValue.serverTimestamp(),
  });
  return report;
}

/** Creates an Auth user with a `users` document, and returns the `auth` value of its calls. */
export async function insertUser({ uid = randomUUID(), role = 'driver', ...fields } = {}) {
  const claims = role === 'moderator' ? { role } : {};
  await auth.createUser({ uid });
  await auth.setCustomUserClaims(uid, claims);
  await collections.users.doc(uid).set({
    authSubject: uid,
    role,
    language: 'en',
    remindersEnabled: false,
    createdAt: FieldValue.serverTimestamp(),
    ...fields,
  });
  return { uid, token: claims };
}
