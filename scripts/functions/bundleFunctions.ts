import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

import { PAGE_DIRECTORY_NAME } from '@functions/accounts/page/pageAssets';

import { buildSignInPage } from './buildSignInPage';

/**
 * Bundles `entryPoint`, the `domain/` modules it imports and the hosted sign-in page into
 * `packageDirectory/dist`, because a deployment uploads that one directory. A deployment installs
 * only the dependencies in `functions/package.json`, so any other npm package is bundled too.
 */
export async function bundleFunctions(
  entryPoint: string,
  packageDirectory: string,
  pageEntryPoint = 'functions/src/accounts/browser/index.ts',
): Promise<void> {
  const outputDirectory = join(packageDirectory, 'dist');
  const { dependencies } = JSON.parse(await readFile('functions/package.json', 'utf8'));
  await build({
    entryPoints: [entryPoint],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    external: Object.keys(dependencies),
    platform: 'node',
    target: 'node20',
    sourcemap: true,
  });
  await buildSignInPage(pageEntryPoint, join(outputDirectory, PAGE_DIRECTORY_NAME));
}
