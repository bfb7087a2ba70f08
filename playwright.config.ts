import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

import { getConfiguredPorts, TEST_PORT_OFFSET } from './dev/ports';

process.env.VAARO_PORT_OFFSET ??= TEST_PORT_OFFSET;

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    searchPath.split(delimiter).map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.ts',
  outputDir: '.cache/playwright',
  reporter: 'list',
  workers: 1,
  // The Functions emulator starts a process on each function's first call.
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${getConfiguredPorts().preview}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', timeout: 180_000 },
    { name: 'capture', testDir: 'test/capture', testMatch: '*.capture.ts', timeout: 600_000 },
  ],
});
