import type { Role, UserPreferences } from '@domain/accounts/user';

export interface UserProfile {
  role: Role;
  displayName?: string;
}

export interface AccountClient {
  /** Calls `listener` once the stored session has loaded, and on every sign-in and sign-out. */
  subscribeToUserId(listener: (userId: string | null) => void): void;
  signInWithToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  fetchProfile(userId: string): Promise<UserProfile>;
  savePreferences(userId: string, preferences: Partial<UserPreferences>): Promise<void>;
}
