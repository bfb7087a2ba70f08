import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { startServerProcess } from '@dev/childProcess';
import type { RunningServer } from '@dev/childProcess';
import { DEV_PROJECT_ID, getConfiguredPorts } from '@dev/ports';
import type { DevPorts } from '@dev/ports';
import { startSmtpServer } from '@dev/smtp/startSmtpServer';
import { bundleFunctions } from '@scripts/functions/bundleFunctions';

/** The generated Firebase project that the emulators run; it also holds their logs. */
export function getEmulatorDirectory(): string {
  return resolve('.cache', `emulators-${getConfiguredPorts().functions}`);
}

/** The `dataDirectory` of the emulated functions. */
export function getEmulatorDataDirectory(): string {
  return join(getEmulatorDirectory(), 'functions', 'data');
}

/**
 * Starts the Auth, Firestore and Functions emulators and the SMTP server on `host`, and sets the
 * environment variables that connect this process's Admin SDK to them.
 */
export async function startEmulators(host = '127.0.0.1'): Promise<RunningServer> {
  const ports = getConfiguredPorts();
  const directory = getEmulatorDirectory();
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
  });
  await writeProject(directory, host, ports);
  const smtpServer = await startSmtpServer(host, ports);
  const emulators = await startServerProcess({
    command: 'firebase',
    args: ['emulators:start', '--only', 'auth,firestore,functions', '--project', DEV_PROJECT_ID],
    cwd: directory,
    env: await prepareOfflineCli(directory),
    readyPattern: /All emulators ready/,
    logFile: join(directory, 'emulators.log'),
  });
  return {
    async stop() {
      await emulators.stop();
      await smtpServer.stop();
    },
  };
}

async function writeProject(directory: string, host: string, ports: DevPorts): Promise<void> {
  const functionsDirectory = join(directory, 'functions');
  await bundleFunctions(
    'dev/functions/index.ts',
    functionsDirectory,
    'dev/functions/signInPage.ts',
  );
  await copyFile('functions/package.json', join(functionsDirectory, 'package.json'));
  await copyFile('firestore.rules', join(directory, 'firestore.rules'));
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs24' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: '127.0.0.1', port: ports.hub },
      logging: { host: '127.0.0.1', port: ports.logging },
      eventarc: { host: '127.0.0.1', port: ports.eventarc },
      tasks: { host: '127.0.0.1', port: ports.tasks },
      ui: { enabled: false },
    },
  };
  await writeFile(join(directory, 'firebase.json'), JSON.stringify(config, null, 2));
}

/** Returns the environment in which the Firebase CLI skips its update and message checks. */
async function prepareOfflineCli(directory: string): Promise<Record<string, string>> {
  const configHome = join(directory, 'config');
  await mkdir(join(configHome, 'configstore'), { recursive: true });
  await writeFile(
    join(configHome, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    XDG_CONFIG_HOME: configHome,
    NO_UPDATE_NOTIFIER: '1',
    CI: 'true',
    npm_config_offline: 'true',
    // The default of 10 s is too short to load the functions on a busy two-core machine.
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}
