import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { Coordinates } from '@domain/geo/coordinates';

export interface PointIndex<Point> {
  /** The points within `radiusKm` of `center`, nearest first. */
  findWithin(center: Coordinates, radiusKm: number): Point[];
  findNearest(center: Coordinates, predicate: (point: Point) => boolean): Point | undefined;
}

export function createPointIndex<Point extends Coordinates>(
  points: readonly Point[],
): PointIndex<Point> {
  const tree = new KDBush(points.length);
  for (const { lat, lng } of points) tree.add(lng, lat);
  tree.finish();
  return {
    findWithin: ({ lat, lng }, radiusKm) =>
      around(tree, lng, lat, Infinity, radiusKm).map((index) => points[index]),
    findNearest: ({ lat, lng }, predicate) =>
      around(tree, lng, lat, 1, Infinity, (index) => predicate(points[index]))
        .map((index) => points[index])
        .at(0),
  };
}
