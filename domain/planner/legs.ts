import { getRangeKm, getUsableRangeKm } from '@domain/trips/vehicle';
import type { VehicleSpec } from '@domain/trips/vehicle';

/** Absorbs floating-point error, so that a leg exactly as long as the usable range fits. */
const TOLERANCE_KM = 1e-6;

/** An end of a leg: the origin, a station or the destination. */
export interface Waypoint {
  kmFromStart: number;
  distanceFromRouteKm: number;
}

export interface Tank {
  vehicle: VehicleSpec;
  startFillPct: number;
}

/** Compared by identity: a station at kilometre 0 is a different waypoint. */
export const ORIGIN: Waypoint = { kmFromStart: 0, distanceFromRouteKm: 0 };

/** The length of a leg, including the distance from the route at both of its ends. */
export function getLegKm(from: Waypoint, to: Waypoint): number {
  const routeKm = Math.abs(to.kmFromStart - from.kmFromStart);
  return from.distanceFromRouteKm + routeKm + to.distanceFromRouteKm;
}

/** The route kilometre at which a vehicle that leaves `waypoint` reaches its reserve. */
export function getReachKm(tank: Tank, waypoint: Waypoint): number {
  const usableRangeKm = getUsableRangeKm(tank.vehicle, getDepartureFillPct(tank, waypoint));
  return waypoint.kmFromStart - waypoint.distanceFromRouteKm + usableRangeKm;
}

/** The lowest `getReachKm` with which a vehicle arrives at `waypoint`. */
export function getRequiredReachKm(waypoint: Waypoint): number {
  return waypoint.kmFromStart + waypoint.distanceFromRouteKm;
}

/** Whether the leg fits the usable range, given that `to` is not before `from`. */
export function canReach(tank: Tank, from: Waypoint, to: Waypoint): boolean {
  return getRequiredReachKm(to) <= getReachKm(tank, from) + TOLERANCE_KM;
}

export function getArrivalFillPct(tank: Tank, from: Waypoint, to: Waypoint): number {
  const consumedPct = (100 * getLegKm(from, to)) / getRangeKm(tank.vehicle, 100);
  return getDepartureFillPct(tank, from) - consumedPct;
}

function getDepartureFillPct(tank: Tank, waypoint: Waypoint): number {
  return waypoint === ORIGIN ? tank.startFillPct : 100;
}
