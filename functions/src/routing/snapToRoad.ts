import { createRuler, getLineLengthKm } from '@domain/planner/line';
import type { Position } from '@domain/planner/line';
import { findNearestItem } from '@domain/planner/spatialIndex';

import { MOTORWAY_CLASS, MOTORWAY_LINK_CLASS } from './roadClasses';
import { getEdgeLine } from './roadGraph';
import type { EdgePoint, RoadGraph } from './roadGraph';

export const MAX_SNAP_DISTANCE_KM = 25;

/** A point this close to a junction is at the junction, from where any of its roads can be taken. */
const JUNCTION_RADIUS_KM = 0.01;

export interface SnappedPoint extends EdgePoint {
  distanceKm: number;
}

/** The nearest point on a road, or `null` when it is over `MAX_SNAP_DISTANCE_KM` away. */
export function snapToRoad(
  graph: RoadGraph,
  position: Position,
  avoidsMotorways: boolean,
): SnappedPoint | null {
  const nearestEdge = findNearestItem(graph.spatialIndex, {
    position,
    maxDistanceKm: MAX_SNAP_DISTANCE_KM,
    getDistanceKm: (edge) => snapToEdge(graph, edge, position).distanceKm,
    isAllowed: (edge) => !avoidsMotorways || !isMotorwayOrLink(graph, edge),
  });
  return nearestEdge === null ? null : snapToEdge(graph, nearestEdge, position);
}

function isMotorwayOrLink({ edgeRoadClasses }: RoadGraph, edge: number): boolean {
  return edgeRoadClasses[edge] === MOTORWAY_CLASS || edgeRoadClasses[edge] === MOTORWAY_LINK_CLASS;
}

function snapToEdge(graph: RoadGraph, edge: number, position: Position): SnappedPoint {
  const line = getEdgeLine(graph, edge);
  const { point, index, dist } = createRuler(position).pointOnLine(line, position);
  const offsetKm = getLineLengthKm([...line.slice(0, index + 1), point]);
  const fraction = getFraction(offsetKm, getLineLengthKm(line));
  return { edge, fraction, position: point, distanceKm: dist };
}

function getFraction(offsetKm: number, lengthKm: number): number {
  if (offsetKm <= JUNCTION_RADIUS_KM) return 0;
  return lengthKm - offsetKm <= JUNCTION_RADIUS_KM ? 1 : offsetKm / lengthKm;
}
