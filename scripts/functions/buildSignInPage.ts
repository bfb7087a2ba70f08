import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import subsetFont from 'subset-font';

import { COLORS, type Colors } from '@/constants/colors';
import { LANGUAGES, type Language } from '@domain/language';
import { getAssetsFile, type PageAssets } from '@functions/accounts/page/pageAssets';
import { PAGE_TEXT } from '@functions/accounts/page/text';

const STYLESHEET = 'functions/src/accounts/browser/page.css';

/** A cheap phone often runs the browser that it was sold with. */
const BROWSER_TARGETS = ['chrome80', 'safari15'];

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

/** Writes the hosted page's script (bundled from `entryPoint`), styles and fonts. */
export async function buildSignInPage(entryPoint: string, pageDirectory: string): Promise<void> {
  const script = await bundleForBrowser(entryPoint);
  const styles = [
    createColorVariables(COLORS.light),
    `@media (prefers-color-scheme:dark){${createColorVariables(COLORS.dark)}}`,
    await bundleForBrowser(STYLESHEET),
  ].join('');

  await mkdir(pageDirectory, { recursive: true });
  for (const language of LANGUAGES) {
    const assets: PageAssets = { script, styles, fontFaces: await createFontFaces(language) };
    await writeFile(getAssetsFile(pageDirectory, language), JSON.stringify(assets));
  }
}

async function bundleForBrowser(entryPoint: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    target: BROWSER_TARGETS,
  });
  return outputFiles[0].text;
}

function createColorVariables(colors: Colors): string {
  const declarations = Object.entries(colors).map(([name, color]) => `--${name}:${color}`);
  return `:root{${declarations.join(';')}}`;
}

/** The app's fonts for `language`, reduced to the characters that the page shows. */
async function createFontFaces(language: Language): Promise<string> {
  const characters = JSON.stringify(PAGE_TEXT[language]) + INPUT_CHARACTERS;
  const fontFaces = [];
  for (const [weight, file] of Object.entries(FONT_FILES[language])) {
    const font = await readFile(`node_modules/@expo-google-fonts/${file}`);
    const subset = await subsetFont(font, characters, { targetFormat: 'woff2' });
    const url = `data:font/woff2;base64,${subset.toString('base64')}`;
    fontFaces.push(`@font-face{font-family:Vaaro;font-weight:${weight};src:url(${url})}`);
  }
  return fontFaces.join('');
}
