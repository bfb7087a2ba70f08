import { expect, it } from 'vitest';

import { getConfiguredPorts } from '@dev/ports';
import { startBackend } from '@dev/startBackend';
import { writeInputFile } from '@test/builders/inputFile';

// The test run's own emulators hold the ports.

it('reports an invalid stations file before it starts the emulators', async () => {
  const stationsFile = writeInputFile('lat,lng\n72.57,23.03');
  await expect(startBackend({ stationsFile })).rejects.toThrow('row 2');
});

it('names a port that is in use', async () => {
  await expect(startBackend()).rejects.toThrow(`Port ${getConfiguredPorts().auth} is unavailable`);
});
