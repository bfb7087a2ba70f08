import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { extname } from 'node:path';
import { json } from 'node:stream/consumers';
import * as z from 'zod';

import { parseRoads } from './parseRoads';
import type { Road } from './parseRoads';

const RECORD_SEPARATOR = '\x1e';

const featureCollectionSchema = z.object({ features: z.array(z.unknown()) });

/** Reads a GeoJSON FeatureCollection or, from a `.geojsonseq` file, one feature a line. */
export async function readRoads(roadsFile: string): Promise<Road[]> {
  const readFeatures = extname(roadsFile) === '.geojsonseq' ? readSequence : readCollection;
  const roads: Road[] = [];
  let featureCount = 0;
  try {
    for await (const feature of readFeatures(roadsFile)) {
      roads.push(...parseRoads(feature));
      featureCount += 1;
    }
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Cannot read GeoJSON feature ${featureCount + 1} of ${roadsFile}. ${reason}`, {
      cause: error,
    });
  }
  return roads;
}

async function* readCollection(file: string): AsyncIterable<unknown> {
  yield* featureCollectionSchema.parse(await json(createReadStream(file))).features;
}

/** Streams RFC 8142 records, so the file may exceed Node's limit of 512 MiB a string. */
async function* readSequence(file: string): AsyncIterable<unknown> {
  const fileHandle = await open(file);
  for await (const line of fileHandle.readLines()) {
    const record = line.replace(RECORD_SEPARATOR, '').trim();
    if (record) yield JSON.parse(record);
  }
}
