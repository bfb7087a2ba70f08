import { join } from 'node:path';
import { build } from 'esbuild';

import { PAGE_DIRECTORY_NAME } from '@functions/accounts/page/pageAssets';

import { buildSignInPage } from './buildSignInPage';

/**
 * Bundles `entryPoint`, the `domain/` modules it imports and the hosted sign-in page into
 * `packageDirectory/dist`, because a deployment uploads that one directory. The server's npm
 * packages stay external.
 */
export async function bundleFunctions(
  entryPoint: string,
  packageDirectory: string,
  pageEntryPoint = 'functions/src/accounts/browser/index.ts',
): Promise<void> {
  const outputDirectory = join(packageDirectory, 'dist');
  await build({
    entryPoints: [entryPoint],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
  });
  await buildSignInPage(pageEntryPoint, join(outputDirectory, PAGE_DIRECTORY_NAME));
}
