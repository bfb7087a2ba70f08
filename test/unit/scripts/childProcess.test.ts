import { devNull } from 'node:os';
import { expect, it } from 'vitest';

import { startingServers, startServerProcess } from '@dev/childProcess';

it('ends a process that is stopped before it is ready', async () => {
  const pendingStart = startServerProcess({
    command: process.execPath,
    args: ['--eval', 'process.stdin.resume()'],
    env: {},
    readyPattern: /ready/,
    logFile: devNull,
  });
  startingServers.forEach((server) => server.stop());

  await expect(pendingStart).rejects.toThrow('exited');
});
