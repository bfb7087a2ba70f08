import { serverTimestamp } from 'firebase/firestore';

import { MAX_STOP_COUNT } from '@domain/trips/plan';

const VEHICLE_FIELDS = { name: 'Ertiga', capacityKg: 9.5, mileageKmPerKg: 20, reservePct: 10 };

export function buildVehicleDocument(overrides = {}) {
  return { ...VEHICLE_FIELDS, userId: 'owner', ...overrides };
}

export function buildCorrectionDocument(overrides = {}) {
  const fields = {
    kind: 'closed',
    stationId: 'ashram-road',
    text: '',
    userId: 'owner',
    state: 'pending',
    createdAt: serverTimestamp(),
    ...overrides,
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

export function buildStops(count) {
  return Array.from({ length: count }, (_, index) => ({
    stationId: `station-${index}`,
    order: index + 1,
    kmFromStart: 60.5 * (index + 1),
    distanceFromRouteKm: 0,
    arrivalFillPct: 18,
    driveMinutes: 55 * (index + 1),
    expectedWaitMinutes: 60,
    expectedWaitSource: 'typical',
    backup: { stationId: `backup-${index}`, kmFromStart: 60 * (index + 1) },
    warnings: [
      'reported_unavailable',
      'earlier_no_gas',
      'low_pressure',
      'closed_on_arrival',
      'unverified',
    ],
  }));
}

/** The default is the trip that needs the most expressions in the rules. */
export function buildTripDocument(overrides = {}) {
  return {
    userId: 'owner',
    createdAt: serverTimestamp(),
    vehicleId: 'vehicle-1',
    vehicle: { ...VEHICLE_FIELDS },
    originName: 'Surat',
    originLat: 21.17,
    originLng: 72.83,
    destName: 'દ્વારકા',
    destLat: 22.24,
    destLng: 68.97,
    startFillPct: 50,
    status: 'feasible',
    strategy: 'least_time',
    routeDistanceKm: 540.2,
    routePolyline: '_p~iF~ps|U',
    driveMinutes: 600,
    avoidsMotorways: false,
    stops: buildStops(MAX_STOP_COUNT),
    isTruncated: false,
    gap: null,
    leastTimeSavingMinutes: 0,
    arrival: {
      fillPct: 40,
      nearestStation: { stationId: 'dwarka', distanceKm: 2.5 },
      canReachNearestStation: true,
    },
    nearestToOrigin: null,
    ...overrides,
  };
}
