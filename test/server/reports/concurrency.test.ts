import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { NOW } from '@test/builders/time';
import { clearEmulators, insertStation, insertUser } from '@test/server/support/database';

import { readStoredReports } from './reportDatabase';
import { createReportServer } from './reportServer';

const runConcurrently = (count, operation) =>
  Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
const countAccepted = (responses) => responses.filter((response) => response.accepted).length;

beforeEach(clearEmulators);

describe('simultaneous submissions by one user at one station', () => {
  async function submitConcurrently(count, fields) {
    const [driver] = await Promise.all([insertUser(), insertStation()]);
    const server = createReportServer();
    return runConcurrently(count, () => server.submitReport(driver, fields));
  }

  it('store and accept exactly one of 50 reports', async () => {
    expect(countAccepted(await submitConcurrently(50))).toBe(1);
    expect(await readStoredReports()).toHaveLength(1);
  });

  it('store one report and accept all of 10 attempts with one reportId', async () => {
    expect(countAccepted(await submitConcurrently(10, { reportId: randomUUID() }))).toBe(10);
    expect(await readStoredReports()).toHaveLength(1);
  });
});

describe('simultaneous submissions by 200 users over 20 stations', () => {
  async function submitConcurrently(getFields) {
    const stations = await runConcurrently(20, (index) => insertStation({ id: `s${index}` }));
    const drivers = await runConcurrently(200, () => insertUser());
    const server = createReportServer();
    await runConcurrently(200, (index) =>
      server.submitReport(drivers[index], { station: stations[index % 20], ...getFields(index) }),
    );
    return server.getEstimates();
  }

  it('lose no report', async () => {
    const estimates = await submitConcurrently(() => ({}));
    expect(estimates).toMatchObject(Array(20).fill({ reportCount: 10 }));
  });

  it('set the no-gas state everywhere when all say no_gas', async () => {
    const estimates = await submitConcurrently((index) => ({
      pumpStatus: 'no_gas',
      ageMs: Math.floor(index / 20),
    }));
    expect(estimates).toMatchObject(Array(20).fill({ reportCount: 10, noGasReportedAt: NOW }));
  });

  it('set no no-gas state when the newest report of each station says open', async () => {
    const estimates = await submitConcurrently((index) =>
      index < 180 ? { pumpStatus: 'no_gas', ageMs: 1000 } : { pumpStatus: 'open' },
    );
    expect(estimates).toMatchObject(Array(20).fill({ reportCount: 10, noGasReportedAt: null }));
  });
});
