import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PLAN_STRATEGIES } from '@domain/trips/plan';
import { planScenario } from '@test/builders/planScenario';

const stationArbitrary = fc.record({
  routePct: fc.noBias(fc.integer({ min: 0, max: 100 })),
  offsetKm: fc.constantFrom(0, 0.5, 1, 2, 2.5),
  waitMinutes: fc.integer({ min: 0, max: 60 }),
  isUnavailable: fc.constantFrom(false, false, false, false, true),
});

// Short ranges make the distances from the route decisive in many cases.
const tripArbitrary = fc
  .record({
    lengthKm: fc.integer({ min: 20, max: 120 }),
    vehicle: fc.record({
      capacityKg: fc.integer({ min: 4, max: 6 }),
      mileageKmPerKg: fc.integer({ min: 8, max: 14 }),
      reservePct: fc.integer({ min: 5, max: 40 }),
    }),
    startFillPct: fc.integer({ min: 30, max: 100 }),
    stations: fc.array(stationArbitrary, { minLength: 4, maxLength: 8 }),
  })
  .map((trip) => ({
    ...trip,
    stations: trip.stations.map((station, index) => {
      const hourlyMinutes = Array(24).fill(station.waitMinutes);
      const latestPumpStatus = station.isUnavailable ? 'closed' : null;
      return {
        ...station,
        id: String(index),
        km: Math.round((trip.lengthKm * station.routePct) / 100),
        estimate: { minutes: station.waitMinutes, latestPumpStatus },
        typicalWaits: { weekday: hourlyMinutes, weekend: hourlyMinutes },
      };
    }),
  }));

function assertForAllTrips(assertTrip) {
  fc.assert(fc.property(tripArbitrary, assertTrip), { seed: 2027, numRuns: 500 });
}

function planWithStations(trip, strategy) {
  const plan = planScenario({ ...trip, strategy });
  return { ...plan, stations: plan.stops.map((stop) => trip.stations[stop.stationId]) };
}

function areLegsInRange({ vehicle, startFillPct }, waypoints) {
  return waypoints.every((waypoint, index) => {
    const previous = waypoints[index - 1] ?? { km: 0, offsetKm: 0 };
    const usablePct = Math.max(0, (index === 0 ? startFillPct : 100) - vehicle.reservePct);
    const legKm = previous.offsetKm + Math.abs(waypoint.km - previous.km) + waypoint.offsetKm;
    return legKm <= (vehicle.capacityKg * vehicle.mileageKmPerKg * usablePct) / 100;
  });
}

const getDestination = (trip) => ({ km: trip.lengthKm, offsetKm: 0 });
const countUnavailable = (stations) => stations.filter((station) => station.isUnavailable).length;
const sumMinutes = (stations) =>
  stations.reduce((sum, { waitMinutes, offsetKm }) => sum + waitMinutes + 5 + 4 * offsetKm, 0);

/** Every subset of the stations that completes the trip with the fewest unavailable stations. */
function enumeratePlans(trip) {
  const plans = [...trip.stations]
    .sort((first, second) => first.km - second.km)
    .reduce((subsets, station) => subsets.flatMap((subset) => [subset, [...subset, station]]), [[]])
    .filter((stations) => areLegsInRange(trip, [...stations, getDestination(trip)]));
  const unavailableCount = Math.min(...plans.map(countUnavailable));
  return plans.filter((stations) => countUnavailable(stations) === unavailableCount);
}

function assertForFeasibleTrips(assertTrip) {
  assertForAllTrips((trip) => {
    const plans = enumeratePlans(trip);
    fc.pre(plans.length > 0);
    assertTrip(trip, plans);
  });
}

describe.each(PLAN_STRATEGIES)('%s on random trips', (strategy) => {
  it('has no leg over the usable range', () => {
    assertForAllTrips((trip) => {
      const { stations, gap } = planWithStations(trip, strategy);
      expect(areLegsInRange(trip, gap ? stations : [...stations, getDestination(trip)])).toBe(true);
    });
  });

  it('is infeasible only when brute force finds no plan', () => {
    assertForAllTrips((trip) => {
      const expectedStatus = enumeratePlans(trip).length > 0 ? 'feasible' : 'infeasible';
      expect(planWithStations(trip, strategy).status).toBe(expectedStatus);
    });
  });

  it('has as few unavailable stations as brute force', () => {
    assertForFeasibleTrips((trip, plans) => {
      const { stations } = planWithStations(trip, strategy);
      expect(countUnavailable(stations)).toBe(countUnavailable(plans[0]));
    });
  });

  it('names only backups that are in range of the previous stop', () => {
    assertForAllTrips((trip) => {
      const { stops, stations } = planWithStations(trip, strategy);
      for (const { order, backup } of stops.filter((stop) => stop.backup)) {
        const waypoints = [...stations.slice(0, order - 1), trip.stations[backup.stationId]];
        expect(areLegsInRange(trip, waypoints)).toBe(true);
      }
    });
  });
});

describe('optimality on random trips', () => {
  it('fewest_stops has the stop count of brute force', () => {
    assertForFeasibleTrips((trip, plans) => {
      const expectedCount = Math.min(...plans.map((stations) => stations.length));
      expect(planWithStations(trip, 'fewest_stops').stops).toHaveLength(expectedCount);
    });
  });

  it('least_time has the minutes of brute force', () => {
    assertForFeasibleTrips((trip, plans) => {
      const { stations } = planWithStations(trip, 'least_time');
      expect(sumMinutes(stations)).toBe(Math.min(...plans.map(sumMinutes)));
    });
  });

  it('least_time is never slower than fewest_stops', () => {
    assertForAllTrips((trip) => {
      expect(sumMinutes(planWithStations(trip, 'least_time').stations)).toBeLessThanOrEqual(
        sumMinutes(planWithStations(trip, 'fewest_stops').stations),
      );
    });
  });
});
