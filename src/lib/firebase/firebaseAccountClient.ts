import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { doc, getDoc, updateDoc } from 'firebase/firestore/lite';

import type { AccountClient } from '@/lib/backend/accountClient';

import type { FirebaseClients } from './firebaseClients';
import { awaitRequest } from './request';

export function createFirebaseAccountClient({ auth, firestore }: FirebaseClients): AccountClient {
  return {
    subscribeToUserId(listener) {
      onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));
    },
    async signInWithToken(customToken) {
      await awaitRequest(signInWithCustomToken(auth, customToken));
    },
    signOut: () => signOut(auth),
    async fetchProfile(userId) {
      const snapshot = await awaitRequest(getDoc(doc(firestore, 'users', userId)));
      return { role: snapshot.get('role'), displayName: snapshot.get('displayName') };
    },
    savePreferences: (userId, preferences) =>
      awaitRequest(updateDoc(doc(firestore, 'users', userId), preferences)),
  };
}
