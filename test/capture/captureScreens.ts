import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { runCommand } from '@scripts/runCommand';

const USAGE = 'Usage: npm run capture:screens -- DIRECTORY [FLOW...] [--quick]';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { quick: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const [directory, ...flows] = positionals;
  if (!directory) throw new Error(USAGE);

  const fileFilters = flows.map((flow) => `${flow}.capture.ts`);
  const args = [
    require.resolve('@playwright/test/cli'),
    'test',
    '--project=capture',
    ...fileFilters,
  ];
  const { status } = spawnSync(process.execPath, args, {
    stdio: 'inherit',
    env: {
      ...process.env,
      CAPTURE_DIRECTORY: resolve(directory),
      CAPTURE_QUICK: String(values.quick),
    },
  });
  process.exitCode = status ?? 1;
});
