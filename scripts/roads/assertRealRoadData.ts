import { existsSync } from 'node:fs';

import { getRoadGraphPath, readRoadGraph } from '@functions/routing/roadGraphFile';

const REMEDY =
  'Run "npm run build:data -- --roads FILE" with OpenStreetMap roads (see docs/map-data.md).';

/** Throws unless `dataDirectory` holds a readable road graph that is not the sample network. */
export function assertRealRoadData(dataDirectory: string): void {
  const path = getRoadGraphPath(dataDirectory);
  if (!existsSync(path)) throw new Error(`Cannot deploy: ${path} does not exist. ${REMEDY}`);
  if (readRoadGraph(dataDirectory).isSample) {
    throw new Error(`Cannot deploy: ${path} was built from the sample network. ${REMEDY}`);
  }
}
