import type CheapRuler from 'cheap-ruler';

import type { Coordinates } from '@domain/geo/coordinates';

import { findMinimum } from './findMinimum';
import { createRuler, toPosition } from './line';
import type { Position } from './line';
import { roundKm } from './route';
import type { Route, RouteSegment } from './route';
import { createSpatialIndex } from './spatialIndex';

const MAX_DISTANCE_FROM_ROUTE_KM = 3;

export interface RouteLocation {
  kmFromStart: number;
  distanceFromRouteKm: number;
  driveMinutes: number;
}

type ExitSegment = Pick<RouteSegment, 'start' | 'end'>;

/**
 * Returns a function that finds where a vehicle leaves `route` for a station, or `null` when it
 * cannot leave within 3 km. Distances are rounded before planning, so that the legs of a returned
 * plan fit the range as they are displayed.
 */
export function createRouteLocator(route: Route): (station: Coordinates) => RouteLocation | null {
  const segments = route.segments.flatMap(getExitSegments);
  if (segments.length === 0) return () => null;
  const lines = segments.map(({ start, end }) => [start.position, end.position]);
  const spatialIndex = createSpatialIndex(lines, MAX_DISTANCE_FROM_ROUTE_KM);

  return (station) => {
    const nearbyIndices = spatialIndex.search(station.lng, station.lat, station.lng, station.lat);
    if (nearbyIndices.length === 0) return null;
    const position = toPosition(station);
    const ruler = createRuler(position);
    const nearbySegments = nearbyIndices.map((segmentIndex) => segments[segmentIndex]);
    const nearestSegment = findMinimum(nearbySegments, ({ start, end }) =>
      ruler.pointToSegmentDistance(position, start.position, end.position),
    );
    return nearestSegment ? locateOnSegment(nearestSegment, position, ruler) : null;
  };
}

/** A motorway is fenced, so only its interchanges remain, as segments of zero length. */
function getExitSegments(segment: RouteSegment): ExitSegment[] {
  if (!segment.isMotorway) return [segment];
  return [segment.start, segment.end]
    .filter((point) => point.isInterchange)
    .map((point) => ({ start: point, end: point }));
}

function locateOnSegment(
  { start, end }: ExitSegment,
  position: Position,
  ruler: CheapRuler,
): RouteLocation | null {
  const line = [start.position, end.position];
  const { t: fraction, dist: distanceKm } = ruler.pointOnLine(line, position);
  if (distanceKm > MAX_DISTANCE_FROM_ROUTE_KM) return null;
  return {
    kmFromStart: roundKm(start.kmFromStart + fraction * (end.kmFromStart - start.kmFromStart)),
    distanceFromRouteKm: roundKm(distanceKm),
    driveMinutes: start.driveMinutes + fraction * (end.driveMinutes - start.driveMinutes),
  };
}
