import * as z from 'zod';

import type { WaitSource } from '@domain/estimates/expectedWait';
import { coordinatesSchema } from '@domain/geo/coordinates';

import { vehicleSpecSchema } from './vehicle';

export const MAX_STOP_COUNT = 8;
export const MAX_POLYLINE_LENGTH = 40_000;

export const PLAN_STRATEGIES = ['fewest_stops', 'least_time'] as const;

export type PlanStrategy = (typeof PLAN_STRATEGIES)[number];

export const planRequestSchema = z.object({
  origin: coordinatesSchema,
  destination: coordinatesSchema,
  vehicle: vehicleSpecSchema,
  startFillPct: z.int().min(0).max(100),
  strategy: z.enum(PLAN_STRATEGIES).optional(),
});

export type PlanRequest = z.infer<typeof planRequestSchema>;

export const STOP_WARNINGS = [
  'reported_unavailable',
  'earlier_no_gas',
  'low_pressure',
  'closed_on_arrival',
  'unverified',
] as const;

export type StopWarning = (typeof STOP_WARNINGS)[number];

export interface PlannedStop {
  stationId: string;
  /** 1 for the first stop. */
  order: number;
  kmFromStart: number;
  distanceFromRouteKm: number;
  arrivalFillPct: number;
  /** Driving time from the origin, without earlier stops. */
  driveMinutes: number;
  expectedWaitMinutes: number;
  expectedWaitSource: WaitSource;
  /** Another station that is reachable on the leg that ends at this stop. */
  backup: { stationId: string; kmFromStart: number } | null;
  warnings: StopWarning[];
}

export interface RouteGap {
  fromKm: number;
  toKm: number;
  shortfallKm: number;
}

export interface NearestStation {
  stationId: string;
  /** Approximate road distance. */
  distanceKm: number;
}

export interface Arrival {
  fillPct: number;
  nearestStation: NearestStation | null;
  canReachNearestStation: boolean;
}

export interface TripPlan {
  status: 'feasible' | 'infeasible';
  strategy: PlanStrategy;
  routeDistanceKm: number;
  /** Encoded polyline, precision 5, from the origin to the destination. */
  routePolyline: string;
  driveMinutes: number;
  avoidsMotorways: boolean;
  stops: PlannedStop[];
  isTruncated: boolean;
  gap: RouteGap | null;
  /** Minutes that `least_time` saves over `fewest_stops`, whichever strategy was requested. */
  leastTimeSavingMinutes: number;
  /** `null` when the plan is infeasible or truncated. */
  arrival: Arrival | null;
  /** Set when the first leg is the gap, which includes a start at or below the reserve. */
  nearestToOrigin: NearestStation | null;
}
