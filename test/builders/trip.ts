import { encode } from '@googlemaps/polyline-codec';

import type { PlannedStop, TripPlan } from '@domain/trips/plan';
import type { PlannedTrip, TripInput } from '@domain/trips/plannedTrip';
import { toSavedTripFields, type SavedTrip } from '@domain/trips/savedTrip';
import type { Vehicle } from '@domain/trips/vehicle';

import { buildStation, offsetNorth } from './station';
import { NOW } from './time';

/** The fixture route runs 400 km due north. */
export function getRoutePoint(kmFromStart) {
  return offsetNorth({ lat: 21, lng: 72 }, kmFromStart * 1000);
}

/** The point as a Google Maps link writes it. */
export function formatRoutePoint(kmFromStart) {
  const { lat, lng } = getRoutePoint(kmFromStart);
  return `${Number(lat.toFixed(6))},${lng}`;
}

export const SURAT = { name: 'Surat', ...getRoutePoint(0), nearestTown: null };
export const DWARKA = { name: 'Dwarka', ...getRoutePoint(400), nearestTown: null };

/** The station `km-80`, named "Pump 80", for a `kmFromStart` of 80. */
export function buildRouteStation(kmFromStart, overrides = {}) {
  const names = { id: `km-${kmFromStart}`, name: `Pump ${kmFromStart}` };
  return buildStation({ ...names, ...getRoutePoint(kmFromStart), ...overrides });
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: 'family-car',
    name: 'Family car',
    capacityKg: 10,
    mileageKmPerKg: 20,
    reservePct: 10,
    ...overrides,
  };
}

export function buildStop(kmFromStart, overrides: Partial<PlannedStop> = {}): PlannedStop {
  return {
    stationId: `km-${kmFromStart}`,
    order: 1,
    kmFromStart,
    distanceFromRouteKm: 0,
    arrivalFillPct: 12,
    driveMinutes: kmFromStart,
    expectedWaitMinutes: 15,
    expectedWaitSource: 'default',
    backup: null,
    warnings: [],
    ...overrides,
  };
}

/** By default a feasible plan with stops at 80 km and 250 km. */
export function buildPlan({
  stops = [buildStop(80), buildStop(250)],
  ...overrides
} = {}): TripPlan {
  return {
    status: 'feasible',
    strategy: 'fewest_stops',
    routeDistanceKm: 400,
    routePolyline: encode([SURAT, DWARKA]),
    driveMinutes: 400,
    avoidsMotorways: false,
    stops: stops.map((stop, index) => ({ ...stop, order: index + 1 })),
    isTruncated: false,
    gap: null,
    leastTimeSavingMinutes: 0,
    arrival: {
      fillPct: 25,
      nearestStation: { stationId: 'km-402', distanceKm: 2.4 },
      canReachNearestStation: true,
    },
    nearestToOrigin: null,
    ...overrides,
  };
}

/** No station for the 200 km after the stop at 80 km, with 180 km usable. */
export function buildInfeasiblePlan(overrides = {}) {
  const gap = { fromKm: 80, toKm: 280, shortfallKm: 20 };
  return buildPlan({
    status: 'infeasible',
    stops: [buildStop(80)],
    gap,
    arrival: null,
    ...overrides,
  });
}

export const TRUNCATED_STOP_KMS = [40, 80, 120, 160, 200, 240, 280, 320];

export function buildTruncatedPlan() {
  const stops = TRUNCATED_STOP_KMS.map((kmFromStart) => buildStop(kmFromStart));
  return buildPlan({ stops, isTruncated: true, arrival: null });
}

export function buildTripInput(overrides: Partial<TripInput> = {}): TripInput {
  return {
    tripId: 'trip-1',
    origin: SURAT,
    destination: DWARKA,
    startFillPct: 50,
    strategy: 'fewest_stops',
    ...overrides,
  };
}

export function buildPlannedTrip(plan = buildPlan()): PlannedTrip {
  return { input: buildTripInput(), vehicle: buildVehicle(), plan };
}

export function buildSavedTrip(overrides: Partial<SavedTrip> = {}): SavedTrip {
  return { ...toSavedTripFields(buildPlannedTrip()), id: 'trip-1', createdAt: NOW, ...overrides };
}
