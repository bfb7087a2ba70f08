import { spawnSync } from 'node:child_process';
import { beforeEach, expect, it } from 'vitest';

import { auth, clearEmulators, collections, insertUser } from '@test/server/support/database';

beforeEach(clearEmulators);

function runSetRole(...args) {
  return spawnSync('npm', ['run', '--silent', 'set:role', '--', ...args], { encoding: 'utf8' });
}

async function readRoles(userId) {
  return {
    claim: (await auth.getUser(userId)).customClaims?.role,
    document: (await collections.users.doc(userId).get()).get('role'),
  };
}

it('gives a driver the moderator claim and role', async () => {
  const { uid } = await insertUser();
  expect(runSetRole(uid, 'moderator').status).toBe(0);
  expect(await readRoles(uid)).toEqual({ claim: 'moderator', document: 'moderator' });
});

it('removes the claim and role of a moderator', async () => {
  const { uid } = await insertUser({ role: 'moderator' });
  expect(runSetRole(uid, 'driver').status).toBe(0);
  expect(await readRoles(uid)).toEqual({ claim: undefined, document: 'driver' });
});

it.each([
  [['missing', 'moderator'], 'No account has UID "missing"'],
  [['missing', 'admin'], 'Usage: npm run set:role -- UID driver|moderator'],
])('fails for the arguments %j', (args, message) => {
  expect(runSetRole(...args)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
});
