import * as z from 'zod';

export const EARTH_RADIUS_M = 6_371_008.8;

/** Approximate ratio of road distance to great-circle distance where no route is known. */
export const ROAD_DISTANCE_FACTOR = 1.3;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

export type Coordinates = z.infer<typeof coordinatesSchema>;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return getDistanceM(from, to) / 1000;
}
