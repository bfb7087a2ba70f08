import { mkdir, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

import { COLORS, type Colors } from '@/constants/colors';
import { LANGUAGES } from '@domain/language';
import { getAssetsFile, type PageAssets } from '@functions/accounts/page/pageAssets';

import { createFontFaces } from './createFontFaces';

const STYLESHEET = 'functions/src/accounts/browser/page.css';

/** A cheap phone often runs the browser that it was sold with. */
const BROWSER_TARGETS = ['chrome80', 'safari15'];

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
    loader: { '.png': 'dataurl' },
    target: BROWSER_TARGETS,
  });
  return outputFiles[0].text;
}

function createColorVariables(colors: Colors): string {
  const declarations = Object.entries(colors).map(([name, color]) => `--${name}:${color}`);
  return `:root{${declarations.join(';')}}`;
}
