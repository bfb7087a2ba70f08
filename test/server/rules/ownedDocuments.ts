import { serverTimestamp } from 'firebase/firestore';

import { MAX_STOP_COUNT } from '@domain/trips/plan';
import { toSavedTripFields } from '@domain/trips/savedTrip';
import { buildPlan, buildPlannedTrip, buildStop, buildVehicle } from '@test/builders/trip';

export function buildVehicleDocument(overrides = {}) {
  const { id, ...fields } = buildVehicle();
  return { ...fields, userId: 'owner', ...overrides };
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

/** Each stop has a backup and every warning. */
export function buildStops(count) {
  return Array.from({ length: count }, (_, index) =>
    buildStop(45 * (index + 1), {
      order: index + 1,
      backup: { stationId: `backup-${index}`, kmFromStart: 44.5 * (index + 1) },
      warnings: [
        'reported_unavailable',
        'earlier_no_gas',
        'low_pressure',
        'closed_on_arrival',
        'unverified',
      ],
    }),
  );
}

/** The app's own document for the trip that needs the most expressions in the rules. */
export function buildTripDocument(overrides = {}) {
  const plan = buildPlan({ stops: buildStops(MAX_STOP_COUNT) });
  const fields = toSavedTripFields(buildPlannedTrip(plan));
  return { ...fields, userId: 'owner', createdAt: serverTimestamp(), ...overrides };
}
