import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import sirv from 'sirv';

import { EXPO_CLI, OFFLINE_EXPO_ENV } from '@dev/expoCli';
import { DEV_PROJECT_ID, getConfiguredPorts } from '@dev/ports';
import { startBackend } from '@dev/startBackend';
import { FUNCTIONS_REGION } from '@domain/callables';

export default async function setUpPreview() {
  const [backend] = await Promise.all([startBackend(), exportPreview()]);
  await warmUpFunctions();
  const server = createServer(sirv('dev/browser/dist', { single: true }));
  await once(server.listen(getConfiguredPorts().preview, '127.0.0.1'), 'listening');
  return async () => {
    server.close();
    await backend.stop();
  };
}

/** The emulator starts a process on a function's first call, which can outlast the app's timeout. */
async function warmUpFunctions() {
  const origin = `http://127.0.0.1:${getConfiguredPorts().functions}`;
  for (const name of ['getWaitEstimates', 'getTypicalWaits', 'getStationDetail', 'submitReport']) {
    await fetch(`${origin}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/${name}`, { method: 'OPTIONS' });
  }
}

function exportPreview() {
  const args = [EXPO_CLI, 'export', '--platform', 'web', '--no-minify'];
  return promisify(execFile)(process.execPath, args, {
    cwd: 'dev/browser',
    env: { ...process.env, ...OFFLINE_EXPO_ENV },
  });
}
