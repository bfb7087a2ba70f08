import CheapRuler from 'cheap-ruler';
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
