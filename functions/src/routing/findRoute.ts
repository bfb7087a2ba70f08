import { ROAD_DISTANCE_FACTOR } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';
import { createRuler, getLineLengthKm, toPosition } from '@domain/planner/line';
import type { Position } from '@domain/planner/line';
import { getDriveMinutes, LOCAL_SPEED_KMH } from '@domain/geo/driveTime';
import type { Route, RoutePoint, RouteSegment } from '@domain/planner/route';

import { findPath } from './findPath';
import type { Traversal } from './findPath';
import { MOTORWAY_CLASS, ROAD_CLASSES } from './roadClasses';
import { getEdgeLine } from './roadGraph';
import type { RoadGraph } from './roadGraph';
import { snapToRoad } from './snapToRoad';
import type { SnappedPoint } from './snapToRoad';

/** An origin or destination this close to a motorway is inside its fence. */
const MOTORWAY_HALF_WIDTH_KM = 0.1;

interface RouteQuery {
  origin: Coordinates;
  destination: Coordinates;
  avoidsMotorways: boolean;
}

/** A part of a route on one road. It starts where the previous section ends. */
interface RouteSection {
  positions: Position[];
  speedKmh: number;
  /** The ratio of the driven distance to the length of the line. */
  distanceFactor: number;
  isMotorway: boolean;
  endsAtInterchange: boolean;
}

/** The fastest route; `null` when an end is too far from a road, or only a motorway joins them. */
export function findRoute(graph: RoadGraph, query: RouteQuery): Route | null {
  const { avoidsMotorways } = query;
  const originPosition = toPosition(query.origin);
  const destinationPosition = toPosition(query.destination);
  const origin = snapToRoad(graph, originPosition, avoidsMotorways);
  const destination = snapToRoad(graph, destinationPosition, avoidsMotorways);
  if (!origin || !destination) return null;
  const path = findPath(graph, { origin, destination, avoidsMotorways });
  if (!path) return null;

  const segments = createSegments(originPosition, [
    createAccessSection(graph, origin, origin.position),
    ...path.map((traversal) => createRoadSection(graph, traversal)),
    createAccessSection(graph, destination, destinationPosition),
  ]);
  const { kmFromStart, driveMinutes } = segments[segments.length - 1].end;
  return { segments, distanceKm: kmFromStart, driveMinutes, avoidsMotorways };
}

/** The unmapped way between an end of the trip and its point on a road. */
function createAccessSection(
  graph: RoadGraph,
  { edge, fraction, distanceKm }: SnappedPoint,
  endPosition: Position,
): RouteSection {
  return {
    positions: [endPosition],
    speedKmh: LOCAL_SPEED_KMH,
    distanceFactor: ROAD_DISTANCE_FACTOR,
    isMotorway:
      graph.edgeRoadClasses[edge] === MOTORWAY_CLASS && distanceKm <= MOTORWAY_HALF_WIDTH_KM,
    endsAtInterchange: isInterchangeAt(graph, edge, fraction),
  };
}

function createRoadSection(graph: RoadGraph, traversal: Traversal): RouteSection {
  const roadClass = graph.edgeRoadClasses[traversal.edge];
  return {
    positions: getTraversalLine(graph, traversal).slice(1),
    speedKmh: ROAD_CLASSES[roadClass].speedKmh,
    distanceFactor: 1,
    isMotorway: roadClass === MOTORWAY_CLASS,
    endsAtInterchange: isInterchangeAt(graph, traversal.edge, traversal.toFraction),
  };
}

function getTraversalLine(graph: RoadGraph, traversal: Traversal): Position[] {
  const { edge, fromFraction, toFraction } = traversal;
  if (fromFraction === toFraction) return [];
  const edgeLine = getEdgeLine(graph, edge);
  const lengthKm = getLineLengthKm(edgeLine);
  const line = createRuler(edgeLine[0]).lineSliceAlong(
    Math.min(fromFraction, toFraction) * lengthKm,
    Math.max(fromFraction, toFraction) * lengthKm,
    edgeLine,
  );
  return fromFraction < toFraction ? line : line.reverse();
}

function isInterchangeAt(graph: RoadGraph, edge: number, fraction: number): boolean {
  if (fraction > 0 && fraction < 1) return false;
  const node = fraction === 0 ? graph.edgeStartNodes[edge] : graph.edgeEndNodes[edge];
  return graph.nodeInterchangeFlags[node] === 1;
}

function createSegments(origin: Position, sections: RouteSection[]): RouteSegment[] {
  const segments: RouteSegment[] = [];
  let start: RoutePoint = {
    position: origin,
    kmFromStart: 0,
    driveMinutes: 0,
    isInterchange: false,
  };
  for (const { positions, speedKmh, distanceFactor, isMotorway, endsAtInterchange } of sections) {
    for (const position of positions) {
      const lengthKm = getLineLengthKm([start.position, position]) * distanceFactor;
      const end = {
        position,
        kmFromStart: start.kmFromStart + lengthKm,
        driveMinutes: start.driveMinutes + getDriveMinutes(lengthKm, speedKmh),
        isInterchange: endsAtInterchange && position === positions.at(-1),
      };
      segments.push({ start, end, isMotorway });
      start = end;
    }
  }
  return segments;
}
