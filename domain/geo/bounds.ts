import * as z from 'zod';

import { EARTH_RADIUS_M, latitudeSchema, longitudeSchema, toRadians } from './coordinates';
import type { Coordinates } from './coordinates';

const KM_PER_LATITUDE_DEGREE = toRadians(EARTH_RADIUS_M / 1000);

export const boundsSchema = z
  .object({
    south: latitudeSchema,
    west: longitudeSchema,
    north: latitudeSchema,
    east: longitudeSchema,
  })
  .refine(({ south, west, north, east }) => south <= north && west <= east, {
    error: 'expected south <= north and west <= east',
  });

export type Bounds = z.infer<typeof boundsSchema>;

export const GUJARAT_BOUNDS: Bounds = { south: 20.1, west: 68.4, north: 24.7, east: 74.5 };
export const INDIA_BOUNDS: Bounds = { south: 6.5, west: 68, north: 37.1, east: 97.5 };

export function isInBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

/** Limits `bounds` to valid latitudes and longitudes. */
export function clampBounds({ south, west, north, east }: Bounds): Bounds {
  return {
    south: Math.max(south, -90),
    west: Math.max(west, -180),
    north: Math.min(north, 90),
    east: Math.min(east, 180),
  };
}

export function getBoundsAround({ lat, lng }: Coordinates, radiusKm: number): Bounds {
  const latitudeDelta = radiusKm / KM_PER_LATITUDE_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos(toRadians(lat));
  return clampBounds({
    south: lat - latitudeDelta,
    west: lng - longitudeDelta,
    north: lat + latitudeDelta,
    east: lng + longitudeDelta,
  });
}

/** The smallest bounds that contain all `points`, which must not be empty. */
export function getEnclosingBounds(points: readonly Coordinates[]): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lng } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

export function getBoundsCenter({ south, west, north, east }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}
