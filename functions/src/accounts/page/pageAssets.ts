import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Language } from '@domain/language';

/** The directory beside the functions' bundle that holds one assets file for each language. */
export const PAGE_DIRECTORY_NAME = 'signInPage';

/** `script` and `styles` are inlined in the HTML, so that the page works after one request. */
export interface PageAssets {
  script: string;
  styles: string;
  fontFaces: string;
}

export function getAssetsFile(pageDirectory: string, language: Language): string {
  return join(pageDirectory, `${language}.json`);
}

export async function readPageAssets(
  pageDirectory: string,
  language: Language,
): Promise<PageAssets> {
  return JSON.parse(await readFile(getAssetsFile(pageDirectory, language), 'utf8'));
}
