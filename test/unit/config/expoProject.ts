import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

import { EXPO_CLI, OFFLINE_EXPO_ENV } from '@dev/expoCli';

const AUTOLINKING_CLI = require.resolve('expo/bin/autolinking');

const PROJECT_PATHS = [
  'app.config.ts',
  'assets',
  'domain',
  'index.ts',
  'modules',
  'package.json',
  'plugins',
  'src',
  'tsconfig.json',
];

const DEFAULT_SETTINGS = {
  CAR_DISPLAY_ENABLED: '',
  DEVELOPMENT_BUILD: '',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'test-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-vaaro',
  EXPO_PUBLIC_SIGN_IN_URL: 'https://sign-in.example/',
  GOOGLE_MAPS_ANDROID_API_KEY: 'test-maps-key',
};

/** A temporary copy of the app, without dev/ and test/. Call it while tests are being collected. */
export function createExpoProject(settings = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'vaaro-config-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  for (const path of PROJECT_PATHS) cpSync(path, join(directory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'), 'junction');

  async function runNode(...args) {
    const env = { ...process.env, ...OFFLINE_EXPO_ENV, ...DEFAULT_SETTINGS, ...settings };
    const options = { cwd: directory, env, maxBuffer: Infinity };
    return (await promisify(execFile)(process.execPath, args, options)).stdout;
  }
  const readJsonOutput = async (...args) => JSON.parse(await runNode(...args, '--json'));

  return {
    readFile: (path) => readFileSync(join(directory, path), 'utf8'),
    /** Writes the native projects as text. It needs no platform SDK. */
    runPrebuild: (platform = 'all') =>
      runNode(EXPO_CLI, 'prebuild', '--no-install', '--platform', platform),
    introspectConfig: async () =>
      (await readJsonOutput(EXPO_CLI, 'config', '--type', 'introspect'))._internal.modResults,

    async listLinkedPackages(platform, excludedNames = []) {
      const exclusions = excludedNames.flatMap((name) => ['--exclude', name]);
      const runAutolinking = (command, platformName) =>
        readJsonOutput(AUTOLINKING_CLI, command, '--platform', platformName, ...exclusions);
      const { modules } = await runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
      const { dependencies } = await runAutolinking('react-native-config', platform);
      return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
    },
  };
}
