import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { DAY_MS } from '@domain/time';
import { buildReport } from '@test/builders/report';
import { findDocumentPaths, insertReports } from '@test/server/reports/reportDatabase';
import { buildSubmission } from '@test/server/reports/reportServer';
import {
  buildCorrectionDocument,
  buildTripDocument,
  buildVehicleDocument,
} from '@test/server/rules/ownedDocuments';
import { getAccess, setUpRulesClients } from '@test/server/rules/rulesEnvironment';
import {
  auth,
  collections,
  firestore,
  insertReport,
  insertStation,
} from '@test/server/support/database';
import { createTestServer } from '@test/server/support/testServer';

import { PHONE_NUMBER, startSignInServer } from './signInServer';
import { registerPasskey } from './softwareAuthenticator';

const OWNER = { uid: 'owner', token: {} };
const MODERATOR = { uid: 'moderator', token: { role: 'moderator' } };

const clients = setUpRulesClients();
let server;

beforeEach(async () => {
  await auth.updateUser(OWNER.uid, { phoneNumber: PHONE_NUMBER });
  await insertStation();
  await insertReport({ id: 'other-report', userId: 'otherDriver' });
  server = await startSignInServer();
});

afterEach(() => vi.restoreAllMocks());

const deleteAccount = (caller = OWNER) => server.callFunction('deleteAccount', {}, caller);
const countDocuments = async (path) => (await firestore.collection(path).get()).size;

const writeDocuments = () => [
  clients.owner.doc('vehicles/vehicle-1').set(buildVehicleDocument()),
  clients.owner.doc('trips/trip-1').set(buildTripDocument()),
  clients.owner.doc('corrections/correction-1').set(buildCorrectionDocument()),
  clients.owner.doc('users/owner').set({ language: 'gu' }, { merge: true }),
];

const callDriverFunctions = () => [
  server.callFunction('submitReport', buildSubmission({ pumpStatus: 'no_gas' }), OWNER),
  server.callFunction('flagReport', { reportId: 'other-report' }, OWNER),
];

async function createDataOfEveryFeature() {
  const session = await server.verifyPhone();
  await server.issueCode(session);
  await registerPasskey(server, session);
  await Promise.all([...writeDocuments(), ...callDriverFunctions()]);
  await collections.users.doc(OWNER.uid).update({ role: 'moderator' });
  const promotedOwner = { ...MODERATOR, uid: OWNER.uid };
  await server.callFunction('rejectCorrection', { correctionId: 'correction-1' }, promotedOwner);
  const nextDayServer = createTestServer({ getCurrentTime: () => Date.now() + DAY_MS });
  await nextDayServer.functions.aggregateTypicalWaits.run({});
}

async function interruptDeletion() {
  const createBatch = firestore.batch.bind(firestore);
  // The first batch belongs to the transaction that removes the user document.
  vi.spyOn(firestore, 'batch')
    .mockImplementationOnce(createBatch)
    .mockImplementation(() => {
      throw new Error('Firestore is unavailable');
    });
  await expect(deleteAccount()).rejects.toThrow('unavailable');
  expect(await findDocumentPaths(OWNER.uid)).toContain('accountDeletions/owner');
  vi.restoreAllMocks();
}

describe('deletion', () => {
  it('leaves the user id in no path or document after every feature was used', async () => {
    await createDataOfEveryFeature();
    expect((await findDocumentPaths(OWNER.uid)).length).toBeGreaterThanOrEqual(11);
    await deleteAccount();
    expect(await findDocumentPaths(OWNER.uid)).toEqual([]);
  });

  it('removes the Auth user', async () => {
    await deleteAccount();
    await expect(auth.getUser(OWNER.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('keeps reports and corrections', async () => {
    await createDataOfEveryFeature();
    await deleteAccount();
    expect(await countDocuments('waitReports')).toBe(2);
    expect(await countDocuments('corrections')).toBe(1);
  });

  it('leaves the data of another driver', async () => {
    await createDataOfEveryFeature();
    const ownerPaths = await findDocumentPaths(OWNER.uid);
    await deleteAccount({ uid: 'otherDriver', token: {} });
    expect(await findDocumentPaths(OWNER.uid)).toEqual(ownerPaths);
  });

  it('anonymizes 5,000 reports', async () => {
    const buildOwnReport = (_, index) => buildReport({ id: `report-${index}`, userId: OWNER.uid });
    await insertReports(Array.from({ length: 5000 }, buildOwnReport));
    await deleteAccount();
    expect(await findDocumentPaths(OWNER.uid)).toEqual([]);
  });

  it('refuses a guest', async () => {
    await expect(deleteAccount(null)).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('credentials issued before the deletion', () => {
  it('write no document', async () => {
    await deleteAccount();
    expect(await Promise.all(writeDocuments().map(getAccess))).not.toContain('allowed');
  });

  it('call no driver function', async () => {
    await deleteAccount();
    const refusal = { reason: { code: 'permission-denied' } };
    expect(await Promise.allSettled(callDriverFunctions())).toMatchObject([refusal, refusal]);
  });

  it('exchange no authorization code', async () => {
    const code = await server.issueCode(await server.verifyPhone());
    await deleteAccount();
    await expect(server.exchangeCode(code)).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('a deletion that failed after the user document was removed', () => {
  it.each([
    ['a retry', () => deleteAccount()],
    ['the scheduled function', () => server.functions.finishPendingDeletions.run({})],
    ['the next sign-in', () => server.verifyPhone()],
  ])('is finished by %s', async (_description, finishDeletion) => {
    await createDataOfEveryFeature();
    await interruptDeletion();
    await finishDeletion();
    expect(await findDocumentPaths(OWNER.uid)).toEqual([]);
    await expect(auth.getUser(OWNER.uid)).rejects.toThrow();
  });

  it('is not undone by the exchange of an earlier authorization code', async () => {
    const code = await server.issueCode(await server.verifyPhone());
    await interruptDeletion();
    await expect(server.exchangeCode(code)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

it('succeeds when a finished deletion is repeated', async () => {
  await deleteAccount();
  expect(await deleteAccount()).toEqual({});
});

describe('suspension', () => {
  async function signIn(method = 'verifyEmail') {
    const caller = await server.finishSignIn(await server[method]());
    return { ...caller, ...(await collections.users.doc(caller.uid).get()).data() };
  }

  async function deleteSuspendedAccount(method?) {
    const caller = await signIn(method);
    const { id: reportId } = await insertReport({ userId: caller.uid });
    await server.callFunction('suspendReporter', { reportId }, MODERATOR);
    await deleteAccount(caller);
  }

  it.each(['verifyPhone', 'verifyEmail'])('passes to the next account of %s', async (method) => {
    await deleteSuspendedAccount(method);
    expect(await signIn(method)).toMatchObject({ isSuspended: true });
  });

  it('is kept as a hash and an expiry time only', async () => {
    await deleteSuspendedAccount('verifyPhone');
    const { docs } = await firestore.collection('retainedSuspensions').get();
    expect(docs.map((document) => ({ id: document.id, ...document.data() }))).toEqual([
      { id: expect.stringMatching(/^[0-9a-f]{64}$/), expiresAt: expect.anything() },
    ]);
  });

  it.each([
    [89, true],
    [90, undefined],
  ])('%i days after the deletion, gives a new account isSuspended %s', async (days, expected) => {
    await deleteSuspendedAccount();
    server.advanceClock(days * DAY_MS);
    expect((await signIn()).isSuspended).toBe(expected);
  });

  it('does not return after a moderator has reinstated the new account', async () => {
    await deleteSuspendedAccount();
    const caller = await signIn();
    const request = { suspensionId: caller.suspension.id };
    await server.callFunction('reinstateReporter', request, MODERATOR);
    await deleteAccount(caller);
    expect(await signIn()).not.toHaveProperty('isSuspended');
  });

  it('leaves no hash for an account that is not suspended', async () => {
    await deleteAccount();
    expect(await countDocuments('retainedSuspensions')).toBe(0);
  });
});
