import FlatQueue from 'flatqueue';

import { createRuler } from '@domain/planner/line';
import type { Position } from '@domain/planner/line';
import { getDriveMinutes } from '@domain/geo/driveTime';
import { memoizeLatest } from '@domain/memoize';

import { MAX_SPEED_KMH, MOTORWAY_CLASS } from './roadClasses';
import type { RoadGraph } from './roadGraph';

const NO_EDGE = -1;

interface GraphQuery {
  /** The driving time from the origin to each node at which a path can start. */
  minutesBySourceNode: Map<number, number>;
  /** The driving time to the destination from each node at which a path can end. */
  minutesByTargetNode: Map<number, number>;
  destination: Position;
  avoidsMotorways: boolean;
}

interface NodePath {
  /** `edges[i]` leads from `nodes[i]` to `nodes[i + 1]`. */
  nodes: number[];
  edges: number[];
}

// A search is synchronous, so all searches share these arrays instead of allocating megabytes each.
const getSearchArrays = memoizeLatest(({ nodeLats }: RoadGraph) => ({
  nodeMinutes: new Float64Array(nodeLats.length),
  incomingEdges: new Int32Array(nodeLats.length),
  settledFlags: new Uint8Array(nodeLats.length),
}));

/** Finds the fastest path from a source node to a target node by A*. */
export function searchGraph(graph: RoadGraph, query: GraphQuery): NodePath | null {
  const { outgoingOffsets, outgoingEdges, outgoingNodes, edgeMinutes, edgeRoadClasses } = graph;
  const { nodeMinutes, incomingEdges, settledFlags } = getSearchArrays(graph);
  nodeMinutes.fill(Infinity);
  settledFlags.fill(0);
  const queue = new FlatQueue();
  const estimateMinutes = createHeuristic(graph);

  function relaxNode(node: number, minutes: number, incomingEdge: number): void {
    if (minutes >= nodeMinutes[node]) return;
    nodeMinutes[node] = minutes;
    incomingEdges[node] = incomingEdge;
    queue.push(node, minutes + estimateMinutes(node, query.destination));
  }

  query.minutesBySourceNode.forEach((minutes, node) => relaxNode(node, minutes, NO_EDGE));
  let bestTargetNode: number | null = null;
  let bestMinutes = Infinity;
  for (let node = queue.pop(); node !== undefined; node = popBelow(queue, bestMinutes)) {
    if (settledFlags[node]) continue;
    settledFlags[node] = 1;
    const totalMinutes = nodeMinutes[node] + (query.minutesByTargetNode.get(node) ?? Infinity);
    if (totalMinutes < bestMinutes) {
      bestTargetNode = node;
      bestMinutes = totalMinutes;
    }
    for (let offset = outgoingOffsets[node]; offset < outgoingOffsets[node + 1]; offset++) {
      const edge = outgoingEdges[offset];
      if (query.avoidsMotorways && edgeRoadClasses[edge] === MOTORWAY_CLASS) continue;
      relaxNode(outgoingNodes[offset], nodeMinutes[node] + edgeMinutes[edge], edge);
    }
  }
  return bestTargetNode === null ? null : tracePath(graph, incomingEdges, bestTargetNode);
}

function popBelow(queue: FlatQueue, maxPriority: number): number | undefined {
  return (queue.peekValue() ?? Infinity) < maxPriority ? queue.pop() : undefined;
}

/** A lower bound: a straight line at the top speed, with the shortest degrees in the graph. */
export function createHeuristic(graph: RoadGraph): (node: number, target: Position) => number {
  const { nodeLngs, nodeLats, spatialIndex } = graph;
  const highestLat = Math.max(Math.abs(spatialIndex.minY), Math.abs(spatialIndex.maxY));
  const minutesPerLng = getDriveMinutes(createRuler([0, highestLat]).kx, MAX_SPEED_KMH);
  const minutesPerLat = getDriveMinutes(createRuler([0, 0]).ky, MAX_SPEED_KMH);
  return (node, target) => {
    const eastMinutes = (nodeLngs[node] - target[0]) * minutesPerLng;
    const northMinutes = (nodeLats[node] - target[1]) * minutesPerLat;
    return Math.sqrt(eastMinutes * eastMinutes + northMinutes * northMinutes);
  };
}

function tracePath(
  { edgeStartNodes, edgeEndNodes }: RoadGraph,
  incomingEdges: Int32Array,
  targetNode: number,
): NodePath {
  const nodes = [targetNode];
  const edges: number[] = [];
  let node = targetNode;
  for (let edge = incomingEdges[node]; edge !== NO_EDGE; edge = incomingEdges[node]) {
    node = node === edgeEndNodes[edge] ? edgeStartNodes[edge] : edgeEndNodes[edge];
    edges.push(edge);
    nodes.push(node);
  }
  return { nodes: nodes.reverse(), edges: edges.reverse() };
}
