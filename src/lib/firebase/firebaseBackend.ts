import { serverTimestamp } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import type { Backend } from '@/lib/backend/backend';
import type { CallableResponse } from '@domain/callables';

import { fetchStations } from './fetchStations';
import { createFirebaseAccountClient } from './firebaseAccountClient';
import type { FirebaseClients } from './firebaseClients';
import { createOwnedCollection } from './ownedCollection';
import { awaitRequest } from './request';

export function createFirebaseBackend(clients: FirebaseClients): Backend {
  const { firestore, functions } = clients;
  const createdAt = serverTimestamp();
  return {
    async callFunction(name, request, options) {
      const callable = httpsCallable<unknown, CallableResponse<typeof name>>(functions, name);
      return (await awaitRequest(callable(request), options?.timeoutMs)).data;
    },
    fetchStations: (updatedSince) => fetchStations(firestore, updatedSince),
    account: createFirebaseAccountClient(clients),
    vehicles: createOwnedCollection(firestore, 'vehicles'),
    trips: createOwnedCollection(firestore, 'trips', { createdAt }),
    corrections: createOwnedCollection(firestore, 'corrections', { createdAt, state: 'pending' }),
  };
}
