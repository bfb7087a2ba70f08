import { describe, expect, it } from 'vitest';

import { getStopIds, planScenario } from '@test/builders/planScenario';
import { getGridPoint } from '@test/builders/roads';

const planStopIds = (scenario) => getStopIds(planScenario(scenario));
const buildQueue = (km, minutes, offsetKm = 0) => ({ km, offsetKm, estimate: { minutes } });
const buildChain = (count) =>
  Array.from({ length: count }, (_, index) => ({ km: 150 * (index + 1) }));

describe('legs', () => {
  it('plans no stop for a trip exactly as long as the usable range', () => {
    const plan = planScenario({ lengthKm: 180, stations: [{ km: 90 }] });
    expect(plan).toMatchObject({ status: 'feasible', stops: [], gap: null });
  });

  it('limits the first leg to 80 km at 50% fill', () => {
    const stations = [{ km: 80 }, { km: 81 }];
    expect(planStopIds({ lengthKm: 200, startFillPct: 50, stations })).toEqual(['km-80']);
  });

  it('counts the distance from the route in the leg to a station', () => {
    const stations = [{ km: 150 }, { km: 179, offsetKm: 2 }];
    expect(planStopIds({ stations })).toEqual(['km-150']);
  });

  it('counts the distance from the route in the leg from a station', () => {
    expect(planScenario({ stations: [{ km: 121, offsetKm: 2 }] }).gap.shortfallKm).toBe(1);
  });

  it('counts 13 km in the first leg for an origin 10 km from the road', () => {
    const plan = planScenario({
      origin: getGridPoint(0, 10),
      stations: [{ km: 150 }, { km: 170 }],
    });
    expect(plan.stops).toMatchObject([{ stationId: 'km-150', kmFromStart: 163 }]);
  });
});

describe('fewest_stops', () => {
  it('takes the furthest reachable station', () => {
    expect(planStopIds({ stations: [{ km: 130 }, { km: 175 }, { km: 185 }] })).toEqual(['km-175']);
  });

  it('prefers a lower wait 10 km before the furthest station', () => {
    expect(planStopIds({ stations: [buildQueue(165, 5), buildQueue(175, 30)] })).toEqual([
      'km-165',
    ]);
  });

  it('ignores a lower wait 11 km before the furthest station', () => {
    expect(planStopIds({ stations: [buildQueue(164, 5), buildQueue(175, 30)] })).toEqual([
      'km-175',
    ]);
  });

  it.each([
    [14, 'km-170'],
    [15, 'km-175'],
  ])('compares a %i min wait with no estimate further on and takes %s', (minutes, expectedId) => {
    expect(planStopIds({ stations: [buildQueue(170, minutes), { km: 175 }] })).toEqual([
      expectedId,
    ]);
  });

  it('ignores a lower wait that would add a stop', () => {
    const stations = [buildQueue(168, 0), buildQueue(175, 60), { km: 300 }];
    expect(planStopIds({ lengthKm: 350, stations })).toEqual(['km-175']);
  });

  it('passes over the furthest station when its detour would create a gap', () => {
    const stations = [{ km: 174 }, buildQueue(175, 0, 2.5)];
    expect(planStopIds({ lengthKm: 354, stations })).toEqual(['km-174']);
  });
});

describe('least_time', () => {
  const stations = [buildQueue(20, 0), buildQueue(60, 45), { km: 190 }];
  const scenario = { lengthKm: 230, startFillPct: 50, stations };

  it('takes two short stops over one with a 45 min wait', () => {
    expect(planStopIds({ ...scenario, strategy: 'least_time' })).toEqual(['km-20', 'km-190']);
  });

  it.each(['fewest_stops', 'least_time'])('reports its 25 min saving under %s', (strategy) => {
    expect(planScenario({ ...scenario, strategy }).leastTimeSavingMinutes).toBe(25);
  });

  it('takes a 9 min wait on the route over no wait 2.5 km from it', () => {
    const stations = [buildQueue(40, 9), buildQueue(50, 0, 2.5)];
    expect(planStopIds({ lengthKm: 200, strategy: 'least_time', stations })).toEqual(['km-40']);
  });
});

describe('gaps', () => {
  const gapScenario = { lengthKm: 400, stations: [{ km: 100 }, { km: 300 }] };

  it('regression: a 200 km gap with 180 km usable is infeasible and 20 km short', () => {
    expect(planScenario(gapScenario)).toMatchObject({
      status: 'infeasible',
      gap: { fromKm: 100, toKm: 300, shortfallKm: 20 },
      arrival: null,
      nearestToOrigin: null,
    });
  });

  it('returns the stops up to the gap', () => {
    expect(planStopIds(gapScenario)).toEqual(['km-100']);
  });

  it('reports the whole route as the gap when there are no stations', () => {
    expect(planScenario({}).gap).toEqual({ fromKm: 0, toKm: 300, shortfallKm: 120 });
  });

  it.each([10, 0])('points to the nearest station, off the route too, at %i%% fill', (fillPct) => {
    const plan = planScenario({ startFillPct: fillPct, stations: [{ km: -10 }, { km: 40 }] });
    expect(plan).toMatchObject({
      gap: { fromKm: 0, toKm: 40, shortfallKm: 40 },
      nearestToOrigin: { stationId: 'km--10', distanceKm: 13 },
    });
  });
});

describe('truncation', () => {
  it('returns all stops of a trip that needs 8', () => {
    const plan = planScenario({ lengthKm: 1350, stations: buildChain(8) });
    expect(plan).toMatchObject({ isTruncated: false, stops: { length: 8 } });
  });

  it('returns the first 8 stops and no arrival for a trip that needs 9', () => {
    expect(planScenario({ lengthKm: 1500, stations: buildChain(9) })).toMatchObject({
      status: 'feasible',
      isTruncated: true,
      stops: buildChain(8).map(({ km }, index) => ({ order: index + 1, kmFromStart: km })),
      arrival: null,
    });
  });
});
