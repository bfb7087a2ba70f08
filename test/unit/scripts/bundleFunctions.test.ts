import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

import { bundleFunctions } from '@scripts/functions/bundleFunctions';

const REQUIRED_PACKAGE_PATTERN = /(?<=\brequire\(")(@[^/"]+\/)?[^/"]+/g;

it('builds a bundle that requires only the packages that a deployment installs', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'vaaro-functions-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await bundleFunctions('functions/src/index.ts', directory);

  const bundle = await readFile(join(directory, 'dist', 'index.js'), 'utf8');
  const packageNames = bundle.match(REQUIRED_PACKAGE_PATTERN).filter((name) => !isBuiltin(name));
  const { dependencies } = JSON.parse(await readFile('functions/package.json', 'utf8'));
  expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(packageNames));
});
