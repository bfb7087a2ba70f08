import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import type { Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Firestore } from 'firebase-admin/firestore';

export interface AdminClients {
  auth: Auth;
  firestore: Firestore;
}

let clients: AdminClients | undefined;

/** The process's clients for the project that the Admin SDK's environment variables name. */
export function getAdminClients(): AdminClients {
  if (!clients) {
    const app = initializeApp();
    clients = { auth: getAuth(app), firestore: getFirestore(app) };
    clients.firestore.settings({ ignoreUndefinedProperties: true });
  }
  return clients;
}
