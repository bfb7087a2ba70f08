import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';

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

/** Douglas-Peucker: no removed position is over `toleranceKm` from the result. */
export function simplifyLine(line: Position[], toleranceKm: number): Position[] {
  const ruler = createRuler(line[0]);
  const [first, last] = [line[0], line[line.length - 1]];
  const distancesKm = line.map((position) => ruler.pointToSegmentDistance(position, first, last));
  const maxDistanceKm = distancesKm.reduce((max, distanceKm) => Math.max(max, distanceKm));
  if (maxDistanceKm <= toleranceKm) return [first, last];
  const splitIndex = distancesKm.indexOf(maxDistanceKm);
  return [
    ...simplifyLine(line.slice(0, splitIndex + 1), toleranceKm),
    ...simplifyLine(line.slice(splitIndex), toleranceKm).slice(1),
  ];
}

/** A spatial index of the bounding boxes of `lines`, which must not be empty. */
export function createLineIndex(lines: Position[][]): Flatbush {
  const index = new Flatbush(lines.length, undefined, Float32Array);
  for (const line of lines) {
    const lngs = line.map(([lng]) => lng);
    const lats = line.map(([, lat]) => lat);
    index.add(Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats));
  }
  index.finish();
  return index;
}
