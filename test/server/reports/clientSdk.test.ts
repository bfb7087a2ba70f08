import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken, signOut } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { DEV_PROJECT_ID, getConfiguredPorts } from '@dev/ports';
import { FUNCTIONS_REGION } from '@domain/callables';
import {
  auth,
  clearEmulators,
  insertReport,
  insertStation,
  insertUser,
} from '@test/server/support/database';

import { buildSubmission } from './reportServer';

const ports = getConfiguredPorts();
const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'test-key' });
const clientAuth = getAuth(app);
const functions = getFunctions(app, FUNCTIONS_REGION);
connectAuthEmulator(clientAuth, `http://127.0.0.1:${ports.auth}`, { disableWarnings: true });
connectFunctionsEmulator(functions, '127.0.0.1', ports.functions);

const callFunction = async (name, data) => (await httpsCallable(functions, name)(data)).data;

beforeEach(async () => {
  await clearEmulators();
  const [{ uid }] = await Promise.all([insertUser(), insertStation()]);
  await signInWithCustomToken(clientAuth, await auth.createCustomToken(uid));
});

afterAll(() => deleteApp(app));

describe('the report callables over HTTP', () => {
  it("list a driver's report for a guest, with no null for its absent details", async () => {
    const submission = buildSubmission();
    const { estimate } = await callFunction('submitReport', submission);
    await signOut(clientAuth);

    const { reports } = await callFunction('getStationDetail', { stationId: 'ashram-road' });

    expect(reports).toStrictEqual([
      {
        id: submission.reportId,
        createdAt: estimate.latestAt,
        waitMinutes: 15,
        vehicleCount: 6,
        isOwnReport: false,
      },
    ]);
  });

  it("include a driver's report in a guest's poll", async () => {
    const { estimate } = await callFunction('submitReport', buildSubmission());
    await signOut(clientAuth);

    const getEstimates = async () => (await callFunction('getWaitEstimates')).estimates;

    // The emulated instance may hold a cache from an earlier test file for up to 10 s.
    await expect.poll(getEstimates, { timeout: 60_000, interval: 500 }).toContainEqual(estimate);
  });

  it('compress a response of over 1 KB', async () => {
    for (let index = 0; index < 10; index++) await insertReport();
    const origin = `http://127.0.0.1:${ports.functions}`;

    const response = await fetch(
      `${origin}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/getStationDetail`,
      {
        method: 'POST',
        headers: { 'Accept-Encoding': 'gzip', 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: { stationId: 'ashram-road' } }),
      },
    );

    expect(response.headers.get('Content-Encoding')).toBe('gzip');
  });

  it("reject a guest's submission with unauthenticated", async () => {
    await signOut(clientAuth);
    await expect(callFunction('submitReport', buildSubmission())).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  it('reject a wait of 61 min with invalid-argument naming the field', async () => {
    const call = callFunction('submitReport', buildSubmission({ waitMinutes: 61 }));
    await expect(call).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      message: expect.stringContaining('waitMinutes'),
    });
  });
});
