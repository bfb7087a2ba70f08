import { expect, it } from 'vitest';

import { getHandOff } from '@domain/trips/handOff';
import {
  buildInfeasiblePlan,
  buildPlan,
  buildPlannedTrip,
  buildRouteStation,
  buildTruncatedPlan,
  DWARKA,
  SURAT,
  TRUNCATED_STOP_KMS,
} from '@test/builders/trip';

function getPlanHandOff(plan, stations) {
  return getHandOff(
    buildPlannedTrip(plan),
    new Map(stations.map((station) => [station.id, station])),
  );
}

it('passes the stops of a feasible plan as waypoints, in route order', () => {
  const [first, second] = [buildRouteStation(80), buildRouteStation(250)];
  expect(getPlanHandOff(buildPlan(), [second, first]).directions).toEqual({
    origin: SURAT,
    destination: DWARKA,
    waypoints: [first, second],
    avoidsMotorways: false,
  });
});

it('ends a truncated plan at stop 8', () => {
  const stations = TRUNCATED_STOP_KMS.map((kmFromStart) => buildRouteStation(kmFromStart));
  expect(getPlanHandOff(buildTruncatedPlan(), stations).directions).toMatchObject({
    destination: stations[7],
    waypoints: stations.slice(0, 7),
  });
});

it.each([false, true])(
  'gives no directions for an infeasible plan (isTruncated: %s)',
  (isTruncated) => {
    const plan = buildInfeasiblePlan({ isTruncated });
    expect(getPlanHandOff(plan, [buildRouteStation(80)])).toEqual({ status: 'infeasible' });
  },
);

it('gives no directions while a stop’s station is missing', () => {
  expect(getPlanHandOff(buildPlan(), [buildRouteStation(80)])).toEqual({
    status: 'stop_not_synced',
  });
});

it('names a closed stop instead of giving directions', () => {
  const station = buildRouteStation(250, { status: 'closed' });
  expect(getPlanHandOff(buildPlan(), [buildRouteStation(80), station])).toEqual({
    status: 'stop_closed',
    station,
  });
});
