import { initializeApp } from 'firebase/app';
import type { FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import type { Auth, Persistence } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore/lite';
import type { Firestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import type { Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@domain/callables';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    // Offline, Firestore Lite rejects a request; the full SDK would hang or return no documents.
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
