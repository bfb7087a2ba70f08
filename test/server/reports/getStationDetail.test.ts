import { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, it } from 'vitest';

import { createEmptyEstimate, getWaitLevel } from '@domain/estimates/estimate';
import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { buildReport } from '@test/builders/report';
import { NOW } from '@test/builders/time';
import { clearEmulators, insertReport, insertStation } from '@test/server/support/database';

import { countOperations } from './countOperations';
import { insertReports, setReportState } from './reportDatabase';
import { createReportServer } from './reportServer';

const buildReportSeries = (count, intervalMs) =>
  Array.from({ length: count }, (_, index) =>
    buildReport({ id: `report-${index}`, createdAt: NOW - index * intervalMs }),
  );

describe('getStationDetail', () => {
  let server;

  beforeEach(async () => {
    server = createReportServer();
    await clearEmulators();
    await insertStation();
  });

  it('returns an empty estimate for a station without reports', async () => {
    expect(await server.getDetail()).toMatchObject({
      estimate: createEmptyEstimate('ashram-road'),
      reports: [],
      typicalWaits: null,
    });
  });

  it('acceptance check 6: a station whose only report is 70 min old has no estimate', async () => {
    await insertReport({ createdAt: NOW - 70 * MINUTE_MS });

    const { estimate } = await server.getDetail();

    expect([estimate.freshness, getWaitLevel(estimate)]).toEqual(['none', 'unknown']);
    expect(await server.getEstimates()).toEqual([]);
  });

  it('lists the newest 10 of 12 hourly reports, newest first', async () => {
    const reports = buildReportSeries(12, HOUR_MS);
    await insertReports(reports);
    const expectedReports = reports.slice(0, 10).map(({ id }) => ({ id }));
    expect((await server.getDetail()).reports).toMatchObject(expectedReports);
  });

  it('estimates from all 15 reports of the last hour while listing 10', async () => {
    await insertReports(buildReportSeries(20, 4 * MINUTE_MS));
    const { estimate, reports } = await server.getDetail();
    expect([estimate.reportCount, reports.length]).toEqual([15, 10]);
  });

  it('lists a report without its user id, coordinates, distance or accuracy', async () => {
    const details = { pressure: 'low', pumpStatus: 'open', note: 'એક જ નોઝલ ચાલુ છે' };
    const { id } = await insertReport({ createdAt: NOW, ...details });
    expect((await server.getDetail()).reports).toStrictEqual([
      { id, createdAt: NOW, waitMinutes: 15, vehicleCount: 6, isOwnReport: false, ...details },
    ]);
  });

  it.each([
    ['its author', 'driver-1', { uid: 'driver-1' }, true],
    ['another driver', 'driver-1', { uid: 'driver-2' }, false],
    ['a guest, when it is anonymous', undefined, undefined, false],
  ])('sets isOwnReport of a report for %s', async (_name, userId, caller, isOwnReport) => {
    await insertReport({ createdAt: NOW, userId });
    expect((await server.getDetail(caller)).reports).toMatchObject([{ isOwnReport }]);
  });

  it.each([
    ['unknown', 'not-found'],
    ['../users', 'invalid-argument'],
    [undefined, 'invalid-argument'],
  ])('rejects the stationId %s with %s', async (stationId, code) => {
    const call = server.callFunction('getStationDetail', { stationId });
    await expect(call).rejects.toMatchObject({
      code,
      message: expect.stringContaining('stationId'),
    });
  });
});

describe('a repeated getStationDetail call for a station with 10 old reports', () => {
  let server;

  const getListedIds = async () => (await server.getDetail()).reports.map((report) => report.id);

  beforeEach(async () => {
    await clearEmulators();
    const updatedAt = Timestamp.fromMillis(0);
    await insertReports(buildReportSeries(10, HOUR_MS).map((report) => ({ ...report, updatedAt })));
    server = createReportServer();
    await server.getDetail();
  });

  it('reads 2 documents while no report has changed', async () => {
    expect((await countOperations(server.getDetail)).reads).toBe(2);
  });

  it('has no estimate 60 min later', async () => {
    server.advanceClock(HOUR_MS);
    expect((await server.getDetail()).estimate.minutes).toBeNull();
  });

  it('lists a new report immediately', async () => {
    const { id } = await insertReport({ createdAt: NOW });
    expect(await getListedIds()).toContain(id);
  });

  it('excludes a report from the list and the estimate immediately after it is hidden', async () => {
    await setReportState('report-0', 'hidden');
    const { estimate, reports } = await server.getDetail();
    expect([estimate.minutes, reports.length]).toEqual([null, 9]);
  });

  it('lists a delayed write whose updatedAt is before that of a listed report', async () => {
    await insertReport({ createdAt: NOW });
    const { readAt } = await server.getDetail();
    const updatedAt = Timestamp.fromMillis(readAt - 4000);
    await insertReports([buildReport({ id: 'delayed', updatedAt })]);
    expect(await getListedIds()).toContain('delayed');
  });
});
