import { existsSync } from 'node:fs';

import { getGazetteerPath } from '@functions/destinations/gazetteer';
import { getRoadGraphPath, readRoadGraph } from '@functions/routing/roadGraphFile';

const BUILD_HINT =
  'Run "npm run build:data -- --roads FILE" with OpenStreetMap roads (see docs/map-data.md).';

/** Throws unless `dataDirectory` holds a gazetteer and a readable graph of real roads. */
export function assertDeployableData(dataDirectory: string): void {
  const graphPath = getRoadGraphPath(dataDirectory);
  for (const path of [graphPath, getGazetteerPath(dataDirectory)]) {
    if (!existsSync(path)) throw new Error(`Cannot deploy: ${path} does not exist. ${BUILD_HINT}`);
  }
  if (readRoadGraph(dataDirectory).isSample) {
    throw new Error(`Cannot deploy: ${graphPath} was built from the sample network. ${BUILD_HINT}`);
  }
}
