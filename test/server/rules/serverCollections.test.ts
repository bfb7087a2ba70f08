import { describe, expect, it } from 'vitest';

import { firestore, insertStation } from '@test/server/support/database';

import { CLIENT_NAMES, getAccess, setUpRulesClients } from './rulesEnvironment';

const clients = setUpRulesClients();

/** The operations that `client` may perform in a collection that holds the document `id`. */
async function getAllowedOperations(client, collectionName, id) {
  const collection = client.collection(collectionName);
  const operations = {
    get: () => collection.doc(id).get(),
    list: () => collection.where('userId', '==', id).get(),
    create: () => collection.doc('new').set({ userId: id }),
    update: () => collection.doc(id).update({ name: 'Changed' }),
    delete: () => collection.doc(id).delete(),
  };
  const allowedNames = [];
  for (const [name, operation] of Object.entries(operations)) {
    if ((await getAccess(operation())) === 'allowed') allowedNames.push(name);
  }
  return allowedNames;
}

describe.each(CLIENT_NAMES)('the client %s', (name) => {
  it('can only read stations', async () => {
    await insertStation({ id: name });
    expect(await getAllowedOperations(clients[name], 'stations', name)).toEqual(['get', 'list']);
  });

  it.each([
    'waitReports',
    'stationStates',
    'reportRateLimits',
    'typicalWaits',
    'dailyWaitSamples',
    'reportFlags',
    'moderationActions',
    'accountDeletions',
    'authorizationCodes',
    'emailCodes',
    'passkeyChallenges',
    'passkeys',
    'retainedSuspensions',
    'signInRateLimits',
    'signInSessions',
    'users/owner/unlistedCollection',
  ])('has no access to its own document in %s', async (collectionName) => {
    await firestore.collection(collectionName).doc(name).set({ userId: name });
    expect(await getAllowedOperations(clients[name], collectionName, name)).toEqual([]);
  });
});
