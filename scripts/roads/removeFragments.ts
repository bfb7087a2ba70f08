import type { Edge } from './splitRoads';

type AdjacencyList = (number[] | undefined)[];

/**
 * Keeps the strongly connected component with the most junctions, so that a route exists between
 * any two of the remaining roads.
 */
export function removeFragments(edges: Edge[]): Edge[] {
  const { successors, predecessors } = createAdjacencyLists(edges);
  const unassigned = new Set(edges.flatMap((edge) => [edge.startJunction, edge.endJunction]));
  let largestComponent = new Set<number>();
  for (const junction of unassigned) {
    if (unassigned.size <= largestComponent.size) break;
    // A junction's component consists of its descendants that also lead back to it.
    const descendants = findReachable(junction, successors, unassigned);
    const component = findReachable(junction, predecessors, descendants);
    component.forEach((member) => unassigned.delete(member));
    if (component.size > largestComponent.size) largestComponent = component;
  }
  return edges.filter(
    (edge) => largestComponent.has(edge.startJunction) && largestComponent.has(edge.endJunction),
  );
}

function createAdjacencyLists(edges: Edge[]): Record<'successors' | 'predecessors', AdjacencyList> {
  const successors: AdjacencyList = [];
  const predecessors: AdjacencyList = [];
  function addArc(from: number, to: number): void {
    (successors[from] ??= []).push(to);
    (predecessors[to] ??= []).push(from);
  }
  for (const { startJunction, endJunction, isOneWay } of edges) {
    addArc(startJunction, endJunction);
    if (!isOneWay) addArc(endJunction, startJunction);
  }
  return { successors, predecessors };
}

/** Breadth-first search within `allowed`; iterating a Set also visits the members added meanwhile. */
function findReachable(start: number, adjacency: AdjacencyList, allowed: Set<number>): Set<number> {
  const reachable = new Set([start]);
  for (const junction of reachable) {
    for (const neighbor of adjacency[junction] ?? []) {
      if (allowed.has(neighbor)) reachable.add(neighbor);
    }
  }
  return reachable;
}
