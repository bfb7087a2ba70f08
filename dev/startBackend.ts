import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getAdminClients } from '@functions/core/admin';
import { buildGazetteer } from '@scripts/gazetteer/buildGazetteer';
import { buildRoadData } from '@scripts/roads/buildRoadData';
import { readStationFile } from '@scripts/stations/readStationFile';

import { assertPortsAvailable } from './assertPortsAvailable';
import type { RunningServer } from './childProcess';
import {
  getEmulatorDataDirectory,
  getEmulatorDirectory,
  startEmulators,
} from './emulators/startEmulators';
import { seedModeration } from './moderation/seedModeration';
import { getConfiguredPorts } from './ports';
import { generateRoads } from './sample/generateRoads';
import { seedDatabase } from './sample/seedDatabase';

interface BackendOptions {
  host?: string;
  /** Each file replaces that part of the sample. */
  stationsFile?: string;
  roadsFile?: string;
}

/** Starts the emulators and resolves once they are seeded. */
export async function startBackend(options: BackendOptions = {}): Promise<RunningServer> {
  // The file is read first, so that an error in it does not wait for the emulators.
  const stationList = options.stationsFile ? await readStationFile(options.stationsFile) : null;
  stationList?.warnings.forEach((warning) => console.warn(warning));

  // A second start on the same ports would otherwise replace the data files of the first.
  const { auth, firestore, functions, smtp, inbox } = getConfiguredPorts();
  await assertPortsAvailable([auth, firestore, functions, smtp, inbox]);
  const outputDirectory = getEmulatorDataDirectory();
  const roadsFile = options.roadsFile ?? (await writeSampleRoads());
  await buildRoadData({ roadsFile, outputDirectory });
  await buildGazetteer({ outputDirectory });

  const emulators = await startEmulators(options.host);
  let reportRefresher: RunningServer | undefined;
  async function stopBackend(): Promise<void> {
    await reportRefresher?.stop();
    await emulators.stop();
  }

  try {
    const clients = getAdminClients();
    reportRefresher = await seedDatabase(clients, stationList?.stations);
    if (!stationList) await seedModeration(clients);
    return { stop: stopBackend };
  } catch (error) {
    await stopBackend();
    throw error;
  }
}

async function writeSampleRoads(): Promise<string> {
  const roadsFile = join(getEmulatorDirectory(), 'sample-roads.geojson');
  await mkdir(getEmulatorDirectory(), { recursive: true });
  await writeFile(roadsFile, JSON.stringify(generateRoads()));
  return roadsFile;
}
