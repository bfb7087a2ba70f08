import { beforeEach, describe, expect, it } from 'vitest';

import { DAY_MS } from '@domain/time';
import { anonymizeReports } from '@functions/reports/anonymizeReports';
import { submitReport } from '@functions/reports/submitReport';
import { buildReport } from '@test/builders/report';
import { NOW } from '@test/builders/time';
import * as database from '@test/server/support/database';

import { countOperations } from './countOperations';
import { findDocumentPaths, insertReports, readStoredReports } from './reportDatabase';
import { buildSubmission, createReportServer } from './reportServer';

const { collections, firestore, insertReport, insertUser } = database;
const context = { collections, firestore, getCurrentTime: () => NOW };

const buildReports = (count, fields) =>
  Array.from({ length: count }, (_, index) => buildReport({ id: `report-${index}`, ...fields }));

beforeEach(async () => {
  await database.clearEmulators();
  await database.insertStation();
});

describe('anonymizeReports', () => {
  it('removes the user id, coordinates and note, and nothing else', async () => {
    await insertReport({ note: 'White Ertiga' });
    const [{ userId, reportLat, reportLng, note, ...otherFields }] = await readStoredReports();

    await anonymizeReports(context, userId);

    expect(await readStoredReports()).toEqual([{ ...otherFields, updatedAt: expect.anything() }]);
  });

  it('leaves the report of another driver unchanged', async () => {
    await insertReport({ userId: 'driver-2' });
    const reports = await readStoredReports();
    await anonymizeReports(context, 'driver-1');
    expect(await readStoredReports()).toEqual(reports);
  });

  it('keeps the report in the estimate', async () => {
    await insertReport({ createdAt: NOW });
    await anonymizeReports(context, 'driver-1');
    expect(await createReportServer().getEstimates()).toMatchObject([{ minutes: 15 }]);
  });

  it('leaves the id of a driver who submitted a report only in the user document', async () => {
    await createReportServer().submitReport(await insertUser({ uid: 'driver-1' }));
    await anonymizeReports(context, 'driver-1');
    expect(await findDocumentPaths('driver-1')).toEqual(['users/driver-1']);
  });

  it('anonymizes all of 5,000 reports', async () => {
    await insertReports(buildReports(5000));
    await anonymizeReports(context, 'driver-1');
    expect(await findDocumentPaths('driver-1')).toEqual([]);
  });

  it('updates nothing on a second run', async () => {
    await insertReport();
    await anonymizeReports(context, 'driver-1');
    expect((await countOperations(() => anonymizeReports(context, 'driver-1'))).writes).toBe(0);
  });
});

describe('a submission whose account is deleted after its authorization', () => {
  it('is permission-denied and stores the user id nowhere', async () => {
    const submission = submitReport(context, buildSubmission(), 'deleted-driver');

    await expect(submission).rejects.toMatchObject({ code: 'permission-denied' });
    expect(await findDocumentPaths('deleted-driver')).toEqual([]);
  });
});

describe('eraseReportCoordinates', () => {
  const eraseCoordinates = () => createReportServer().callFunction('eraseReportCoordinates');

  it('removes only the coordinates from a 30 day old report', async () => {
    await insertReport({ createdAt: NOW - 30 * DAY_MS });
    const [{ reportLat, reportLng, ...otherFields }] = await readStoredReports();
    await eraseCoordinates();
    expect(await readStoredReports()).toEqual([otherFields]);
  });

  it('keeps the coordinates of a report 1 ms younger than 30 days', async () => {
    const { id } = await insertReport({ createdAt: NOW - 30 * DAY_MS + 1 });
    await eraseCoordinates();
    expect(await findDocumentPaths('reportLat')).toEqual([`waitReports/${id}`]);
  });

  it('removes the coordinates from all of 1,200 reports that are 90 days old', async () => {
    await insertReports(buildReports(1200, { createdAt: NOW - 90 * DAY_MS }));
    await eraseCoordinates();
    expect(await findDocumentPaths('reportLat')).toEqual([]);
  });

  it('does not read erased reports on a second run', async () => {
    await insertReports(buildReports(5, { createdAt: NOW - 31 * DAY_MS }));
    await eraseCoordinates();
    expect(await countOperations(eraseCoordinates)).toEqual({ reads: 1, writes: 0 });
  });
});
