import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import subsetFont from 'subset-font';

import type { Language } from '@domain/language';
import { computeHash } from '@functions/accounts/hashes';
import { PAGE_TEXT } from '@functions/accounts/page/text';

/** Compressing the subsets takes seconds, which every start of the emulators would pay. */
const CACHE_DIRECTORY = '.cache/font-subsets';

/** Paths under `@expo-google-fonts`, by the CSS weight at which the page uses them. */
const FONT_FILES: Record<Language, Record<number, string>> = {
  en: {
    500: 'nunito/500Medium/Nunito_500Medium.ttf',
    800: 'nunito/800ExtraBold/Nunito_800ExtraBold.ttf',
  },
  gu: {
    500: 'baloo-bhai-2/500Medium/BalooBhai2_500Medium.ttf',
    800: 'baloo-bhai-2/700Bold/BalooBhai2_700Bold.ttf',
  },
  hi: { 500: 'baloo-2/500Medium/Baloo2_500Medium.ttf', 800: 'baloo-2/700Bold/Baloo2_700Bold.ttf' },
};

/** What a driver can type or see masked, in addition to the characters of the text table. */
const INPUT_CHARACTERS = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789@._+-()•';

/** CSS with the app's fonts for `language`, reduced to the characters that the hosted page shows. */
export async function createFontFaces(language: Language): Promise<string> {
  const characters = JSON.stringify(PAGE_TEXT[language]) + INPUT_CHARACTERS;
  const fontFaces = [];
  for (const [weight, fontFile] of Object.entries(FONT_FILES[language])) {
    const subset = await getFontSubset(fontFile, characters);
    const url = `data:font/woff2;base64,${subset.toString('base64')}`;
    fontFaces.push(`@font-face{font-family:Vaaro;font-weight:${weight};src:url(${url})}`);
  }
  return fontFaces.join('');
}

async function getFontSubset(fontFile: string, characters: string): Promise<Buffer> {
  const cacheFile = join(CACHE_DIRECTORY, `${computeHash(fontFile + characters)}.woff2`);
  if (existsSync(cacheFile)) return readFile(cacheFile);

  const font = await readFile(`node_modules/@expo-google-fonts/${fontFile}`);
  const subset = await subsetFont(font, characters, { targetFormat: 'woff2' });
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(cacheFile, subset);
  return subset;
}
