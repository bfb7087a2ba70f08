import { parseArgs } from 'node:util';

import { buildGazetteer } from './gazetteer/buildGazetteer';
import { buildRoadData } from './roads/buildRoadData';
import { DATA_DIRECTORY } from './roads/dataDirectory';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run build:data -- --roads FILE [--destinations FILE]';

runCommand(async () => {
  const { values } = parseArgs({
    options: { roads: { type: 'string' }, destinations: { type: 'string' } },
  });
  if (!values.roads) throw new Error(`Option --roads is required. ${USAGE}`);

  const summary = await buildRoadData({ roadsFile: values.roads, outputDirectory: DATA_DIRECTORY });
  console.log(
    `Road graph: ${summary.nodeCount} nodes, ${summary.edgeCount} edges, ` +
      `${(summary.byteLength / 1e6).toFixed(1)} MB; ${Math.round(summary.graphLengthKm)} of ` +
      `${Math.round(summary.inputLengthKm)} km of road are connected.`,
  );
  const { destinationCount } = await buildGazetteer({
    destinationsFile: values.destinations,
    outputDirectory: DATA_DIRECTORY,
  });
  console.log(`Gazetteer: ${destinationCount} destinations. Both files are in ${DATA_DIRECTORY}.`);
});
