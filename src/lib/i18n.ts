// Hermes has no Intl.PluralRules, and i18next would silently use the English rules.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import type { i18n as I18n } from 'i18next';

import { en } from '@/locales/en';
import { gu } from '@/locales/gu';
import { hi } from '@/locales/hi';
import { languageSchema } from '@domain/language';
import type { Language } from '@domain/language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, gu: { translation: gu }, hi: { translation: hi } },
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** The first of the device's preferred languages that the app supports, else English. */
export function getDeviceLanguage(): Language {
  const languages = getLocales().map(({ languageCode }) => languageSchema.safeParse(languageCode));
  return languages.find(({ success }) => success)?.data ?? 'en';
}
