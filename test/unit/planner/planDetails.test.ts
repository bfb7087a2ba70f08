import { decode } from '@googlemaps/polyline-codec';
import { describe, expect, it } from 'vitest';

import { HOUR_MS } from '@domain/time';
import { MAX_POLYLINE_LENGTH } from '@domain/trips/plan';
import { planScenario } from '@test/builders/planScenario';
import { buildRoad, getGridPoint } from '@test/builders/roads';
import { NOW } from '@test/builders/time';

const planFirstStop = (stations, lengthKm = 200) => planScenario({ lengthKm, stations }).stops[0];

describe('a stop', () => {
  it('at 140 km on a trunk road is reached after 120 min with 30% gas', () => {
    expect(planFirstStop([{ km: 140 }])).toMatchObject({ driveMinutes: 120, arrivalFillPct: 30 });
  });

  it.each([
    [[], {}],
    [['reported_unavailable'], { estimate: { latestPumpStatus: 'closed' } }],
    [['earlier_no_gas'], { estimate: { noGasReportedAt: NOW - 7 * HOUR_MS } }],
    [['low_pressure'], { estimate: { latestPressure: 'low' } }],
    [['closed_on_arrival'], { hours: '06:00-11:00' }],
    [[], { hours: '11:00-22:00' }],
    [[], { hours: 'mornings' }],
    [['unverified'], { status: 'unverified' }],
  ])('reached at 11:30 has warnings %j given %j', (expectedWarnings, fields) => {
    expect(planFirstStop([{ km: 140, ...fields }]).warnings).toEqual(expectedWarnings);
  });
});

describe('the expected wait', () => {
  // The typical wait equals the hour, and the trip starts at 09:30 on a weekday.
  const typicalWaits = { weekday: Array.from({ length: 24 }, (_, hour) => hour), weekend: [] };
  const estimate = { minutes: 40 };

  it.each([
    [
      'is the live estimate after a drive of 60 min',
      { km: 70, estimate, typicalWaits },
      40,
      'live',
    ],
    [
      'is that of the arrival hour after 120 min',
      { km: 140, estimate, typicalWaits },
      11,
      'typical',
    ],
    ['is the typical wait without an estimate', { km: 70, typicalWaits }, 10, 'typical'],
    ['is 15 min after 120 min without a typical wait', { km: 140, estimate }, 15, 'default'],
  ])('%s', (_description, station, expectedWaitMinutes, expectedWaitSource) => {
    expect(planFirstStop([station])).toMatchObject({ expectedWaitMinutes, expectedWaitSource });
  });
});

describe('the backup of a stop at 170 km', () => {
  const planBackup = (stations) => planFirstStop([{ km: 170 }, ...stations], 300).backup;

  it('is the nearest other reachable station', () => {
    expect(planBackup([{ km: 125 }, { km: 150 }])).toEqual({
      stationId: 'km-150',
      kmFromStart: 150,
    });
  });

  it.each([
    ['beyond the usable range', { km: 181 }],
    ['reported unavailable', { km: 150, estimate: { latestPumpStatus: 'closed' } }],
    ['closed on arrival', { km: 150, hours: '18:00-22:00' }],
  ])('is null when the other station is %s', (_description, station) => {
    expect(planBackup([station])).toBeNull();
  });

  it('is a station that reaches the destination rather than a nearer one that does not', () => {
    const stations = [{ km: 168 }, { km: 170, estimate: { minutes: 0 } }, { km: 178 }];
    expect(planFirstStop(stations, 350).backup.stationId).toBe('km-178');
  });
});

describe('the arrival with 20 km of gas', () => {
  const planArrival = (stations) => planScenario({ lengthKm: 180, stations }).arrival;

  it('can reach a station 13 km away by road', () => {
    expect(planArrival([{ km: 190 }])).toEqual({
      fillPct: 10,
      nearestStation: { stationId: 'km-190', distanceKm: 13 },
      canReachNearestStation: true,
    });
  });

  it('cannot reach a station 26 km away by road', () => {
    expect(planArrival([{ km: 200 }]).canReachNearestStation).toBe(false);
  });

  it.each([
    { status: 'closed' },
    { estimate: { noGasReportedAt: NOW } },
    { estimate: { latestPumpStatus: 'no_gas' } },
  ])('has no nearest station when the only one has %j', (fields) => {
    expect(planArrival([{ km: 190, ...fields }]).nearestStation).toBeNull();
  });
});

describe('the polyline', () => {
  it('runs from the origin by the road to the destination', () => {
    const points = [getGridPoint(5, 5), getGridPoint(5), getGridPoint(50), getGridPoint(50, -5)];
    const plan = planScenario({ origin: points[0], destination: points[3] });
    expect(decode(plan.routePolyline)).toEqual(
      points.map(({ lat, lng }) => [expect.closeTo(lat, 4), expect.closeTo(lng, 4)]),
    );
  });

  it('stays under the length limit for a road with 12,000 bends', () => {
    const bends = Array.from({ length: 12_000 }, (_, index) => [
      index / 10,
      20 * Math.sin(index / 500) + (index % 2) * 0.2,
    ]);
    const plan = planScenario({ lengthKm: 1200, roads: [buildRoad(bends.join(' '))] });
    expect(plan.routePolyline.length).toBeLessThan(MAX_POLYLINE_LENGTH);
  });
});
