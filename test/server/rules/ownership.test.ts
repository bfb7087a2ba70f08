import { beforeEach, describe, expect, it } from 'vitest';

import { collections } from '@test/server/support/database';

import { buildCorrectionDocument, buildTripDocument, buildVehicleDocument } from './ownedDocuments';
import { getAccess, NON_OWNER_NAMES, setUpRulesClients } from './rulesEnvironment';

const clients = setUpRulesClients();

const EDITABLE_COLLECTIONS = [
  ['vehicles', buildVehicleDocument],
  ['trips', buildTripDocument],
];

describe.each([...EDITABLE_COLLECTIONS, ['corrections', buildCorrectionDocument]])(
  'a document that its owner created in %s',
  (collectionName, buildDocument) => {
    const getCollection = (name) => clients[name].collection(collectionName);
    const queryOwnerDocuments = (name) => getCollection(name).where('userId', '==', 'owner').get();
    const saveDocument = (name, id, userId) =>
      getAccess(getCollection(name).doc(id).set(buildDocument({ userId })));

    beforeEach(() => getCollection('owner').doc('first').set(buildDocument()));

    it('is listed for the owner', async () => {
      expect((await queryOwnerDocuments('owner')).size).toBe(1);
    });

    it('is not listed by a query without the userId filter', async () => {
      expect(await getAccess(getCollection('owner').get())).toBe('denied');
    });

    it('can be written again by a retry', async () => {
      expect(await saveDocument('owner', 'first', 'owner')).toBe('allowed');
    });

    it('cannot be given to another user', async () => {
      expect(await saveDocument('owner', 'first', 'otherDriver')).toBe('denied');
    });

    it.each(NON_OWNER_NAMES)('cannot be read or listed by %s', async (name) => {
      expect(await getAccess(getCollection(name).doc('first').get())).toBe('denied');
      expect(await getAccess(queryOwnerDocuments(name))).toBe('denied');
    });

    it.each(NON_OWNER_NAMES)('cannot be overwritten by %s', async (name) => {
      expect(await saveDocument(name, 'first', name)).toBe('denied');
    });

    it.each(NON_OWNER_NAMES)("cannot be created in the owner's name by %s", async (name) => {
      expect(await saveDocument(name, 'second', 'owner')).toBe('denied');
    });

    it('cannot be created with the token of a deleted account', async () => {
      expect(await saveDocument('deleted', 'second', 'deleted')).toBe('denied');
    });

    it.each(NON_OWNER_NAMES)('cannot be deleted by %s', async (name) => {
      expect(await getAccess(getCollection(name).doc('first').delete())).toBe('denied');
    });
  },
);

describe.each(EDITABLE_COLLECTIONS)(
  'the owner of a document in %s',
  (collectionName, buildDocument) => {
    const getDocument = () => clients.owner.doc(`${collectionName}/first`);

    beforeEach(() => getDocument().set(buildDocument()));

    it('can delete it and retry the delete', async () => {
      await getDocument().delete();
      expect(await getAccess(getDocument().delete())).toBe('allowed');
    });

    it('can write it while suspended', async () => {
      await collections.users.doc('owner').update({ isSuspended: true });
      expect(await getAccess(getDocument().set(buildDocument()))).toBe('allowed');
    });

    it('cannot write it after the user document is deleted', async () => {
      await collections.users.doc('owner').delete();
      expect(await getAccess(getDocument().set(buildDocument()))).toBe('denied');
    });
  },
);
