import * as z from 'zod';

import { ROLES, type UserPreferences } from '@domain/accounts/user';
import { languageSchema } from '@domain/language';

export const userProfileSchema = z.object({
  role: z.enum(ROLES),
  language: languageSchema,
  displayName: z.string().optional(),
  isSuspended: z.boolean().optional(),
  /** The phone number or e-mail address, as `maskContact` shortens it. */
  maskedContact: z.string().optional(),
});

type UserProfile = z.infer<typeof userProfileSchema>;

export interface AccountClient {
  /** Calls `listener` once the stored session has loaded, and on every sign-in and sign-out. */
  subscribeToUserId(listener: (userId: string | null) => void): void;
  signInWithToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** Resolves to `null` for a deleted account. Afterwards the ID token has the profile's role. */
  fetchProfile(userId: string): Promise<UserProfile | null>;
  savePreferences(userId: string, preferences: Partial<UserPreferences>): Promise<void>;
}
