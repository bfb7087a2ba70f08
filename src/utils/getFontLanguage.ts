import type { Language } from '@domain/language';

const GUJARATI_LETTER = /[\u0A80-\u0AFF]/;
const DEVANAGARI_LETTER = /[\u0900-\u097F]/;

/** The language whose font covers `text`. Notes and names are in any script, whatever the app's. */
export function getFontLanguage(text: unknown, appLanguage: Language): Language {
  if (typeof text !== 'string') return appLanguage;
  if (GUJARATI_LETTER.test(text)) return 'gu';
  return DEVANAGARI_LETTER.test(text) ? 'hi' : appLanguage;
}
