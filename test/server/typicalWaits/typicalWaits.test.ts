import { beforeEach, describe, expect, it } from 'vitest';

import { computeTypicalWaits } from '@domain/estimates/computeTypicalWaits';
import { MAX_STATION_COUNT } from '@domain/stations/station';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { saveTypicalWaits } from '@functions/typicalWaits/saveTypicalWaits';
import { createTypicalWaitsReader } from '@functions/typicalWaits/typicalWaitsReader';
import { buildReport } from '@test/builders/report';
import { NOW } from '@test/builders/time';
import { countOperations } from '@test/server/reports/countOperations';
import {
  findDocumentPaths,
  insertReports,
  setReportState,
} from '@test/server/reports/reportDatabase';
import { createReportServer } from '@test/server/reports/reportServer';
import { clearEmulators, firestore, insertStation } from '@test/server/support/database';

const context = { firestore, getCurrentTime: () => NOW };

const buildHistory = (count, getFields) =>
  Array.from({ length: count }, (_, index) =>
    buildReport({ id: `report-${index}`, userId: `driver-${index % 5}`, ...getFields(index) }),
  );

/** Runs the scheduled function at `time`, and returns the typical waits in the station detail. */
async function aggregateAt(time) {
  const server = createReportServer(time);
  await server.callFunction('aggregateTypicalWaits');
  return (await server.getDetail()).typicalWaits;
}

beforeEach(async () => {
  await clearEmulators();
  await insertStation();
});

describe('aggregateTypicalWaits with 1,000 reports over 35 days', () => {
  const reports = buildHistory(1000, (index) => ({
    createdAt: NOW - index * 50 * MINUTE_MS,
    waitMinutes: (index * 7) % 61,
    state: index % 11 === 0 ? 'hidden' : 'accepted',
  }));

  beforeEach(() => insertReports(reports));

  it('equals the direct computation from the reports', async () => {
    expect(await aggregateAt(NOW)).toEqual(computeTypicalWaits(reports, NOW));
  });

  it('reads over 700 fewer documents on the next day than on its first run', async () => {
    const firstRun = await countOperations(() => aggregateAt(NOW));
    const nextRun = await countOperations(() => aggregateAt(NOW + DAY_MS));
    expect(firstRun.reads - nextRun.reads).toBeGreaterThan(700);
  });
});

describe('aggregateTypicalWaits after a run over 5 reports of the day before', () => {
  beforeEach(async () => {
    await insertReports(buildHistory(5, (index) => ({ createdAt: NOW - DAY_MS + index })));
    await aggregateAt(NOW);
  });

  it.each(['driver-0', 'report-0'])('has stored the id %s in no aggregate', async (id) => {
    expect(await findDocumentPaths(id)).toEqual(['waitReports/report-0']);
  });

  it('excludes a report that was hidden since', async () => {
    await setReportState('report-0', 'hidden');
    expect(await aggregateAt(NOW + DAY_MS)).toBeNull();
  });

  it('includes a report that was hidden for one run and then restored', async () => {
    await setReportState('report-0', 'hidden');
    await aggregateAt(NOW + DAY_MS);
    await setReportState('report-0', 'accepted');
    expect((await aggregateAt(NOW + 2 * DAY_MS)).weekday[9]).toBe(15);
  });

  it('includes reports made later on the day of that run', async () => {
    const createdAt = NOW + 9 * HOUR_MS;
    await insertReports(buildHistory(5, (index) => ({ id: `evening-${index}`, createdAt })));
    expect((await aggregateAt(NOW + DAY_MS)).weekday[18]).toBe(15);
  });

  it('removes the typical waits when the reports are over 28 days old', async () => {
    expect(await aggregateAt(NOW + 27 * DAY_MS + HOUR_MS)).toBeNull();
  });
});

describe('saved typical waits', () => {
  const hours = Array.from({ length: 24 }, (_, hour) => hour);
  const waits = { weekday: hours, weekend: hours.map(() => null) };
  const saveForStations = (stationIds) =>
    saveTypicalWaits(context, new Map(stationIds.map((stationId) => [stationId, waits])));
  const getTypicalWaits = (time) => createReportServer(time).callFunction('getTypicalWaits', {});

  it('give the minutes of hour 9, valid until 10:00, on a weekday at 09:30', async () => {
    await saveForStations(['ashram-road']);
    expect(await getTypicalWaits(NOW)).toEqual({
      validUntil: NOW + 30 * MINUTE_MS,
      minutesByStationId: { 'ashram-road': 9 },
    });
  });

  it('omit a station whose current hour is unknown', async () => {
    await saveForStations(['ashram-road']);
    const saturday = NOW + 4 * DAY_MS;
    expect((await getTypicalWaits(saturday)).minutesByStationId).toEqual({});
  });

  it('hold the maximum number of stations with the longest ids', async () => {
    await saveForStations(
      Array.from({ length: MAX_STATION_COUNT }, (_, index) => String(index).padStart(128, 's')),
    );
    expect((await createTypicalWaitsReader(context)()).size).toBe(MAX_STATION_COUNT);
  });
});
