import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeEach, expect, it } from 'vitest';

import { writeInputFile } from '@test/builders/inputFile';
import { clearEmulators, collections } from '@test/server/support/database';

const VALID_CSV = 'name,lat,lng\nPaldi CNG,23.03,72.57\n';

function runImport(fileText, ...options) {
  const commandArguments = [
    '--import',
    'tsx',
    'scripts/importStations.ts',
    writeInputFile(fileText),
    ...options,
  ];
  return promisify(execFile)(process.execPath, commandArguments);
}

const countStations = async () => (await collections.stations.get()).size;

beforeEach(clearEmulators);

it('stores a valid file and prints progress and counts', async () => {
  const { stdout } = await runImport(VALID_CSV);
  expect(stdout).toContain('Wrote 1 of 1.\n1 created, 0 updated, 0 unchanged.');
  expect(await countStations()).toBe(1);
});

it('prints only a JSON array and stores nothing with --dry-run', async () => {
  const { stdout } = await runImport(VALID_CSV, '--dry-run');
  expect(JSON.parse(stdout)).toMatchObject([{ name: 'Paldi CNG' }]);
  expect(await countStations()).toBe(0);
});

it('stores nothing when npm consumes --dry-run because the -- separator is missing', async () => {
  const npmArguments = ['run', 'import:stations', writeInputFile(VALID_CSV), '--dry-run'];
  await promisify(execFile)('npm', npmArguments);
  expect(await countStations()).toBe(0);
});

it('exits with code 1 and stores nothing when one row is invalid', async () => {
  await expect(runImport(`${VALID_CSV}Swapped,72.5,23.1`)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('row 3'),
  });
  expect(await countStations()).toBe(0);
});
