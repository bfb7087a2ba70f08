import { findMinimum } from '@domain/planner/findMinimum';

import type { EdgePoint, RoadGraph } from './roadGraph';
import { searchGraph } from './searchGraph';

/** A drive along all or part of an edge, between two values of `EdgePoint.fraction`. */
export interface Traversal {
  edge: number;
  fromFraction: number;
  toFraction: number;
}

interface PathQuery {
  origin: EdgePoint;
  destination: EdgePoint;
  avoidsMotorways: boolean;
}

/** The fastest path between two points on roads, or `null` when there is none. */
export function findPath(graph: RoadGraph, query: PathQuery): Traversal[] | null {
  const paths = [findPathWithinEdge(query), findPathThroughNodes(graph, query)];
  const fastestPath = findMinimum(
    paths.filter((path) => path !== null),
    (path) => path.reduce((sum, traversal) => sum + getTraversalMinutes(graph, traversal), 0),
  );
  return fastestPath ?? null;
}

function findPathWithinEdge({ origin, destination }: PathQuery): Traversal[] | null {
  if (origin.edge !== destination.edge) return null;
  return [{ edge: origin.edge, fromFraction: origin.fraction, toFraction: destination.fraction }];
}

function findPathThroughNodes(
  graph: RoadGraph,
  { origin, destination, avoidsMotorways }: PathQuery,
): Traversal[] | null {
  const getDeparture = (node: number): Traversal => ({
    edge: origin.edge,
    fromFraction: origin.fraction,
    toFraction: getNodeFraction(graph, origin.edge, node),
  });
  const getArrival = (node: number): Traversal => ({
    edge: destination.edge,
    fromFraction: getNodeFraction(graph, destination.edge, node),
    toFraction: destination.fraction,
  });
  const path = searchGraph(graph, {
    minutesBySourceNode: getMinutesByNode(graph, origin.edge, getDeparture),
    minutesByTargetNode: getMinutesByNode(graph, destination.edge, getArrival),
    destination: destination.position,
    avoidsMotorways,
  });
  if (!path) return null;
  const { nodes, edges } = path;
  const wholeEdges = edges.map((edge, index) => ({
    edge,
    fromFraction: getNodeFraction(graph, edge, nodes[index]),
    toFraction: getNodeFraction(graph, edge, nodes[index + 1]),
  }));
  return [getDeparture(nodes[0]), ...wholeEdges, getArrival(nodes[edges.length])];
}

function getNodeFraction(graph: RoadGraph, edge: number, node: number): number {
  return node === graph.edgeStartNodes[edge] ? 0 : 1;
}

function getMinutesByNode(
  graph: RoadGraph,
  edge: number,
  getTraversal: (node: number) => Traversal,
): Map<number, number> {
  const nodes = [graph.edgeStartNodes[edge], graph.edgeEndNodes[edge]];
  return new Map(nodes.map((node) => [node, getTraversalMinutes(graph, getTraversal(node))]));
}

/** `Infinity` against the direction of a one-way road. */
function getTraversalMinutes(graph: RoadGraph, traversal: Traversal): number {
  const { edge, fromFraction, toFraction } = traversal;
  if (graph.edgeOneWayFlags[edge] && toFraction < fromFraction) return Infinity;
  return Math.abs(toFraction - fromFraction) * graph.edgeMinutes[edge];
}
