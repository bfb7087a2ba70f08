import { resolve } from 'node:path';
import { defineConfig } from 'vitest/config';

import tsconfig from './tsconfig.json';

const alias = Object.entries(tsconfig.compilerOptions.paths).map(([pattern, [target]]) => ({
  find: pattern.replace('/*', ''),
  replacement: resolve(target.replace('/*', '')),
}));

export default defineConfig({
  resolve: { alias },
  cacheDir: '.cache/vite',
  test: {
    silent: 'passed-only',
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['test/unit/**/*.test.ts'], testTimeout: 60_000 },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          globalSetup: 'test/server/support/globalSetup.ts',
          setupFiles: 'test/server/support/enforceIndexes.ts',
          // All files share one Firestore emulator, which each test clears.
          fileParallelism: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
