import type { Position } from '@domain/planner/line';

import type { Road } from './parseRoads';

/** A road between two consecutive junctions. Equal positions have equal junction ids. */
export interface Edge extends Road {
  startJunction: number;
  endJunction: number;
}

/**
 * Splits `roads` at every position that they share. Roads that cross without a shared position,
 * as at a bridge, stay unconnected.
 */
export function splitRoads(roads: Road[]): Edge[] {
  const junctionIds = assignJunctionIds(roads);
  return roads.flatMap((road) => {
    const edges: Edge[] = [];
    let start: { index: number; junction: number } | undefined;
    road.line.forEach((position, index) => {
      const junction = junctionIds.get(getPositionKey(position));
      if (junction === undefined) return;
      // A loop that returns to its own junction is part of no route.
      if (start && start.junction !== junction) {
        const line = road.line.slice(start.index, index + 1);
        edges.push({ ...road, line, startJunction: start.junction, endJunction: junction });
      }
      start = { index, junction };
    });
    return edges;
  });
}

function assignJunctionIds(roads: Road[]): Map<string, number> {
  const visitedKeys = new Set<string>();
  const junctionIds = new Map<string, number>();
  for (const { line } of roads) {
    line.forEach((position, index) => {
      const key = getPositionKey(position);
      const isJunction = index === 0 || index === line.length - 1 || visitedKeys.has(key);
      if (isJunction && !junctionIds.has(key)) junctionIds.set(key, junctionIds.size);
      visitedKeys.add(key);
    });
  }
  return junctionIds;
}

function getPositionKey(position: Position): string {
  return position.join();
}
