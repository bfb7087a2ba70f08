import { decode } from '@googlemaps/polyline-codec';
import { expect, it } from 'vitest';

import { generateRoads } from '@dev/sample/generateRoads';
import { findRoute } from '@functions/routing/findRoute';
import { getTown, TOWNS } from '@scripts/gazetteer/towns';
import { planScenario } from '@test/builders/planScenario';
import { buildGraph } from '@test/builders/roads';

/** The Gulf of Khambhat reaches this far north. */
const GULF_HEAD_LAT = 22.25;

const roads = generateRoads().features;

it('regression: Surat to Bhavnagar goes around the gulf, not across it', () => {
  const plan = planScenario({ roads, origin: getTown('Surat'), destination: getTown('Bhavnagar') });
  const latitudes = decode(plan.routePolyline).map(([lat]) => lat);
  expect(Math.max(...latitudes)).toBeGreaterThan(GULF_HEAD_LAT);
});

it('finds a route from Ahmedabad to every main town on the sample network', () => {
  const graph = buildGraph(roads);
  const origin = getTown('Ahmedabad');
  expect(TOWNS.filter((destination) => !findRoute(graph, { origin, destination }))).toEqual([]);
});
