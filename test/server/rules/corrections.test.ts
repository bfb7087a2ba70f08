import { beforeEach, describe, expect, it } from 'vitest';

import { MAX_CORRECTION_TEXT_LENGTH } from '@domain/moderation/correction';
import { collections, firestore } from '@test/server/support/database';

import { buildCorrectionDocument } from './ownedDocuments';
import { getAccess, setUpRulesClients } from './rulesEnvironment';

const LOCATION = { lat: 23.03, lng: 72.57 };

const clients = setUpRulesClients();
const getCorrection = () => clients.owner.doc('corrections/first');
const saveCorrection = (fields) => getAccess(getCorrection().set(buildCorrectionDocument(fields)));

describe('a new correction', () => {
  it.each([
    { kind: 'closed' },
    { kind: 'wrong_location', ...LOCATION },
    { kind: 'new_station', stationId: undefined, text: 'Opposite the depot\nOpen', ...LOCATION },
    { kind: 'other', text: 'ક'.repeat(MAX_CORRECTION_TEXT_LENGTH) },
  ])('of kind $kind is allowed', async (fields) => {
    expect(await saveCorrection(fields)).toBe('allowed');
  });

  it.each([
    ['the state approved', { state: 'approved' }],
    ['a creation time from the client', { createdAt: new Date(0) }],
    ['an unknown kind', { kind: 'renamed' }],
    ['an unknown field', { reviewedBy: 'moderator' }],
    ['a text over the limit', { text: 'a'.repeat(MAX_CORRECTION_TEXT_LENGTH + 1) }],
    ['a path as the station id', { stationId: 'users/owner' }],
    ['kind closed and no station', { stationId: undefined }],
    ['kind closed and a location', LOCATION],
    ['kind wrong_location and no location', { kind: 'wrong_location' }],
    ['kind wrong_location and latitude 91', { kind: 'wrong_location', ...LOCATION, lat: 91 }],
    ['kind new_station and a station', { kind: 'new_station', ...LOCATION }],
    ['kind other and a blank text', { kind: 'other', text: ' ' }],
  ])('with %s is denied', async (_name, fields) => {
    expect(await saveCorrection(fields)).toBe('denied');
  });

  it('with an id that the moderation callables refuse is denied', async () => {
    const correction = clients.owner.doc('corrections/first.copy');
    expect(await getAccess(correction.set(buildCorrectionDocument()))).toBe('denied');
  });

  it('by a suspended driver is denied', async () => {
    await collections.users.doc('owner').update({ isSuspended: true });
    expect(await saveCorrection()).toBe('denied');
  });
});

describe('the author of a correction', () => {
  beforeEach(() => getCorrection().set(buildCorrectionDocument()));

  it.each([{ text: 'Changed' }, { state: 'approved' }])(
    'cannot change it to %j',
    async (fields) => {
      expect(await saveCorrection(fields)).toBe('denied');
    },
  );

  it('cannot make it pending again after its rejection', async () => {
    await firestore.doc('corrections/first').update({ state: 'rejected' });
    expect(await saveCorrection()).toBe('denied');
  });

  it('cannot delete it', async () => {
    expect(await getAccess(getCorrection().delete())).toBe('denied');
  });
});
