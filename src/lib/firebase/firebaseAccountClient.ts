import { onAuthStateChanged, signInWithCustomToken, signOut, type User } from 'firebase/auth';
import { doc, getDoc, updateDoc } from 'firebase/firestore/lite';

import { userProfileSchema, type AccountClient } from '@/lib/backend/accountClient';
import { maskContact } from '@domain/accounts/contact';
import type { Role } from '@domain/accounts/user';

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
      if (!snapshot.exists()) return null;
      const profile = userProfileSchema.parse(snapshot.data());
      const user = auth.currentUser;
      if (!user) return profile;
      await awaitRequest(refreshRoleClaim(user, profile.role));
      return { ...profile, maskedContact: maskContact(user) };
    },
    savePreferences: (userId, preferences) =>
      awaitRequest(updateDoc(doc(firestore, 'users', userId), preferences)),
  };
}

/** An ID token keeps its claims for an hour unless it is refreshed. */
async function refreshRoleClaim(user: User, role: Role): Promise<void> {
  const { claims } = await user.getIdTokenResult();
  if ((claims.role ?? 'driver') !== role) await user.getIdToken(true);
}
