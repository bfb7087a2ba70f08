import { encode } from '@googlemaps/polyline-codec';

import { MAX_POLYLINE_LENGTH } from '@domain/trips/plan';

import { simplifyLine } from './line';
import type { Position } from './line';

/** The speed off the road graph: to and from a station, the origin or the destination. */
export const LOCAL_SPEED_KMH = 30;

/** About 50 m. */
const POLYLINE_TOLERANCE_DEGREES = 0.0005;

export interface RoutePoint {
  position: Position;
  kmFromStart: number;
  driveMinutes: number;
  /** Whether a vehicle can leave a motorway at this point. */
  isInterchange: boolean;
}

export interface RouteSegment {
  start: RoutePoint;
  end: RoutePoint;
  isMotorway: boolean;
}

export interface Route {
  /** Consecutive straight segments from the origin to the destination; never empty. */
  segments: RouteSegment[];
  distanceKm: number;
  driveMinutes: number;
  avoidsMotorways: boolean;
}

export function getDriveMinutes(distanceKm: number, speedKmh: number): number {
  return (distanceKm / speedKmh) * 60;
}

export function roundKm(distanceKm: number): number {
  return Math.round(distanceKm * 10) / 10;
}

/** Encodes `route`, simplified until the result is shorter than `MAX_POLYLINE_LENGTH`. */
export function encodeRoute({ segments }: Route): string {
  const line = [segments[0].start.position, ...segments.map(({ end }) => end.position)];
  for (let tolerance = POLYLINE_TOLERANCE_DEGREES; ; tolerance *= 2) {
    const polyline = encode(simplifyLine(line, tolerance).map(([lng, lat]) => [lat, lng]));
    if (polyline.length < MAX_POLYLINE_LENGTH) return polyline;
  }
}
