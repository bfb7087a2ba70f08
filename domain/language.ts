import * as z from 'zod';

export const LANGUAGES = ['gu', 'hi', 'en'] as const;

export const languageSchema = z.enum(LANGUAGES);

export type Language = z.infer<typeof languageSchema>;

export interface LocalizedNames {
  name: string;
  nameGu?: string;
  nameHi?: string;
}

export function getLocalizedName(names: LocalizedNames, language: Language): string {
  if (language === 'gu') return names.nameGu || names.name;
  if (language === 'hi') return names.nameHi || names.name;
  return names.name;
}
