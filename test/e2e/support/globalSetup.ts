import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import sirv from 'sirv';

import { EXPO_CLI, OFFLINE_EXPO_ENV } from '@dev/expoCli';
import { getConfiguredPorts } from '@dev/ports';
import { startBackend } from '@dev/startBackend';

export default async function setUpPreview() {
  const [backend] = await Promise.all([startBackend(), exportPreview()]);
  const server = createServer(sirv('dev/browser/dist', { single: true }));
  await once(server.listen(getConfiguredPorts().preview, '127.0.0.1'), 'listening');
  return async () => {
    server.close();
    await backend.stop();
  };
}

function exportPreview() {
  const args = [EXPO_CLI, 'export', '--platform', 'web', '--no-minify'];
  return promisify(execFile)(process.execPath, args, {
    cwd: 'dev/browser',
    env: { ...process.env, ...OFFLINE_EXPO_ENV },
  });
}
