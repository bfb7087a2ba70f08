// File layout: one line of JSON (`FileHeader`), then the bytes of each section in header order.
// Every part is padded to `ALIGNMENT_BYTES`, so that the loaded arrays are views, not copies.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Flatbush from 'flatbush';

import type { RoadGraph } from './roadGraph';

/** Increment when `RoadGraph` or the order of `ROAD_CLASSES` changes. */
const FORMAT_VERSION = 3;
const ALIGNMENT_BYTES = 8;

interface ViewConstructor<View> {
  new (buffer: ArrayBufferLike, byteOffset: number, length: number): View;
  BYTES_PER_ELEMENT: number;
}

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
    header.bodyByteLength += alignLength(byteLength);
    body.push(Buffer.from(buffer, byteOffset, byteLength));
  }
  const parts = [Buffer.from(`${JSON.stringify(header)}\n`), ...body];
  return Buffer.concat(parts.map((part) => Buffer.concat([part], alignLength(part.length))));
}

export function readRoadGraph(dataDirectory: string): RoadGraph {
  const { header, body } = readGraphFile(getRoadGraphPath(dataDirectory));
  function createView<View>(name: keyof RoadGraph, ViewType: ViewConstructor<View>): View {
    const { buffer, byteOffset, byteLength } = body.subarray(...header.byteRanges[name]);
    return new ViewType(buffer, byteOffset, byteLength / ViewType.BYTES_PER_ELEMENT);
  }
  return {
    isSample: header.isSample,
    nodeLngs: createView('nodeLngs', Float32Array),
    nodeLats: createView('nodeLats', Float32Array),
    nodeInterchangeFlags: createView('nodeInterchangeFlags', Uint8Array),
    outgoingOffsets: createView('outgoingOffsets', Uint32Array),
    outgoingEdges: createView('outgoingEdges', Uint32Array),
    outgoingNodes: createView('outgoingNodes', Uint32Array),
    edgeStartNodes: createView('edgeStartNodes', Uint32Array),
    edgeEndNodes: createView('edgeEndNodes', Uint32Array),
    edgeMinutes: createView('edgeMinutes', Float32Array),
    edgeRoadClasses: createView('edgeRoadClasses', Uint8Array),
    edgeOneWayFlags: createView('edgeOneWayFlags', Uint8Array),
    coordinateOffsets: createView('coordinateOffsets', Uint32Array),
    coordinates: createView('coordinates', Float32Array),
    spatialIndex: Flatbush.from(body.buffer, createView('spatialIndex', Uint8Array).byteOffset),
  };
}

function readGraphFile(path: string): { header: FileHeader; body: Buffer } {
  const file = readFileSync(path);
  const headerLength = file.indexOf('\n') + 1;
  const header: FileHeader = JSON.parse(file.toString('utf8', 0, headerLength));
  const body = file.subarray(alignLength(headerLength));
  if (header.version !== FORMAT_VERSION || header.bodyByteLength !== body.length) {
    throw new Error(
      `${path} has format version ${header.version} and ${body.length} data bytes; expected ` +
        `${FORMAT_VERSION} and ${header.bodyByteLength}. Run "npm run build:data" again.`,
    );
  }
  return { header, body };
}

function alignLength(byteLength: number): number {
  return Math.ceil(byteLength / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}
