import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClients } from '@/lib/firebase/firebaseClients';
import { DEV_PROJECT_ID, type DevPorts } from '@dev/ports';
import { FUNCTIONS_REGION } from '@domain/callables';

export const DEV_FIREBASE_OPTIONS: FirebaseOptions = {
  apiKey: 'demo-api-key',
  projectId: DEV_PROJECT_ID,
};

export function connectToEmulators(clients: FirebaseClients, host: string, ports: DevPorts): void {
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
}

export function getEmulatorSignInUrl(host: string, ports: DevPorts): string {
  return `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/signIn/`;
}

/** The Auth emulator accepts plain JSON in place of a signed custom token. */
export async function signInToEmulator({ auth }: FirebaseClients, userId: string): Promise<void> {
  await signInWithCustomToken(auth, JSON.stringify({ uid: userId }));
}
