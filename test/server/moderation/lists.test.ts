import { beforeAll, describe, expect, it } from 'vitest';

import { createSuspensionFields } from '@functions/moderation/suspensions';
import { clearEmulators, insertReport, insertUser } from '@test/server/support/database';
import { createTestServer } from '@test/server/support/testServer';

import { insertCorrection } from './moderationData';

const ITEM_COUNT = 25;
const { callFunction } = createTestServer();
let moderator;

const readPage = (name, cursor) => callFunction(name, { cursor }, moderator);

async function insertListItems(index) {
  const userId = `private-user-${index}`;
  const { id } = await insertReport({ userId, state: 'hidden' });
  await insertReport({ userId, flags: 3 + (index % 2) });
  await insertCorrection({ userId });
  await insertUser({ uid: userId, ...createSuspensionFields(index === 0 ? undefined : id) });
}

beforeAll(async () => {
  await clearEmulators();
  moderator = await insertUser({ role: 'moderator' });
  await Promise.all(Array.from({ length: ITEM_COUNT }, (_, index) => insertListItems(index)));
});

describe.each([
  ['listFlaggedReports', 'most flags', (item) => -item.flagCount],
  ['listHiddenReports', 'newest', (item) => -item.createdAt],
  ['listPendingCorrections', 'oldest', (item) => item.createdAt],
  ['listSuspensions', 'newest', (item) => -item.createdAt],
])('%s', (name, order, getSortKey) => {
  let pages, items;
  beforeAll(async () => {
    const firstPage = await readPage(name);
    pages = [firstPage, await readPage(name, firstPage.nextCursor)];
    items = pages.flatMap((page) => page.items);
  });

  it('returns 25 items once each, in pages of 20 and 5', () => {
    expect(pages.map((page) => page.items.length)).toEqual([20, 5]);
    expect(new Set(items.map(({ id }) => id)).size).toBe(ITEM_COUNT);
  });

  it('ends with a null cursor', () => {
    expect(pages[1].nextCursor).toBeNull();
  });

  it(`puts the ${order} first`, () => {
    const sortKeys = items.map(getSortKey);
    expect(sortKeys).toEqual(sortKeys.toSorted((first, second) => first - second));
  });

  it('reveals no user id and no report coordinates', () => {
    expect(JSON.stringify(pages)).not.toMatch(/private-user|userId|reportLat|reportLng/);
  });
});

it('keeps the second page when the last item of the first is decided', async () => {
  const { items, nextCursor } = await readPage('listFlaggedReports');
  const expectedPage = await readPage('listFlaggedReports', nextCursor);
  await callFunction('dismissFlags', { reportId: items.at(-1).id }, moderator);
  expect(await readPage('listFlaggedReports', nextCursor)).toEqual(expectedPage);
});
