import { parseArgs } from 'node:util';

import { getAdminClients } from '@functions/core/admin';

import { assertProjectSelected } from './assertProjectSelected';
import { runCommand } from './runCommand';
import { toNewStation } from './stations/parseStation';
import { readStationFile } from './stations/readStationFile';
import { saveStations } from './stations/saveStations';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { 'dry-run': { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run import:stations -- FILE [--dry-run]');
  }

  const { stations, warnings } = await readStationFile(positionals[0]);
  for (const warning of warnings) console.warn(warning);
  // Without the `--` separator, npm consumes `--dry-run` and passes it on in the environment.
  if (values['dry-run'] || process.env.npm_config_dry_run === 'true') {
    console.log(JSON.stringify(stations.map(toNewStation), null, 2));
    return;
  }

  assertProjectSelected(process.env);
  console.log(`Read ${stations.length} stations. Comparing them with the stored ones.`);
  const { createdCount, updatedCount, unchangedCount } = await saveStations(
    getAdminClients().firestore,
    stations,
    (writtenCount, writeCount) => console.log(`Wrote ${writtenCount} of ${writeCount}.`),
  );
  console.log(`${createdCount} created, ${updatedCount} updated, ${unchangedCount} unchanged.`);
});
