import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, it } from 'vitest';

import { MINUTE_MS } from '@domain/time';
import { NOW } from '@test/builders/time';
import { clearEmulators, insertStation, insertUser } from '@test/server/support/database';

import { readStoredReports, setReportState } from './reportDatabase';
import { createReportServer } from './reportServer';

let server;
let driver;

beforeEach(async () => {
  await clearEmulators();
  [driver] = await Promise.all([insertUser(), insertStation()]);
  server = createReportServer();
});

describe('an accepted report', () => {
  it('acceptance check 3: 15 min and 6 vehicles from 250 m with 50 m accuracy show as fresh', async () => {
    const response = await server.submitReport(driver, { distanceM: 250, accuracyM: 50 });

    const estimate = { minutes: 15, vehicles: 6, freshness: 'fresh' };
    expect(response).toMatchObject({ accepted: true, estimate });
    expect(await server.getEstimates()).toMatchObject([estimate]);
  });

  it('can be exactly 300 m away with 100 m accuracy and 10 min old', async () => {
    const fields = { distanceM: 300, accuracyM: 100, ageMs: 10 * MINUTE_MS };
    expect(await server.submitReport(driver, fields)).toMatchObject({ accepted: true });
  });

  it('is stored with the server time minus ageMs', async () => {
    await server.submitReport(driver, { ageMs: 4 * MINUTE_MS });
    const createdAt = Timestamp.fromMillis(NOW - 4 * MINUTE_MS);
    expect(await readStoredReports()).toMatchObject([{ createdAt }]);
  });

  it('takes userId, state and flags from the server, not the request', async () => {
    await server.submitReport(driver, { userId: 'other', state: 'hidden', flags: -5 });
    expect(await readStoredReports()).toMatchObject([
      { userId: driver.uid, state: 'accepted', flags: 0 },
    ]);
  });

  it('is stored without a note when the note is blank', async () => {
    await server.submitReport(driver, { note: '  ' });
    expect((await readStoredReports())[0]).not.toHaveProperty('note');
  });
});

describe('a rejected report', () => {
  it('acceptance check 4: a forced submission from 1 km is distance_exceeded and not stored', async () => {
    const response = await server.submitReport(driver, { distanceM: 1000 });

    expect(response).toEqual({ accepted: false, rejectionReason: 'distance_exceeded' });
    expect(await readStoredReports()).toEqual([]);
  });

  it.each([
    [{ accuracyM: 101 }, 'low_accuracy'],
    [{ ageMs: 10 * MINUTE_MS + 1 }, 'expired'],
    [{ ageMs: Number.MAX_VALUE }, 'expired'],
  ])('with %j is %s', async (fields, rejectionReason) => {
    expect(await server.submitReport(driver, fields)).toEqual({ accepted: false, rejectionReason });
  });

  it('at a closed station is station_closed', async () => {
    await insertStation({ status: 'closed' });
    expect((await server.submitReport(driver)).rejectionReason).toBe('station_closed');
  });

  it('by a suspended driver is account_suspended', async () => {
    const suspendedDriver = await insertUser({ isSuspended: true });
    expect((await server.submitReport(suspendedDriver)).rejectionReason).toBe('account_suspended');
  });

  it('does not count toward the station limit', async () => {
    await server.submitReport(driver, { distanceM: 1000 });
    expect((await server.submitReport(driver)).accepted).toBe(true);
  });
});

describe('a second report at one station', () => {
  const firstReportId = randomUUID();

  beforeEach(() => server.submitReport(driver, { reportId: firstReportId }));

  it('acceptance check 5: after 5 min it is rejected with the wait-until time', async () => {
    server.advanceClock(5 * MINUTE_MS);
    expect(await server.submitReport(driver)).toEqual({
      accepted: false,
      rejectionReason: 'station_rate_limited',
      retryAt: NOW + 20 * MINUTE_MS,
    });
  });

  it('is accepted after exactly 20 min', async () => {
    server.advanceClock(20 * MINUTE_MS);
    expect((await server.submitReport(driver)).accepted).toBe(true);
  });

  it.each([
    ['captured after 15 min and sent after 25 min', 25, 10],
    ['captured before the first and sent after it', 1, 5],
  ])('is rejected when %s', async (_name, elapsedMinutes, ageMinutes) => {
    server.advanceClock(elapsedMinutes * MINUTE_MS);
    const response = await server.submitReport(driver, { ageMs: ageMinutes * MINUTE_MS });
    expect(response.rejectionReason).toBe('station_rate_limited');
  });

  it('is rejected although the first was hidden', async () => {
    await setReportState(firstReportId, 'hidden');
    expect((await server.submitReport(driver)).rejectionReason).toBe('station_rate_limited');
  });
});

describe('a report sent at 00:05 after 20 reports on the day before', () => {
  const midnight = Date.parse('2027-01-13T00:00:00+05:30');

  beforeEach(async () => {
    server = createReportServer(midnight - 20 * 30 * MINUTE_MS);
    for (let index = 0; index < 20; index++) {
      await server.submitReport(driver);
      server.advanceClock(30 * MINUTE_MS);
    }
    server.advanceClock(5 * MINUTE_MS);
  });

  it('is daily_rate_limited when captured at 23:59', async () => {
    expect(await server.submitReport(driver, { ageMs: 6 * MINUTE_MS })).toMatchObject({
      rejectionReason: 'daily_rate_limited',
      retryAt: midnight,
    });
  });

  it('is accepted when captured at 00:00', async () => {
    expect((await server.submitReport(driver, { ageMs: 5 * MINUTE_MS })).accepted).toBe(true);
  });

  it('is daily_rate_limited when captured at 23:59 and preceded by one of the new day', async () => {
    await server.submitReport(driver, { station: await insertStation({ id: 'paldi' }) });
    const response = await server.submitReport(driver, { ageMs: 6 * MINUTE_MS });
    expect(response.rejectionReason).toBe('daily_rate_limited');
  });
});

it('stores a note that ends in half an emoji with a replacement character', async () => {
  await server.submitReport(driver, { note: 'Long queue 😀'.slice(0, -1) });
  expect(await readStoredReports()).toMatchObject([{ note: 'Long queue \ufffd' }]);
});

describe('a repeated reportId', () => {
  const reportId = randomUUID();
  let storedReports;

  beforeEach(async () => {
    await server.submitReport(driver, { reportId });
    storedReports = await readStoredReports();
  });

  it('regression: a retry 15 min after a lost response is accepted and stores nothing new', async () => {
    server.advanceClock(15 * MINUTE_MS);
    const response = await server.submitReport(driver, { reportId, ageMs: 15 * MINUTE_MS });

    expect(response.accepted).toBe(true);
    expect(await readStoredReports()).toEqual(storedReports);
  });

  it('from another driver is invalid-argument and changes nothing', async () => {
    const call = server.submitReport(await insertUser(), { reportId, waitMinutes: 60 });

    await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
    expect(await readStoredReports()).toEqual(storedReports);
  });

  it('does not restore a hidden report', async () => {
    await setReportState(reportId, 'hidden');
    expect((await server.submitReport(driver, { reportId })).estimate.reportCount).toBe(0);
  });
});

describe('an invalid call', () => {
  it.each([
    ['reportId', 'report-1'],
    ['stationId', 'stations/ashram-road'],
    ['waitMinutes', 61],
    ['waitMinutes', 7.5],
    ['waitMinutes', '15'],
    ['vehicleCount', -1],
    ['vehicleCount', undefined],
    ['pressure', 'high'],
    ['pumpStatus', 'busy'],
    ['note', 'ક'.repeat(141)],
    ['reportLat', 91],
    ['reportLng', NaN],
    ['accuracyM', 0],
    ['ageMs', -1],
  ])(
    'with %s = %s is invalid-argument naming the field, and stores nothing',
    async (field, value) => {
      await expect(server.submitReport(driver, { [field]: value })).rejects.toMatchObject({
        code: 'invalid-argument',
        message: expect.stringContaining(field),
      });
      expect(await readStoredReports()).toEqual([]);
    },
  );

  it('with an unknown station is not-found', async () => {
    const call = server.submitReport(driver, { stationId: 'unknown' });
    await expect(call).rejects.toMatchObject({ code: 'not-found' });
  });

  it('by a guest is unauthenticated', async () => {
    await expect(server.submitReport()).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
