import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { Coordinates } from './coordinates';

export interface NearestQuery<Point> {
  maxCount?: number;
  maxDistanceKm?: number;
  predicate?: (point: Point) => boolean;
}

interface PointIndex<Point> {
  /** The points that match `query`, by increasing great-circle distance from `center`. */
  findNearest(center: Coordinates, query: NearestQuery<Point>): Point[];
}

export function createPointIndex<Point extends Coordinates>(
  points: readonly Point[],
): PointIndex<Point> {
  const tree = new KDBush(points.length);
  for (const { lat, lng } of points) tree.add(lng, lat);
  tree.finish();
  return {
    findNearest({ lat, lng }, { maxCount, maxDistanceKm, predicate = () => true }) {
      const isMatch = (index: number): boolean => predicate(points[index]);
      return around(tree, lng, lat, maxCount, maxDistanceKm, isMatch).map((index) => points[index]);
    },
  };
}
