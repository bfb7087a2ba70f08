import type Flatbush from 'flatbush';

import type { Position } from '@domain/planner/line';

/**
 * A strongly connected road network. A node is a junction, an edge is the road between two nodes,
 * and both are identified by their index in the arrays below.
 */
export interface RoadGraph {
  isSample: boolean;
  nodeLngs: Float32Array;
  nodeLats: Float32Array;
  /** 1 where a motorway meets a road of another class. */
  nodeInterchangeFlags: Uint8Array;
  /** Node `n` is left by the `outgoingEdges` from `outgoingOffsets[n]` to `outgoingOffsets[n + 1]`. */
  outgoingOffsets: Uint32Array;
  outgoingEdges: Uint32Array;
  /** The node to which each of `outgoingEdges` leads. */
  outgoingNodes: Uint32Array;
  edgeStartNodes: Uint32Array;
  edgeEndNodes: Uint32Array;
  edgeMinutes: Float32Array;
  edgeRoadClasses: Uint8Array;
  /** 1 for an edge that can be driven only from its start node to its end node. */
  edgeOneWayFlags: Uint8Array;
  /** Edge `e` has the `coordinates` from `coordinateOffsets[e]` to `coordinateOffsets[e + 1]`. */
  coordinateOffsets: Uint32Array;
  /** Alternating longitudes and latitudes. */
  coordinates: Float32Array;
  spatialIndex: Flatbush;
}

/** A point on an edge. `fraction` is 0 at its start node and 1 at its end node. */
export interface EdgePoint {
  edge: number;
  fraction: number;
  position: Position;
}

export function getEdgeLine(
  { coordinateOffsets, coordinates }: RoadGraph,
  edge: number,
): Position[] {
  const line: Position[] = [];
  for (let offset = coordinateOffsets[edge]; offset < coordinateOffsets[edge + 1]; offset += 2) {
    line.push([coordinates[offset], coordinates[offset + 1]]);
  }
  return line;
}
