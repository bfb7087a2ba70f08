import type { Language } from '@domain/language';

export const ROLES = ['driver', 'moderator'] as const;

export type Role = (typeof ROLES)[number];

/** The fields of `users/{uid}` that its owner can update. */
export interface UserPreferences {
  displayName?: string;
  language: Language;
  remindersEnabled: boolean;
}
