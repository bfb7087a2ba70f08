import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { MINUTE_MS } from '@domain/time';
import {
  clearEmulators,
  collections,
  insertReport,
  insertStation,
  insertUser,
} from '@test/server/support/database';
import { createTestServer } from '@test/server/support/testServer';

import { getOutcomes, readActions, readReport } from './moderationData';

const reportId = 'report-1';
let server, moderator, otherModerator, reporter, station;

beforeEach(async () => {
  await clearEmulators();
  server = createTestServer();
  [moderator, otherModerator, reporter, station] = await Promise.all([
    insertUser({ role: 'moderator' }),
    insertUser({ role: 'moderator' }),
    insertUser(),
    insertStation(),
  ]);
  await insertReport({ id: reportId, userId: reporter.uid, waitMinutes: 60 });
});

const callOnReport = (name, caller = moderator, fields = {}) =>
  server.callFunction(name, { reportId, ...fields }, caller);
const hideReport = (caller, fields) =>
  callOnReport('setReportState', caller, { state: 'hidden', ...fields });
const restoreReport = () => callOnReport('setReportState', moderator, { state: 'accepted' });
const listItems = async (name) => (await server.callFunction(name, {}, moderator)).items;
const getDetail = () => server.callFunction('getStationDetail', { stationId: station.id });

async function flagAsNewDrivers(driverCount) {
  const drivers = await Promise.all(Array.from({ length: driverCount }, () => insertUser()));
  await Promise.all(drivers.map((driver) => callOnReport('flagReport', driver)));
  return drivers;
}

describe('flagReport', () => {
  it('counts a flag with its reason', async () => {
    await callOnReport('flagReport', await insertUser(), { flagReason: 'spam' });
    expect(await readReport(reportId)).toMatchObject({ flags: 1, flagReasonCounts: { spam: 1 } });
  });

  it('counts two simultaneous flags from one driver once', async () => {
    const driver = await insertUser();
    await Promise.all([callOnReport('flagReport', driver), callOnReport('flagReport', driver)]);
    expect((await readReport(reportId)).flags).toBe(1);
  });

  it('counts all of 20 simultaneous flags from different drivers', async () => {
    await flagAsNewDrivers(20);
    expect((await readReport(reportId)).flags).toBe(20);
  });

  it.each([
    [2, 0],
    [3, 1],
  ])('with %i flags queues %i reports', async (flagCount, expectedCount) => {
    await flagAsNewDrivers(flagCount);
    expect(await listItems('listFlaggedReports')).toHaveLength(expectedCount);
  });

  it('leaves a queued report in the estimate', async () => {
    await flagAsNewDrivers(3);
    expect((await getDetail()).estimate.minutes).toBe(60);
  });

  it.each([
    ['a guest', () => null, 'unauthenticated'],
    ['the author', () => reporter, 'permission-denied'],
    ['a suspended driver', () => insertUser({ isSuspended: true }), 'permission-denied'],
  ])('refuses %s', async (_caller, getCaller, code) => {
    await expect(callOnReport('flagReport', await getCaller())).rejects.toMatchObject({ code });
  });
});

it.each(['flagReport', 'setReportState', 'dismissFlags', 'suspendReporter'])(
  '%s answers not-found for an unknown report',
  async (name) => {
    const call = callOnReport(name, moderator, { reportId: 'unknown', state: 'hidden' });
    await expect(call).rejects.toMatchObject({ code: 'not-found' });
  },
);

describe('setReportState', () => {
  it('acceptance check 12: the detail excludes a hidden report', async () => {
    const { id } = await insertReport({ waitMinutes: 10 });
    await hideReport();
    expect(await getDetail()).toMatchObject({ estimate: { minutes: 10 }, reports: [{ id }] });
  });

  it("acceptance check 12: the pin's next poll excludes a hidden report", async () => {
    const pollMinutes = async () =>
      (await server.callFunction('getWaitEstimates', {})).estimates[0].minutes;
    await insertReport({ waitMinutes: 10 });
    expect(await pollMinutes()).toBe(35);
    await hideReport();
    server.advanceClock(MINUTE_MS);
    expect(await pollMinutes()).toBe(10);
  });

  it('advances updatedAt, by which the instance caches find the change', async () => {
    const { updatedAt } = await readReport(reportId);
    await hideReport();
    expect((await readReport(reportId)).updatedAt.toMillis()).toBeGreaterThan(updatedAt.toMillis());
  });

  it('moves a hidden report from the queue to the hidden list', async () => {
    await flagAsNewDrivers(3);
    await hideReport();
    expect(await listItems('listFlaggedReports')).toEqual([]);
    expect(await listItems('listHiddenReports')).toMatchObject([{ id: reportId, flagCount: 3 }]);
  });

  it('returns a restored report to the estimate but not to the queue', async () => {
    await flagAsNewDrivers(3);
    await hideReport();
    await restoreReport();
    expect((await getDetail()).estimate.minutes).toBe(60);
    expect(await listItems('listFlaggedReports')).toEqual([]);
  });

  it('recomputes the no-gas state on restoring and on hiding', async () => {
    await insertReport({ pumpStatus: 'no_gas' });
    await insertReport({ id: reportId, pumpStatus: 'no_gas', state: 'hidden' });
    await restoreReport();
    expect((await getDetail()).estimate.noGasReportedAt).not.toBeNull();
    await hideReport();
    expect((await getDetail()).estimate.noGasReportedAt).toBeNull();
  });

  it('records the moderator once for a repeated call', async () => {
    await hideReport();
    await hideReport();
    expect(await readActions()).toMatchObject([
      { type: 'hide_report', target: 'report/report-1', moderatorId: moderator.uid },
    ]);
  });

  it('tells one of two moderators who hide at the same time', async () => {
    const outcomes = await getOutcomes([hideReport(moderator), hideReport(otherModerator)]);
    expect(outcomes).toEqual(['already-exists', 'ok']);
  });
});

describe('dismissFlags', () => {
  let flaggingDrivers;
  beforeEach(async () => {
    flaggingDrivers = await flagAsNewDrivers(3);
  });

  it('does not let the same drivers queue the report again', async () => {
    await callOnReport('dismissFlags');
    await Promise.all(flaggingDrivers.map((driver) => callOnReport('flagReport', driver)));
    expect(await listItems('listFlaggedReports')).toEqual([]);
  });

  it('lets three other drivers queue the report again', async () => {
    await callOnReport('dismissFlags');
    await flagAsNewDrivers(3);
    expect(await listItems('listFlaggedReports')).toMatchObject([{ flagCount: 3 }]);
  });

  it('is not overwritten by a moderator who hides from an outdated queue', async () => {
    await callOnReport('dismissFlags');
    const call = hideReport(otherModerator, { onlyIfQueued: true });
    await expect(call).rejects.toMatchObject({ code: 'already-exists' });
    expect((await readReport(reportId)).state).toBe('accepted');
  });

  it('applies only one of a simultaneous dismissal and hiding', async () => {
    const calls = [
      callOnReport('dismissFlags'),
      hideReport(otherModerator, { onlyIfQueued: true }),
    ];
    expect(await getOutcomes(calls)).toEqual(['already-exists', 'ok']);
    expect(await readActions()).toHaveLength(1);
  });
});

describe('suspension', () => {
  function submitReport() {
    const position = { reportLat: station.lat, reportLng: station.lng, accuracyM: 10 };
    const content = { stationId: station.id, waitMinutes: 5, vehicleCount: 2, ageMs: 0 };
    return callOnReport('submitReport', reporter, {
      reportId: randomUUID(),
      ...position,
      ...content,
    });
  }

  async function suspendReporter() {
    await callOnReport('suspendReporter');
    const [{ id }] = await listItems('listSuspensions');
    return { suspensionId: id };
  }

  it("rejects the reporter's next report", async () => {
    await suspendReporter();
    expect(await submitReport()).toMatchObject({ rejectionReason: 'account_suspended' });
  });

  it('ends with reinstatement', async () => {
    await server.callFunction('reinstateReporter', await suspendReporter(), moderator);
    expect(await submitReport()).toMatchObject({ accepted: true });
  });

  it('records each moderator once for repeated calls', async () => {
    await suspendReporter();
    const request = await suspendReporter();
    await server.callFunction('reinstateReporter', request, otherModerator);
    await server.callFunction('reinstateReporter', request, otherModerator);
    expect(await readActions()).toMatchObject([
      { type: 'suspend_reporter', moderatorId: moderator.uid, reportId },
      { type: 'reinstate_reporter', moderatorId: otherModerator.uid },
    ]);
  });

  it("keeps the reporter's id out of the audit records", async () => {
    await server.callFunction('reinstateReporter', await suspendReporter(), moderator);
    expect(JSON.stringify(await readActions())).not.toContain(reporter.uid);
  });

  it('tells one of two moderators who suspend at the same time', async () => {
    const calls = [moderator, otherModerator].map((caller) =>
      callOnReport('suspendReporter', caller),
    );
    expect(await getOutcomes(calls)).toEqual(['already-exists', 'ok']);
  });

  it('is not lifted by the id of an earlier suspension', async () => {
    const earlierRequest = await suspendReporter();
    await server.callFunction('reinstateReporter', earlierRequest, moderator);
    await suspendReporter();
    const call = server.callFunction('reinstateReporter', earlierRequest, otherModerator);
    await expect(call).rejects.toMatchObject({ code: 'already-exists' });
  });

  it('is refused for a moderator', async () => {
    await insertReport({ id: reportId, userId: otherModerator.uid });
    await expect(suspendReporter()).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  it('is refused for a deleted account', async () => {
    await collections.users.doc(reporter.uid).delete();
    await expect(suspendReporter()).rejects.toMatchObject({ code: 'not-found' });
  });
});
