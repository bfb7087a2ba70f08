import { decode } from '@googlemaps/polyline-codec';
import CheapRuler from 'cheap-ruler';

import { getBoundsAround, getEnclosingBounds } from '@domain/geo/bounds';
import type { Bounds } from '@domain/geo/bounds';
import { getDistanceKm, type Coordinates } from '@domain/geo/coordinates';

import type { RouteGap } from './plan';

/** Wider than the 3 km within which a stop lies. */
const MIN_MARGIN_KM = 5;

/** The share of a route's diagonal that keeps its markers clear of the map's edges. */
const MARGIN_RATIO = 0.08;

export function decodeRoute(routePolyline: string): Coordinates[] {
  return decode(routePolyline).map(([lat, lng]) => ({ lat, lng }));
}

/** Bounds that contain `route` and every stop beside it. */
export function getRouteBounds(route: readonly Coordinates[]): Bounds {
  const { south, west, north, east } = getEnclosingBounds(route);
  const diagonalKm = getDistanceKm({ lat: south, lng: west }, { lat: north, lng: east });
  const marginKm = Math.max(MIN_MARGIN_KM, diagonalKm * MARGIN_RATIO);
  const southWest = getBoundsAround({ lat: south, lng: west }, marginKm);
  const northEast = getBoundsAround({ lat: north, lng: east }, marginKm);
  return { ...southWest, north: northEast.north, east: northEast.east };
}

export function getGapPoints(
  route: readonly Coordinates[],
  routeDistanceKm: number,
  gap: RouteGap,
): Coordinates[] {
  const line = route.map(({ lat, lng }): [number, number] => [lng, lat]);
  const ruler = new CheapRuler(route[0].lat);
  // The polyline is simplified, so it is shorter than the road that `gap` is measured along.
  const scale = ruler.lineDistance(line) / routeDistanceKm;
  return ruler
    .lineSliceAlong(gap.fromKm * scale, gap.toKm * scale, line)
    .map(([lng, lat]) => ({ lat, lng }));
}
