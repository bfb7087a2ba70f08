import { join } from 'node:path';
import { build } from 'esbuild';

/**
 * Bundles `entryPoint` and the `domain/` modules it imports into `packageDirectory/dist`, because
 * a deployment uploads that one directory. npm packages stay external.
 */
export async function bundleFunctions(entryPoint: string, packageDirectory: string): Promise<void> {
  await build({
    entryPoints: [entryPoint],
    outfile: join(packageDirectory, 'dist', 'index.js'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
  });
}
