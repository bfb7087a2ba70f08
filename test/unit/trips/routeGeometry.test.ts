import { expect, it } from 'vitest';

import { isInBounds } from '@domain/geo/bounds';
import { getDistanceKm } from '@domain/geo/coordinates';
import { decodeRoute, getGapPoints, getRouteBounds } from '@domain/trips/routeGeometry';
import { planScenario } from '@test/builders/planScenario';
import { getGridPoint } from '@test/builders/roads';

const ROUTE = [getGridPoint(0), getGridPoint(10), getGridPoint(10, 10)];

function expectPointsNear(points, expectedPoints) {
  expect(points).toHaveLength(expectedPoints.length);
  points.forEach((point, index) =>
    expect(getDistanceKm(point, expectedPoints[index])).toBeLessThan(0.2),
  );
}

it('draws the server’s gap from the last stop to the next station', () => {
  const plan = planScenario({ lengthKm: 400, stations: [{ km: 100 }, { km: 300 }] });
  const points = getGapPoints(decodeRoute(plan.routePolyline), plan.routeDistanceKm, plan.gap);
  expectPointsNear(points, [getGridPoint(100), getGridPoint(300)]);
});

it('follows a bend inside the gap', () => {
  const points = getGapPoints(ROUTE, 20, { fromKm: 5, toKm: 15 });
  expectPointsNear(points, [getGridPoint(5), getGridPoint(10), getGridPoint(10, 5)]);
});

it('scales the gap when the road is twice as long as its polyline', () => {
  const points = getGapPoints(ROUTE, 40, { fromKm: 4, toKm: 12 });
  expectPointsNear(points, [getGridPoint(2), getGridPoint(6)]);
});

it('includes a stop 3 km beside a short route in the bounds', () => {
  expect(isInBounds(getGridPoint(5, -3), getRouteBounds(ROUTE))).toBe(true);
});
