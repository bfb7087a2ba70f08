import fc from 'fast-check';
import { expect, it } from 'vitest';

import { boundsSchema, getBoundsAround, getEnclosingBounds, isInBounds } from '@domain/geo/bounds';
import { getDistanceKm } from '@domain/geo/coordinates';

const gujaratPoint = fc.record({
  lat: fc.double({ min: 20, max: 25, noNaN: true }),
  lng: fc.double({ min: 68, max: 75, noNaN: true }),
});

it('measures one degree of latitude as 111.2 km', () => {
  expect(getDistanceKm({ lat: 22, lng: 72 }, { lat: 23, lng: 72 })).toBeCloseTo(111.2, 1);
});

it('measures one degree of longitude at 60° north as half of that', () => {
  expect(getDistanceKm({ lat: 60, lng: 72 }, { lat: 60, lng: 73 })).toBeCloseTo(55.6, 1);
});

it('includes every point within the radius in the bounds around a centre', () => {
  const property = fc.property(gujaratPoint, gujaratPoint, (center, point) => {
    const radiusKm = getDistanceKm(center, point) * 1.001 + 0.001;
    expect(isInBounds(point, getBoundsAround(center, radiusKm))).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});

it('includes every point in their enclosing bounds', () => {
  const property = fc.property(fc.array(gujaratPoint, { minLength: 1 }), (points) => {
    const bounds = getEnclosingBounds(points);
    expect(points.filter((point) => !isInBounds(point, bounds))).toEqual([]);
  });
  fc.assert(property, { seed: 2 });
});

it('rejects bounds whose south is above their north', () => {
  expect(boundsSchema.safeParse({ south: 23, west: 72, north: 22, east: 73 }).success).toBe(false);
});
