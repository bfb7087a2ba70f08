import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { DEV_PROJECT_ID } from '@dev/ports';
import { clearEmulators, insertUser } from '@test/server/support/database';

/** Each name but `guest` is also that client's user id. `deleted` has no `users` document. */
export const CLIENT_NAMES = ['guest', 'owner', 'otherDriver', 'moderator', 'deleted'];
export const NON_OWNER_NAMES = CLIENT_NAMES.filter((name) => name !== 'owner');

/** Registers the hooks of a rules test file, and returns Firestore clients by name. */
export function setUpRulesClients() {
  const clients = {};
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({ projectId: DEV_PROJECT_ID });
    clients.guest = environment.unauthenticatedContext().firestore();
    for (const name of ['owner', 'otherDriver', 'deleted']) {
      clients[name] = environment.authenticatedContext(name).firestore();
    }
    const claims = { role: 'moderator' };
    clients.moderator = environment.authenticatedContext('moderator', claims).firestore();
  });

  beforeEach(async () => {
    await clearEmulators();
    await Promise.all([
      insertUser({ uid: 'owner' }),
      insertUser({ uid: 'otherDriver' }),
      insertUser({ uid: 'moderator', role: 'moderator' }),
    ]);
  });

  afterAll(() => environment.cleanup());
  return clients;
}

/** Resolves to `allowed` or `denied`; rejects if `request` fails for another reason. */
export async function getAccess(request) {
  try {
    await request;
    return 'allowed';
  } catch {
    await assertFails(request);
    return 'denied';
  }
}
