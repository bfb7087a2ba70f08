import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import simplify from 'simplify-js';

import type { Coordinates } from '@domain/geo/coordinates';

/** GeoJSON axis order, which the geometry libraries expect. */
export type Position = [lng: number, lat: number];

export function toPosition({ lat, lng }: Coordinates): Position {
  return [lng, lat];
}

/** Measures in kilometres near `position`. */
export function createRuler([, lat]: Position): CheapRuler {
  return new CheapRuler(lat);
}

export function getLineLengthKm(line: Position[]): number {
  return createRuler(line[0]).lineDistance(line);
}

export function simplifyLine(line: Position[], toleranceDegrees: number): Position[] {
  const points = line.map(([x, y]) => ({ x, y }));
  return simplify(points, toleranceDegrees, true).map(({ x, y }) => [x, y]);
}

/** Indexes the bounding boxes of `lines`, which must not be empty, enlarged by `bufferKm`. */
export function createLineIndex(lines: Position[][], bufferKm = 0): Flatbush {
  const index = new Flatbush(lines.length, undefined, Float32Array);
  for (const line of lines) {
    const lngs = line.map(([lng]) => lng);
    const lats = line.map(([, lat]) => lat);
    const bounds = createRuler(line[0]).bufferBBox(
      [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)],
      bufferKm,
    );
    index.add(...bounds);
  }
  index.finish();
  return index;
}
