import { expect, it } from 'vitest';

import { reopenSavedTrip, toSavedTripFields } from '@domain/trips/savedTrip';
import { planScenario } from '@test/builders/planScenario';
import { buildPlan, buildPlannedTrip, buildSavedTrip, buildStop } from '@test/builders/trip';

it('stores every field of the server’s plan', () => {
  const plan = planScenario({ stations: [{ km: 140 }, { km: 170, status: 'unverified' }] });
  expect(toSavedTripFields(buildPlannedTrip(plan))).toMatchObject(plan);
});

it('drops a plan field that the security rules do not list', () => {
  const trip = buildPlannedTrip(buildPlan({ tollCount: 3 }));
  expect(toSavedTripFields(trip)).not.toHaveProperty('tollCount');
});

it('copies the vehicle’s values without its id', () => {
  expect(toSavedTripFields(buildPlannedTrip()).vehicle).toEqual({
    name: 'Family car',
    capacityKg: 10,
    mileageKmPerKg: 20,
    reservePct: 10,
  });
});

it('reopens with the input and vehicle that were saved', () => {
  const { input, vehicle } = reopenSavedTrip(buildSavedTrip());
  expect(buildPlannedTrip()).toMatchObject({ input, vehicle });
});

it('reopens without the typical wait and warnings of the day it was planned', () => {
  const stops = [buildStop(80, { expectedWaitSource: 'typical', warnings: ['low_pressure'] })];
  expect(reopenSavedTrip(buildSavedTrip({ stops })).plan.stops).toEqual([buildStop(80)]);
});
