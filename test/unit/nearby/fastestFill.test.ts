import { describe, expect, test } from 'vitest';

import { rankByFillTime } from '@domain/nearby/fastestFill';
import { filterStations } from '@domain/nearby/filters';
import { findNearestStations } from '@domain/nearby/nearestStations';
import { getRecommendation } from '@domain/nearby/recommendation';
import { buildStationAt, DRIVER_POSITION } from '@test/builders/nearby';
import { buildEstimate } from '@test/builders/report';
import { NOW } from '@test/builders/time';

/** Their drives take 3 and 8 min. */
const NEAR = buildStationAt('Near', 1);
const FAR = buildStationAt('Far', 3);

function buildScenario({ stations = [NEAR, FAR], estimates = {}, typical = {}, now = NOW }) {
  const estimatesByStationId = Object.fromEntries(
    Object.entries(estimates).map(([id, fields]) => [
      id,
      buildEstimate({ stationId: id, ...fields }),
    ]),
  );
  const snapshot = { estimatesByStationId, typicalMinutesByStationId: typical, now };
  return { stations, nearbyStations: findNearestStations(stations, DRIVER_POSITION, {}), snapshot };
}

describe('rankByFillTime', () => {
  function rankStations(options) {
    const { nearbyStations, snapshot } = buildScenario(options);
    return rankByFillTime(nearbyStations.reverse(), snapshot);
  }

  test('a further station with a much shorter wait ranks first', () => {
    const ranking = rankStations({ estimates: { near: { minutes: 30 }, far: { minutes: 5 } } });
    expect(ranking).toMatchObject([
      { station: FAR, totalMinutes: 13 },
      { station: NEAR, totalMinutes: 33 },
    ]);
  });

  test('equal totals list the nearer station first', () => {
    const ranking = rankStations({ estimates: { near: { minutes: 10 }, far: { minutes: 5 } } });
    expect(ranking).toMatchObject([
      { station: NEAR, totalMinutes: 13 },
      { station: FAR, totalMinutes: 13 },
    ]);
  });

  test.each([
    ['live', 3, { estimates: { near: { minutes: 0 } }, typical: { near: 20 } }],
    ['typical', 23, { typical: { near: 20 } }],
    ['default', 18, {}],
  ])('a 3 min drive with a %s wait totals %i min', (waitSource, totalMinutes, waits) => {
    expect(rankStations({ stations: [NEAR], ...waits })).toMatchObject([
      { waitSource, totalMinutes },
    ]);
  });
});

describe('getRecommendation', () => {
  function recommendStation({ accuracyM = 20, ...options }) {
    const { nearbyStations, snapshot } = buildScenario(options);
    return getRecommendation(nearbyStations, accuracyM, snapshot);
  }

  test.each([
    ['has no gas', { noGasReportedAt: NOW }, '24/7'],
    ['has one no-gas report', { latestPumpStatus: 'no_gas' }, '24/7'],
    ['is reported closed', { latestPumpStatus: 'closed' }, '24/7'],
    ['is outside its hours', {}, '12:00-22:00'],
    ['closes during the drive', {}, '06:00-09:32'],
  ])('a 0 min station that %s is not recommended', (_reason, estimate, hours) => {
    const stations = [{ ...NEAR, hours }, FAR];
    const estimates = { near: { minutes: 0, ...estimate }, far: { minutes: 45 } };
    expect(recommendStation({ stations, estimates })).toMatchObject({
      kind: 'fastest',
      station: FAR,
    });
  });

  test('without any wait data, the nearest station is offered', () => {
    expect(recommendStation({})).toMatchObject({ kind: 'nearest', station: NEAR });
  });

  test('when the only station has no gas, none is offered', () => {
    const estimates = { near: { noGasReportedAt: NOW } };
    expect(recommendStation({ stations: [NEAR], estimates })).toEqual({ kind: 'noneAvailable' });
  });

  test.each([
    [0.29, 100, 'atPump'],
    [0.31, 20, 'nearest'],
    [0.1, 2000, 'nearest'],
    [0.1, null, 'nearest'],
  ])('a station %f km away with accuracy %s m gives %s', (distanceKm, accuracyM, kind) => {
    const stations = [buildStationAt('Near', distanceKm)];
    expect(recommendStation({ stations, accuracyM }).kind).toBe(kind);
  });
});

describe('filterStations', () => {
  function applyFilters(filters, { favoriteIds = [], ...options }) {
    const { stations, snapshot } = buildScenario(options);
    return filterStations(stations, filters, { ...snapshot, favoriteIds });
  }

  test('"under 10 min" keeps 9 min and drops 10 min', () => {
    const estimates = { near: { minutes: 9 }, far: { minutes: 10 } };
    expect(applyFilters(['shortWait'], { estimates })).toEqual([NEAR]);
  });

  test('"under 10 min" drops a 0 min station with one no-gas report', () => {
    const estimates = { near: { minutes: 0, latestPumpStatus: 'no_gas' } };
    expect(applyFilters(['shortWait'], { estimates })).toEqual([]);
  });

  test('"under 10 min" ignores typical waits', () => {
    expect(applyFilters(['shortWait'], { typical: { near: 5 } })).toEqual([]);
  });

  test('two filters keep only the stations that pass both', () => {
    const options = {
      estimates: { near: { minutes: 5 }, far: { minutes: 5 } },
      favoriteIds: ['far'],
    };
    expect(applyFilters(['shortWait', 'favorite'], options)).toEqual([FAR]);
  });

  test('"open now" drops a station whose hours are unknown', () => {
    const stations = [{ ...NEAR, hours: undefined }, FAR];
    expect(applyFilters(['openNow'], { stations })).toEqual([FAR]);
  });

  test('regression: "open now" drops Mo-Sa 06:00-22:00; Su off on a Sunday', () => {
    const stations = [{ ...NEAR, hours: 'Mo-Sa 06:00-22:00; Su off' }, FAR];
    const now = Date.parse('2027-01-10T10:00:00+05:30');
    expect(applyFilters(['openNow'], { stations, now })).toEqual([FAR]);
  });
});
