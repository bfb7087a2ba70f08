import { createReadStream } from 'node:fs';
import { JSONParser } from '@streamparser/json-node';

import { parseRoads } from './parseRoads';
import type { Road } from './parseRoads';

/** Streams a GeoJSON FeatureCollection, because a regional file can exceed Node's string limit. */
export async function readRoads(roadsFile: string): Promise<Road[]> {
  const featureParser = new JSONParser({ paths: ['$.features.*'], keepStack: false });
  createReadStream(roadsFile)
    .on('error', (error) => featureParser.destroy(error))
    .pipe(featureParser);

  const roads: Road[] = [];
  let featureCount = 0;
  try {
    for await (const { value } of featureParser) {
      roads.push(...parseRoads(value));
      featureCount += 1;
    }
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new Error(`Cannot read GeoJSON feature ${featureCount + 1} of ${roadsFile}: ${reason}`, {
      cause: error,
    });
  }
  return roads;
}
