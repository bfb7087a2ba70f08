import type { Language } from '@domain/language';

/** Each name is in its own script, so that a driver can find it from any language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  gu: 'ગુજરાતી',
  hi: 'हिन्दी',
  en: 'English',
};
