// Usage: npm run dev -- [--lan] [--stations FILE] [--roads FILE]
import { join, relative } from 'node:path';
import { parseArgs } from 'node:util';

import { runCommand } from '@scripts/runCommand';

import { startingServers, startServerProcess, type RunningServer } from './childProcess';
import { getEmulatorDirectory } from './emulators/startEmulators';
import { EXPO_CLI, OFFLINE_EXPO_ENV } from './expoCli';
import { getLanAddress } from './networkAddresses';
import { getConfiguredPorts } from './ports';
import { startBackend } from './startBackend';

const servers: RunningServer[] = [];

async function startServers(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'backend-only': { type: 'boolean', default: false },
      lan: { type: 'boolean', default: false },
      stations: { type: 'string' },
      roads: { type: 'string' },
    },
  });
  const ports = getConfiguredPorts();
  const hostname = values.lan ? getLanAddress() : 'localhost';

  console.log(`Starting the emulators. Logs: ${relative('.', getEmulatorDirectory())}`);
  const host = values.lan ? '0.0.0.0' : '127.0.0.1';
  servers.push(
    await startBackend({ host, stationsFile: values.stations, roadsFile: values.roads }),
  );
  console.log(`  Auth       http://${hostname}:${ports.auth}`);
  console.log(`  Firestore  http://${hostname}:${ports.firestore}`);
  console.log(`  Functions  http://${hostname}:${ports.functions}`);
  console.log('Backend ready');

  if (!values['backend-only']) {
    servers.push(await startMetro('phone', ports.phoneMetro, values.lan));
    servers.push(await startMetro('browser', ports.preview, values.lan));
    console.log(`  Metro for the development build  http://${hostname}:${ports.phoneMetro}`);
    console.log(`  Browser preview                  http://${hostname}:${ports.preview}`);
  }
  console.log('Press Ctrl-C to stop.');
}

function startMetro(
  entry: 'phone' | 'browser',
  port: number,
  isLan: boolean,
): Promise<RunningServer> {
  const hostFlag = isLan ? '--lan' : '--localhost';
  return startServerProcess({
    command: process.execPath,
    args: [EXPO_CLI, 'start', `dev/${entry}`, '--dev-client', hostFlag, '--port', String(port)],
    env: OFFLINE_EXPO_ENV,
    readyPattern: /Waiting on/i,
    logFile: join(getEmulatorDirectory(), `metro-${entry}.log`),
  });
}

async function stopServers(): Promise<void> {
  await Promise.all([...servers.splice(0), ...startingServers].map((server) => server.stop()));
}

let stopped: Promise<void> | undefined;
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => {
    stopped ??= stopServers().then(() => process.exit());
  });
}

runCommand(() =>
  startServers().catch(async (error: unknown) => {
    // A server that is stopped during its start rejects, which is not a failure.
    if (stopped) return;
    await stopServers();
    throw error;
  }),
);
