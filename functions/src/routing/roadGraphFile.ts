// File layout: one line of JSON (`FileHeader`), then the bytes of each section in header order.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Flatbush from 'flatbush';

import type { RoadGraph } from './roadGraph';

/** Increment when `RoadGraph` or the order of `ROAD_CLASSES` changes. */
const FORMAT_VERSION = 1;

interface FileHeader {
  version: number;
  isSample: boolean;
  bodyByteLength: number;
  byteRanges: Record<string, [start: number, end: number]>;
}

export function getRoadGraphPath(dataDirectory: string): string {
  return join(dataDirectory, 'roads.bin');
}

export function serializeRoadGraph({ isSample, spatialIndex, ...arrays }: RoadGraph): Buffer {
  const sections = { ...arrays, spatialIndex: new Uint8Array(spatialIndex.data) };
  const header: FileHeader = {
    version: FORMAT_VERSION,
    isSample,
    bodyByteLength: 0,
    byteRanges: {},
  };
  const body: Buffer[] = [];
  for (const [name, { buffer, byteOffset, byteLength }] of Object.entries(sections)) {
    header.byteRanges[name] = [header.bodyByteLength, header.bodyByteLength + byteLength];
    header.bodyByteLength += byteLength;
    body.push(Buffer.from(buffer, byteOffset, byteLength));
  }
  return Buffer.concat([Buffer.from(`${JSON.stringify(header)}\n`), ...body]);
}

export function readRoadGraph(dataDirectory: string): RoadGraph {
  const { header, body } = readGraphFile(getRoadGraphPath(dataDirectory));
  // The copy aligns each section for its element type.
  const copySection = (name: keyof RoadGraph): ArrayBuffer =>
    new Uint8Array(body.subarray(...header.byteRanges[name])).buffer;
  return {
    isSample: header.isSample,
    nodeLngs: new Float32Array(copySection('nodeLngs')),
    nodeLats: new Float32Array(copySection('nodeLats')),
    nodeInterchangeFlags: new Uint8Array(copySection('nodeInterchangeFlags')),
    outgoingOffsets: new Uint32Array(copySection('outgoingOffsets')),
    outgoingEdges: new Uint32Array(copySection('outgoingEdges')),
    edgeStartNodes: new Uint32Array(copySection('edgeStartNodes')),
    edgeEndNodes: new Uint32Array(copySection('edgeEndNodes')),
    edgeMinutes: new Float32Array(copySection('edgeMinutes')),
    edgeRoadClasses: new Uint8Array(copySection('edgeRoadClasses')),
    edgeOneWayFlags: new Uint8Array(copySection('edgeOneWayFlags')),
    coordinateOffsets: new Uint32Array(copySection('coordinateOffsets')),
    coordinates: new Float32Array(copySection('coordinates')),
    spatialIndex: Flatbush.from(copySection('spatialIndex')),
  };
}

function readGraphFile(path: string): { header: FileHeader; body: Buffer } {
  const file = readFileSync(path);
  const bodyOffset = file.indexOf('\n') + 1;
  const header: FileHeader = JSON.parse(file.toString('utf8', 0, bodyOffset));
  const body = file.subarray(bodyOffset);
  if (header.version !== FORMAT_VERSION || header.bodyByteLength !== body.length) {
    throw new Error(
      `${path} has format version ${header.version} and ${body.length} data bytes; expected ` +
        `${FORMAT_VERSION} and ${header.bodyByteLength}. Run "npm run build:data" again.`,
    );
  }
  return { header, body };
}
