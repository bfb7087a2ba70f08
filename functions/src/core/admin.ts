import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import type { Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Firestore } from 'firebase-admin/firestore';

export interface AdminClients {
  auth: Auth;
  firestore: Firestore;
}

/** Connects to the project named by the Admin SDK's environment variables. */
export function createAdminClients(): AdminClients {
  const app = initializeApp(undefined, `vaaro-${getApps().length}`);
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return { auth: getAuth(app), firestore };
}
