// Usage: npm run check:bundles
// Exports the production Android and iOS bundles, and checks their modules, fonts and size.
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { EXPO_CLI, OFFLINE_EXPO_ENV } from '@dev/expoCli';
import { runCommand } from '@scripts/runCommand';

const OUTPUT_DIRECTORY = '.cache/bundles';
const MAX_BUNDLE_BYTES = 6_000_000;

/** Seven text fonts and one icon font; see src/constants/fonts.ts. */
const EXPECTED_FONT_COUNT = 8;

/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const PLACEHOLDER_ENV = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'placeholder',
  EXPO_PUBLIC_SIGN_IN_URL: 'https://sign-in.example/',
};

function readJson(path) {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function checkBundle(platform, { bundle, assets }) {
  const byteCount = statSync(join(OUTPUT_DIRECTORY, bundle)).size;
  const modulePaths = readJson(`${bundle}.map`).sources;
  const devModulePaths = modulePaths.filter((path) => /^\/(dev|test)\//.test(path));
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${modulePaths.length} modules, ${fontCount} fonts`,
  );

  assert(modulePaths.includes('/src/app/createApp.tsx'), `${platform}: the source map lacks /src`);
  assert(devModulePaths.length === 0, `${platform}: the bundle contains ${devModulePaths}`);
  assert(byteCount < MAX_BUNDLE_BYTES, `${platform}: the bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
  assert(fontCount === EXPECTED_FONT_COUNT, `${platform}: expected ${EXPECTED_FONT_COUNT} fonts`);
}

runCommand(async () => {
  const args = [EXPO_CLI, 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  if (!HAS_HERMES_COMPILER) args.push('--no-bytecode');
  execFileSync(process.execPath, args, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...OFFLINE_EXPO_ENV, ...PLACEHOLDER_ENV },
  });
  const { fileMetadata } = readJson('metadata.json');
  for (const platform of ['android', 'ios']) checkBundle(platform, fileMetadata[platform]);
});
