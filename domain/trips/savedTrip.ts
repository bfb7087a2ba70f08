import * as z from 'zod';

import { WAIT_SOURCES } from '@domain/estimates/expectedWait';

import { PLAN_STRATEGIES, STOP_WARNINGS } from './plan';
import type { PlannedStop } from './plan';
import type { PlannedTrip } from './plannedTrip';
import { vehicleFieldsSchema } from './vehicle';

/** This many trips with the longest polyline fit in one AsyncStorage value (2 MB on Android). */
export const MAX_SAVED_TRIP_COUNT = 20;

const stopSchema = z.object({
  stationId: z.string(),
  order: z.number(),
  kmFromStart: z.number(),
  distanceFromRouteKm: z.number(),
  arrivalFillPct: z.number(),
  driveMinutes: z.number(),
  expectedWaitMinutes: z.number(),
  expectedWaitSource: z.enum(WAIT_SOURCES),
  backup: z.object({ stationId: z.string(), kmFromStart: z.number() }).nullable(),
  warnings: z.array(z.enum(STOP_WARNINGS)),
});

const nearestStationSchema = z.object({ stationId: z.string(), distanceKm: z.number() });

const arrivalSchema = z.object({
  fillPct: z.number(),
  nearestStation: nearestStationSchema.nullable(),
  canReachNearestStation: z.boolean(),
});

const savedTripFieldsSchema = z.object({
  /** `null` for a preset or an unsaved vehicle. */
  vehicleId: z.string().nullable(),
  /** A copy, so that the trip opens after the vehicle is edited or deleted. */
  vehicle: vehicleFieldsSchema,
  /** `null` when the origin was the driver's location. */
  originName: z.string().nullable(),
  originLat: z.number(),
  originLng: z.number(),
  destName: z.string(),
  destLat: z.number(),
  destLng: z.number(),
  startFillPct: z.number(),

  status: z.enum(['feasible', 'infeasible']),
  strategy: z.enum(PLAN_STRATEGIES),
  routeDistanceKm: z.number(),
  routePolyline: z.string(),
  driveMinutes: z.number(),
  avoidsMotorways: z.boolean(),
  stops: z.array(stopSchema),
  isTruncated: z.boolean(),
  gap: z.object({ fromKm: z.number(), toKm: z.number(), shortfallKm: z.number() }).nullable(),
  leastTimeSavingMinutes: z.number(),
  arrival: arrivalSchema.nullable(),
  nearestToOrigin: nearestStationSchema.nullable(),
});

export const savedTripSchema = savedTripFieldsSchema.extend({
  id: z.string(),
  createdAt: z.number(),
});

/** `trips/{id}` holds these fields, `userId` and a server timestamp `createdAt`. */
export type SavedTripFields = z.infer<typeof savedTripFieldsSchema>;

export type SavedTrip = z.infer<typeof savedTripSchema>;

export function toSavedTripFields({ input, vehicle, plan }: PlannedTrip): SavedTripFields {
  const { origin, destination, startFillPct } = input;
  // Parsing drops the fields that the security rules reject, such as the vehicle's id.
  return savedTripFieldsSchema.parse({
    ...plan,
    vehicleId: vehicle.id,
    vehicle,
    originName: origin.name,
    originLat: origin.lat,
    originLng: origin.lng,
    destName: destination.name,
    destLat: destination.lat,
    destLng: destination.lng,
    startFillPct,
  } satisfies SavedTripFields);
}

export function reopenSavedTrip(trip: SavedTrip): PlannedTrip {
  return {
    input: {
      tripId: trip.id,
      origin: { name: trip.originName, lat: trip.originLat, lng: trip.originLng },
      destination: { name: trip.destName, lat: trip.destLat, lng: trip.destLng },
      startFillPct: trip.startFillPct,
      strategy: trip.strategy,
    },
    vehicle: { ...trip.vehicle, id: trip.vehicleId },
    plan: { ...trip, stops: trip.stops.map(removeForecast) },
  };
}

/** A stop's expected wait and warnings held only for the departure time that was planned. */
function removeForecast(stop: PlannedStop): PlannedStop {
  return { ...stop, expectedWaitSource: 'default', warnings: [] };
}
