import { beforeEach, describe, expect, it } from 'vitest';
import * as z from 'zod';

import {
  createDriverCallable,
  createModeratorCallable,
  createPublicCallable,
} from '@functions/core/callable';
import {
  auth,
  clearEmulators,
  collections,
  firestore,
  insertUser,
} from '@test/server/support/database';

const context = { auth, firestore, collections, getCurrentTime: Date.now };
const definition = {
  schema: z.object({ origin: z.object({ lat: z.number() }).optional() }),
  handle: async (_request, identity) => identity,
};

beforeEach(clearEmulators);

describe('a public callable', () => {
  const callable = createPublicCallable(definition);

  it('passes a null user id for a guest', async () => {
    await expect(callable.run({ data: null })).resolves.toBeNull();
  });

  it('reads an optional field that is null as absent', async () => {
    const echo = createPublicCallable({ ...definition, handle: async (request) => request });
    await expect(echo.run({ data: { origin: null } })).resolves.toStrictEqual({});
  });

  it('rejects a malformed request with invalid-argument and the field path', async () => {
    await expect(callable.run({ data: { origin: { lat: 'north' } } })).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining('origin.lat'),
    });
  });
});

describe('a driver callable', () => {
  const callable = createDriverCallable(context, definition);

  it('passes the caller for a signed-in driver', async () => {
    const driver = await insertUser();
    await expect(callable.run({ data: {}, auth: driver })).resolves.toMatchObject({
      userId: driver.uid,
    });
  });

  it('rejects a guest with unauthenticated', async () => {
    await expect(callable.run({ data: {} })).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('rejects the token of a deleted account with permission-denied', async () => {
    const call = callable.run({ data: {}, auth: { uid: 'deleted', token: {} } });
    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('a moderator callable', () => {
  const callable = createModeratorCallable(context, definition);

  it('passes the caller for a moderator', async () => {
    const moderator = await insertUser({ role: 'moderator' });
    await expect(callable.run({ data: {}, auth: moderator })).resolves.toMatchObject({
      userId: moderator.uid,
    });
  });

  it('rejects a moderator claim whose user document says driver', async () => {
    const { uid } = await insertUser();
    const call = callable.run({ data: {}, auth: { uid, token: { role: 'moderator' } } });
    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
