import { DocumentReference } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@domain/time';
import { recomputeNoGasState } from '@functions/reports/noGasState';
import { NOW } from '@test/builders/time';
import {
  clearEmulators,
  collections,
  insertReport,
  insertStation,
  insertUser,
} from '@test/server/support/database';

import { setReportState } from './reportDatabase';
import { createReportServer } from './reportServer';

let server;
let firstReport;

async function submitStatus(pumpStatus, ageMs = 0) {
  return (await server.submitReport(await insertUser(), { pumpStatus, ageMs })).estimate;
}

beforeEach(async () => {
  await clearEmulators();
  firstReport = await insertReport({ pumpStatus: 'no_gas', createdAt: NOW - 2 * MINUTE_MS });
  await insertStation();
  server = createReportServer();
});

describe('a station with one no_gas report', () => {
  it('is reported unavailable but has no no-gas state', async () => {
    const { estimate } = await server.getDetail();
    expect(estimate).toMatchObject({ latestPumpStatus: 'no_gas', noGasReportedAt: null });
  });

  it('enters the no-gas state with a second one', async () => {
    expect((await submitStatus('no_gas')).noGasReportedAt).toBe(NOW);
  });

  it('enters it on the retry of a second one that was stored without the recomputation', async () => {
    const driver = await insertUser();
    const { id } = await insertReport({ pumpStatus: 'no_gas', createdAt: NOW, userId: driver.uid });

    const { estimate } = await server.submitReport(driver, { reportId: id, pumpStatus: 'no_gas' });

    expect(estimate.noGasReportedAt).toBe(NOW);
  });

  it('does not enter it when an open report arrives during the recomputation', async () => {
    await insertReport({ pumpStatus: 'no_gas', createdAt: NOW - MINUTE_MS });
    const createSpy = vi.spyOn(DocumentReference.prototype, 'create');
    createSpy.mockImplementation(async function (fields) {
      createSpy.mockRestore();
      await submitStatus('open');
      return this.create(fields);
    });

    await recomputeNoGasState({ collections }, 'ashram-road');

    const { estimate } = await server.getDetail();
    expect(estimate).toMatchObject({ latestPumpStatus: 'open', noGasReportedAt: null });
  });
});

describe('a station in the no-gas state', () => {
  async function moderateFirstReport(state) {
    await setReportState(firstReport.id, state);
    await recomputeNoGasState({ collections }, 'ashram-road');
    return (await server.getDetail()).estimate;
  }

  beforeEach(async () => {
    await submitStatus('no_gas');
    server.advanceClock(MINUTE_MS);
  });

  it('is still in the poll 3 days later', async () => {
    server.advanceClock(3 * DAY_MS);
    expect(await server.getEstimates()).toMatchObject([{ minutes: null, noGasReportedAt: NOW }]);
  });

  it('leaves it with an open report', async () => {
    expect((await submitStatus('open')).noGasReportedAt).toBeNull();
  });

  it('leaves it in the next poll of an instance that cached the state', async () => {
    await server.getEstimates();
    await submitStatus('open');
    server.advanceClock(MINUTE_MS);
    expect(await server.getEstimates()).toMatchObject([{ noGasReportedAt: null }]);
  });

  it.each(['closed', undefined])('keeps it after a report with the status %s', async (status) => {
    expect((await submitStatus(status)).noGasReportedAt).toBe(NOW);
  });

  it('keeps it after a queued open report that is older than both no_gas reports', async () => {
    expect((await submitStatus('open', 8 * MINUTE_MS)).noGasReportedAt).toBe(NOW);
  });

  it('leaves it when one of the two reports is hidden', async () => {
    expect((await moderateFirstReport('hidden')).noGasReportedAt).toBeNull();
  });

  it('returns to it when the hidden report is restored', async () => {
    await moderateFirstReport('hidden');
    expect((await moderateFirstReport('accepted')).noGasReportedAt).toBe(NOW);
  });
});
