import { getLineLengthKm, simplifyLine } from '@domain/planner/line';
import type { Position } from '@domain/planner/line';
import { getDriveMinutes } from '@domain/geo/driveTime';
import { createSpatialIndex } from '@domain/planner/spatialIndex';
import { MOTORWAY_CLASS, ROAD_CLASSES } from '@functions/routing/roadClasses';
import type { RoadGraph } from '@functions/routing/roadGraph';

import type { Road } from './parseRoads';
import { removeFragments } from './removeFragments';
import { splitRoads } from './splitRoads';
import type { Edge } from './splitRoads';

/** About 5 m. */
const SIMPLIFICATION_TOLERANCE_DEGREES = 0.00005;

interface GraphNode {
  index: number;
  junction: number;
  position: Position;
  outgoing: { edge: number; node: number }[];
}

interface Topology extends Pick<RoadGraph, 'edgeStartNodes' | 'edgeEndNodes'> {
  nodes: GraphNode[];
}

export function buildRoadGraph(roads: Road[]): RoadGraph {
  const allEdges = splitRoads(roads);
  // An exit to a minor road that the file omits is a fragment, but still an interchange.
  const interchanges = findInterchanges(allEdges);
  const edges = removeFragments(allEdges);
  if (edges.length === 0) {
    throw new Error(
      'The roads file has no connected roads; expected a FeatureCollection of LineStrings whose ' +
        `"highway" property is one of ${ROAD_CLASSES.map(({ highway }) => highway).join(', ')}.`,
    );
  }
  const { nodes, edgeStartNodes, edgeEndNodes } = createTopology(edges);
  const outgoing = nodes.flatMap((node) => node.outgoing);
  const lines = edges.map(({ line }) => simplifyLine(line, SIMPLIFICATION_TOLERANCE_DEGREES));
  return {
    isSample: edges.some((edge) => edge.isSample),
    nodeLngs: Float32Array.from(nodes, ({ position }) => position[0]),
    nodeLats: Float32Array.from(nodes, ({ position }) => position[1]),
    nodeInterchangeFlags: Uint8Array.from(nodes, (node) => Number(interchanges.has(node.junction))),
    outgoingOffsets: computeOffsets(nodes.map((node) => node.outgoing.length)),
    outgoingEdges: Uint32Array.from(outgoing, ({ edge }) => edge),
    outgoingNodes: Uint32Array.from(outgoing, ({ node }) => node),
    edgeStartNodes,
    edgeEndNodes,
    edgeMinutes: Float32Array.from(edges, ({ roadClass }, index) =>
      getDriveMinutes(getLineLengthKm(lines[index]), ROAD_CLASSES[roadClass].speedKmh),
    ),
    edgeRoadClasses: Uint8Array.from(edges, (edge) => edge.roadClass),
    edgeOneWayFlags: Uint8Array.from(edges, (edge) => Number(edge.isOneWay)),
    coordinateOffsets: computeOffsets(lines.map((line) => 2 * line.length)),
    coordinates: new Float32Array(lines.flat(2)),
    spatialIndex: createSpatialIndex(lines),
  };
}

function findInterchanges(edges: Edge[]): Set<number> {
  const motorwayJunctions = new Set<number>();
  const otherJunctions = new Set<number>();
  for (const { roadClass, startJunction, endJunction } of edges) {
    const junctions = roadClass === MOTORWAY_CLASS ? motorwayJunctions : otherJunctions;
    junctions.add(startJunction).add(endJunction);
  }
  return new Set([...motorwayJunctions].filter((junction) => otherJunctions.has(junction)));
}

/** Numbers the junctions of `edges` consecutively and lists the edges that leave each. */
function createTopology(edges: Edge[]): Topology {
  const nodesByJunction = new Map<number, GraphNode>();
  function getOrCreateNode(junction: number, position: Position): GraphNode {
    const index = nodesByJunction.size;
    const node = nodesByJunction.get(junction) ?? { index, junction, position, outgoing: [] };
    nodesByJunction.set(junction, node);
    return node;
  }

  const edgeStartNodes = new Uint32Array(edges.length);
  const edgeEndNodes = new Uint32Array(edges.length);
  edges.forEach(({ line, startJunction, endJunction, isOneWay }, edge) => {
    const startNode = getOrCreateNode(startJunction, line[0]);
    const endNode = getOrCreateNode(endJunction, line[line.length - 1]);
    edgeStartNodes[edge] = startNode.index;
    edgeEndNodes[edge] = endNode.index;
    startNode.outgoing.push({ edge, node: endNode.index });
    if (!isOneWay) endNode.outgoing.push({ edge, node: startNode.index });
  });
  return { nodes: [...nodesByJunction.values()], edgeStartNodes, edgeEndNodes };
}

/** The prefix sums of `lengths`, from 0 to the total. */
function computeOffsets(lengths: number[]): Uint32Array {
  const offsets = new Uint32Array(lengths.length + 1);
  lengths.forEach((length, index) => {
    offsets[index + 1] = offsets[index] + length;
  });
  return offsets;
}
