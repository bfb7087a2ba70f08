import { describe, expect, it } from 'vitest';

import { HOUR_MS } from '@domain/time';
import { getStopIds, planScenario } from '@test/builders/planScenario';
import { buildRoad, getGridPoint } from '@test/builders/roads';
import { NOW } from '@test/builders/time';

const UNAVAILABLE = { minutes: 0, latestPumpStatus: 'no_gas' };

describe('the only station of a trip', () => {
  it.each([
    ['2.9 km from the route', 'feasible', { offsetKm: 2.9 }],
    ['3.1 km from the route', 'infeasible', { offsetKm: 3.1 }],
    ['with status closed', 'infeasible', { status: 'closed' }],
    ['without gas 5 h ago', 'infeasible', { estimate: { noGasReportedAt: NOW - 5 * HOUR_MS } }],
    ['without gas 6 h ago', 'feasible', { estimate: { noGasReportedAt: NOW - 6 * HOUR_MS } }],
    ['reported unavailable', 'feasible', { estimate: UNAVAILABLE }],
  ])('%s makes the trip %s', (_description, expectedStatus, fields) => {
    expect(planScenario({ stations: [{ km: 150, ...fields }] }).status).toBe(expectedStatus);
  });
});

describe('a station reported unavailable', () => {
  it.each(['fewest_stops', 'least_time'])('is avoided by %s at the cost of a stop', (strategy) => {
    const stations = [{ km: 100 }, { km: 150, estimate: UNAVAILABLE }, { km: 200 }];
    expect(getStopIds(planScenario({ stations, strategy }))).toEqual(['km-100', 'km-200']);
  });

  it('is not a stop of a trip that is infeasible even with it', () => {
    const stations = [{ km: 100 }, { km: 150, estimate: UNAVAILABLE }];
    expect(getStopIds(planScenario({ lengthKm: 400, stations }))).toEqual(['km-100']);
  });
});

describe('a motorway with an interchange at 150 km', () => {
  const motorway = [
    buildRoad('0,0 150,0 300,0', { highway: 'motorway' }),
    buildRoad('150,0 150,1', { highway: 'motorway_link', oneway: 'yes' }),
  ];
  const bothRoads = [...motorway, buildRoad('0,0 0,20 300,20 300,0')];
  const trunkStation = { km: 155, offsetKm: 20 };

  it('has no access to a station beside it 10 km from the interchange', () => {
    const plan = planScenario({ roads: motorway, stations: [{ km: 160, offsetKm: 0.2 }] });
    expect(plan.status).toBe('infeasible');
  });

  it('measures a station 2.5 km from the interchange from that interchange', () => {
    const plan = planScenario({ roads: motorway, stations: [{ km: 152, offsetKm: 1.5 }] });
    expect(plan.stops).toMatchObject([{ kmFromStart: 150, distanceFromRouteKm: 2.5 }]);
  });

  it('has no access to a station beside an origin that is on the motorway', () => {
    const stations = [{ km: 130, offsetKm: 1 }];
    const scenario = { roads: motorway, stations, origin: getGridPoint(130), startFillPct: 50 };
    expect(planScenario(scenario).status).toBe('infeasible');
  });

  it('is used when it has a feasible plan', () => {
    const plan = planScenario({ roads: bothRoads, stations: [{ km: 150 }, trunkStation] });
    expect(plan).toMatchObject({ avoidsMotorways: false, routeDistanceKm: 300 });
  });

  it('is avoided when only the other road has a station', () => {
    expect(planScenario({ roads: bothRoads, stations: [trunkStation] })).toMatchObject({
      status: 'feasible',
      avoidsMotorways: true,
      stops: [{ stationId: 'km-155' }],
    });
  });

  it('is avoided when its only station is reported unavailable', () => {
    const stations = [{ km: 150, estimate: UNAVAILABLE }, trunkStation];
    expect(planScenario({ roads: bothRoads, stations }).avoidsMotorways).toBe(true);
  });

  it('is returned with its gap when the other road is infeasible too', () => {
    const plan = planScenario({ roads: bothRoads });
    expect(plan).toMatchObject({ status: 'infeasible', avoidsMotorways: false });
  });
});
