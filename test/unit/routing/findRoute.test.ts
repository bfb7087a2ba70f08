import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findRoute } from '@functions/routing/findRoute';
import { ROAD_CLASSES } from '@functions/routing/roadClasses';
import { buildGraph, buildRoad, getGridPoint } from '@test/builders/roads';

function findGridRoute(roads, origin, destination, avoidsMotorways = false) {
  return findRoute(buildGraph(roads), {
    origin: getGridPoint(...origin),
    destination: getGridPoint(...destination),
    avoidsMotorways,
  });
}

function getRouteKm(...parameters) {
  return Number(findGridRoute(...parameters).distanceKm.toFixed(1));
}

/** A direct road of 10 km with `tags`, and a two-way detour of 20 km. */
function buildLoop(tags) {
  return [buildRoad('0,0 10,0', tags), buildRoad('0,0 0,5 10,5 10,0')];
}

describe('snapping', () => {
  const longRoad = [buildRoad('0,0 42,0')];

  it('routes 5 km between two points 5 km apart inside one 42 km edge', () => {
    expect(getRouteKm(longRoad, [25, 0], [20, 0])).toBe(5);
  });

  it('adds 1.3 times the distance to the road at both ends', () => {
    expect(getRouteKm(longRoad, [10, 10], [20, -20])).toBe(13 + 10 + 26);
  });

  it('returns a route of 0 km when the origin is the destination', () => {
    expect(getRouteKm(longRoad, [10, 0], [10, 0])).toBe(0);
  });

  it('returns null for an origin 26 km from the nearest road', () => {
    expect(findGridRoute(longRoad, [10, 26], [20, 0])).toBeNull();
  });

  it('snaps to the nearest road when the point lies in the bounding box of another', () => {
    const roads = [buildRoad('0,0 0,20 20,20'), buildRoad('0,0 0,-1 20,-1')];
    expect(getRouteKm(roads, [18, 1], [10, -1])).toBe(10.6);
  });
});

describe('junctions', () => {
  it('turns where two ways share an interior position', () => {
    const roads = [buildRoad('0,0 5,0 10,0'), buildRoad('5,-5 5,0 5,5')];
    expect(getRouteKm(roads, [0, 0], [5, 5])).toBe(10);
  });

  it('does not turn where two ways cross without a shared position', () => {
    const roads = [buildRoad('0,0 10,0'), buildRoad('10,0 10,-5 5,-5 5,5')];
    expect(getRouteKm(roads, [0, 0], [5, 5])).toBe(30);
  });

  it('snaps past a disconnected fragment to the main network', () => {
    const roads = [buildRoad('0,10 1,10'), buildRoad('0,0 10,0'), buildRoad('10,0 20,0')];
    expect(getRouteKm(roads, [0, 10], [20, 0])).toBe(33);
  });

  it('snaps past a one-way dead end, from which no route leads back', () => {
    const roads = [buildRoad('0,0 0,10', { oneway: 'yes' }), buildRoad('0,0 20,0')];
    expect(getRouteKm(roads, [0, 10], [20, 0])).toBe(33);
  });
});

describe('road tags', () => {
  it.each([
    [{}, 10, 10],
    [{ oneway: 'yes' }, 10, 20],
    [{ oneway: '-1' }, 20, 10],
    [{ junction: 'roundabout' }, 10, 20],
    [{ junction: 'roundabout', oneway: 'no' }, 10, 10],
    [{ route: 'ferry' }, 20, 20],
    [{ highway: 'construction' }, 20, 20],
    [{ access: 'private' }, 20, 20],
    [{ access: 'no', motor_vehicle: 'yes' }, 10, 10],
  ])('a direct road tagged %j gives %i km eastwards and %i km westwards', (tags, ...expectedKm) => {
    const roads = buildLoop(tags);
    expect([getRouteKm(roads, [0, 0], [10, 0]), getRouteKm(roads, [10, 0], [0, 0])]).toEqual(
      expectedKm,
    );
  });

  it('drives around the loop to a point behind the origin on a one-way road', () => {
    expect(getRouteKm(buildLoop({ oneway: 'yes' }), [6, 0], [4, 0])).toBe(28);
  });
});

describe('road choice', () => {
  const roads = [
    buildRoad('0,0 100,0', { highway: 'primary' }),
    buildRoad('0,0 0,5 100,5 100,0', { highway: 'motorway' }),
  ];

  it('takes a 110 km motorway over a slower 100 km primary road', () => {
    expect(getRouteKm(roads, [0, 0], [100, 0])).toBe(110);
  });

  it('takes the primary road when motorways are avoided', () => {
    expect(getRouteKm(roads, [0, 0], [100, 0], true)).toBe(100);
  });

  it('returns null when motorways are avoided and only a motorway joins the ends', () => {
    const motorway = buildRoad('10,0 90,0', { highway: 'motorway' });
    const chain = [buildRoad('0,0 10,0'), motorway, buildRoad('90,0 100,0')];
    expect(findGridRoute(chain, [0, 0], [100, 0], true)).toBeNull();
  });

  it('equals the Bellman-Ford driving time on a grid of random road classes', () => {
    const nodes = Array.from({ length: 25 }, (_, index) => [index % 5, Math.floor(index / 5)]);
    const links = nodes.flatMap(([east, north], node) => [
      ...(east < 4 ? [[node, node + 1]] : []),
      ...(north < 4 ? [[node, node + 5]] : []),
    ]);
    const classLists = fc.tuple(...links.map(() => fc.constantFrom(...ROAD_CLASSES)));
    const property = fc.property(classLists, fc.nat(24), fc.nat(24), (classes, source, target) => {
      const expectedMinutes = nodes.map((_, node) => (node === source ? 0 : Infinity));
      for (let round = 0; round < nodes.length; round++) {
        links.forEach(([from, to], index) => {
          const minutes = 60 / classes[index].speedKmh;
          expectedMinutes[to] = Math.min(expectedMinutes[to], expectedMinutes[from] + minutes);
          expectedMinutes[from] = Math.min(expectedMinutes[from], expectedMinutes[to] + minutes);
        });
      }
      const grid = links.map(([from, to], index) =>
        buildRoad(`${nodes[from]} ${nodes[to]}`, { highway: classes[index].highway }),
      );
      const route = findGridRoute(grid, nodes[source], nodes[target]);
      expect(route.driveMinutes).toBeCloseTo(expectedMinutes[target], 1);
    });
    fc.assert(property, { seed: 3, numRuns: 200 });
  });
});
