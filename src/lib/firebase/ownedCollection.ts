import { collection, deleteDoc, doc, getDocs, query, setDoc, where } from 'firebase/firestore/lite';
import type { DocumentData, Firestore } from 'firebase/firestore/lite';

import type { OwnedCollection } from '@/lib/backend/backend';

import { toPlainDocument } from './documentData';
import { awaitRequest } from './request';

/** `fixedFields` are added to every saved document. */
export function createOwnedCollection<Fields extends object, Document>(
  firestore: Firestore,
  path: string,
  fixedFields: DocumentData = {},
): OwnedCollection<Fields, Document> {
  return {
    async listDocuments(userId) {
      const ownDocuments = query(collection(firestore, path), where('userId', '==', userId));
      const { docs } = await awaitRequest(getDocs(ownDocuments));
      return docs.map((snapshot) => toPlainDocument<Document>(snapshot));
    },
    saveDocument: (userId, id, fields) =>
      awaitRequest(setDoc(doc(firestore, path, id), { ...fields, ...fixedFields, userId })),
    deleteDocument: (id) => awaitRequest(deleteDoc(doc(firestore, path, id))),
  };
}
