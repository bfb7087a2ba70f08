import type { Position } from './line';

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

export function roundKm(distanceKm: number): number {
  return Math.round(distanceKm * 10) / 10;
}
