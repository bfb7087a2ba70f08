import { beforeEach, expect, it } from 'vitest';

import { clearEmulators, insertUser } from '@test/server/support/database';
import { createTestServer } from '@test/server/support/testServer';

const EMPTY_PAGE = { items: [], nextCursor: null };

beforeEach(clearEmulators);

it.each([
  ['getWaitEstimates', { estimates: [] }],
  ['getTypicalWaits', { minutesByStationId: {} }],
  ['listFlaggedReports', EMPTY_PAGE],
  ['listHiddenReports', EMPTY_PAGE],
  ['listPendingCorrections', EMPTY_PAGE],
  ['listSuspensions', EMPTY_PAGE],
])('%s returns %j without stations or reports', async (name, expectedResponse) => {
  const moderator = await insertUser({ role: 'moderator' });
  const response = await createTestServer().callFunction(name, {}, moderator);
  expect(response).toEqual(expect.objectContaining(expectedResponse));
});

it.each(['aggregateTypicalWaits', 'eraseReportCoordinates', 'finishPendingDeletions'])(
  'the scheduled function %s completes on an empty database',
  async (name) => {
    await expect(createTestServer().functions[name].run({})).resolves.toBeUndefined();
  },
);
