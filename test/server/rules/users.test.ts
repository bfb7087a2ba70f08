import { deleteField } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';

import { collections } from '@test/server/support/database';

import { CLIENT_NAMES, getAccess, NON_OWNER_NAMES, setUpRulesClients } from './rulesEnvironment';

const clients = setUpRulesClients();
const getUser = (name = 'owner') => clients[name].doc('users/owner');

describe('the owner of a user document', () => {
  it('can read it', async () => {
    expect(await getAccess(getUser().get())).toBe('allowed');
  });

  it('can update the preferences', async () => {
    const preferences = { displayName: 'ક'.repeat(60), language: 'gu', remindersEnabled: true };
    expect(await getAccess(getUser().update(preferences))).toBe('allowed');
  });

  it.each([
    { role: 'moderator' },
    { authSubject: 'other' },
    { createdAt: new Date(0) },
    { isPremium: true },
    { language: 'fr' },
    { remindersEnabled: 'yes' },
    { displayName: 7 },
    { displayName: 'a'.repeat(61) },
  ])('cannot update it with %j', async (fields) => {
    expect(await getAccess(getUser().update(fields))).toBe('denied');
  });

  it('cannot lift a suspension', async () => {
    await collections.users.doc('owner').update({ isSuspended: true });
    expect(await getAccess(getUser().update({ isSuspended: deleteField() }))).toBe('denied');
  });
});

describe('a user document', () => {
  it.each(NON_OWNER_NAMES)('cannot be read by %s', async (name) => {
    expect(await getAccess(getUser(name).get())).toBe('denied');
  });

  it.each(NON_OWNER_NAMES)('cannot be updated by %s', async (name) => {
    expect(await getAccess(getUser(name).update({ language: 'hi' }))).toBe('denied');
  });

  it.each(CLIENT_NAMES)('cannot be deleted by %s', async (name) => {
    expect(await getAccess(getUser(name).delete())).toBe('denied');
  });

  it.each(CLIENT_NAMES)('cannot be listed by %s', async (name) => {
    expect(await getAccess(clients[name].collection('users').get())).toBe('denied');
  });

  it('cannot be recreated with the token of a deleted account', async () => {
    const preferences = { language: 'en', remindersEnabled: false };
    expect(await getAccess(clients.deleted.doc('users/deleted').set(preferences))).toBe('denied');
  });
});
