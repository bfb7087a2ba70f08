import { beforeEach, describe, expect, it } from 'vitest';

import { getBoundsAround } from '@domain/geo/bounds';
import { HOUR_MS, SECOND_MS } from '@domain/time';
import { buildEstimate } from '@test/builders/report';
import { NOW } from '@test/builders/time';
import {
  clearEmulators,
  insertReport,
  insertStation,
  insertUser,
} from '@test/server/support/database';

import { countOperations } from './countOperations';
import { setReportState } from './reportDatabase';
import { createReportServer } from './reportServer';

describe('getWaitEstimates with one report at one station', () => {
  let server;
  let report;

  beforeEach(async () => {
    await clearEmulators();
    [report] = await Promise.all([insertReport({ createdAt: NOW }), insertStation()]);
    server = createReportServer();
  });

  it('returns the estimate and the times, and no user id or coordinates', async () => {
    expect(await server.callFunction('getWaitEstimates', {})).toStrictEqual({
      serverTime: NOW,
      readAt: expect.any(Number),
      estimates: [buildEstimate()],
    });
  });

  it('omits a second station that has no report', async () => {
    await insertStation({ id: 'paldi' });
    expect(await server.getEstimates()).toMatchObject([{ stationId: 'ashram-road' }]);
  });

  it('omits the station when it is outside the bounds', async () => {
    const surat = await insertStation({ id: 'surat', lat: 21.17, lng: 72.83 });
    await insertReport({ stationId: 'surat', createdAt: NOW });
    const estimates = await server.getEstimates(getBoundsAround(surat, 25));
    expect(estimates).toMatchObject([{ stationId: 'surat' }]);
  });

  it('includes a report submitted through another instance after 10 s', async () => {
    await server.getEstimates();
    await createReportServer().submitReport(await insertUser(), { waitMinutes: 45 });
    server.advanceClock(10 * SECOND_MS);
    expect(await server.getEstimates()).toMatchObject([{ minutes: 30, reportCount: 2 }]);
  });

  it('answers from the cache with a readAt older than that of a later submission', async () => {
    await server.getEstimates();
    const acceptance = await server.submitReport(await insertUser());
    const cachedPoll = await server.callFunction('getWaitEstimates', {});
    expect(cachedPoll.readAt).toBeLessThan(acceptance.readAt);
  });

  it('omits the station 10 s after its cached report is hidden', async () => {
    await server.getEstimates();
    await setReportState(report.id, 'hidden');
    server.advanceClock(10 * SECOND_MS);
    expect(await server.getEstimates()).toEqual([]);
  });

  it('omits the station when its cached report is 60 min old', async () => {
    await server.getEstimates();
    server.advanceClock(HOUR_MS);
    expect(await server.getEstimates()).toEqual([]);
  });

  it('reads 3 documents for 100 simultaneous polls', async () => {
    const pollConcurrently = () => Promise.all(Array.from({ length: 100 }, server.getEstimates));
    expect((await countOperations(pollConcurrently)).reads).toBe(3);
  });

  it('rejects bounds whose south is above their north with invalid-argument', async () => {
    const call = server.getEstimates({ south: 24, west: 72, north: 23, east: 73 });
    await expect(call).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining('bounds'),
    });
  });
});
