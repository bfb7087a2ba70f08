import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';

import { createModerationFunctions } from '@functions/moderation';
import { anonymizeModerationRecords } from '@functions/moderation/anonymizeModerationRecords';
import {
  auth,
  clearEmulators,
  collections,
  firestore,
  insertReport,
  insertUser,
} from '@test/server/support/database';
import { createTestServer } from '@test/server/support/testServer';

import { insertCorrection, moderationCollections, readActions, readReport } from './moderationData';

const context = { auth, firestore, collections, getCurrentTime: Date.now };
const { callFunction } = createTestServer();
const MODERATOR_CALLABLES = Object.keys(createModerationFunctions(context)).filter(
  (name) => name !== 'flagReport',
);

beforeAll(clearEmulators);

describe.each(MODERATOR_CALLABLES)('%s', (name) => {
  it('refuses a guest', async () => {
    await expect(callFunction(name, {})).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('refuses a driver', async () => {
    const call = callFunction(name, {}, await insertUser());
    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('refuses a demoted moderator whose token still has the role', async () => {
    const moderator = await insertUser({ role: 'moderator' });
    await collections.users.doc(moderator.uid).update({ role: 'driver' });
    const call = callFunction(name, {}, moderator);
    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('rejects a malformed request', async () => {
    const request = { reportId: 'a/b', correctionId: 'a/b', cursor: 'first' };
    const call = callFunction(name, request, await insertUser({ role: 'moderator' }));
    await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('anonymizing a user who flagged, suggested and moderated', () => {
  const uid = randomUUID();
  const reportId = randomUUID();

  beforeAll(async () => {
    const user = await insertUser({ uid, role: 'moderator' });
    await insertReport({ id: reportId });
    await insertCorrection({ userId: uid });
    await callFunction('flagReport', { reportId, flagReason: 'spam' }, user);
    await callFunction('setReportState', { reportId, state: 'hidden' }, user);
    await collections.users.doc(uid).delete();
    await anonymizeModerationRecords(context, uid);
  });

  it.each(Object.keys(moderationCollections))('leaves no user id in %s', async (name) => {
    const { docs } = await moderationCollections[name].get();
    const documents = docs.map((snapshot) => [snapshot.ref.path, snapshot.data()]);
    expect(JSON.stringify(documents)).not.toContain(uid);
  });

  it('keeps the flag counts', async () => {
    expect(await readReport(reportId)).toMatchObject({ flags: 1, flagReasonCounts: { spam: 1 } });
  });

  it('keeps the correction in the queue', async () => {
    const moderator = await insertUser({ role: 'moderator' });
    expect((await callFunction('listPendingCorrections', {}, moderator)).items).toHaveLength(1);
  });

  it('keeps the audit record, also after a second run', async () => {
    await anonymizeModerationRecords(context, uid);
    expect(await readActions()).toMatchObject([{ type: 'hide_report' }]);
  });
});
