import fc from 'fast-check';
import { expect, test } from 'vitest';

import { generateStations } from '@dev/sample/generateStations';
import { getDistanceKm } from '@domain/geo/coordinates';
import { findNearestStations } from '@domain/nearby/nearestStations';
import { buildStationAt, DRIVER_POSITION } from '@test/builders/nearby';

const STATIONS = [buildStationAt('Far', 26), buildStationAt('Near', 1), buildStationAt('Mid', 24)];

function findIds(stations, limits = {}) {
  return findNearestStations(stations, DRIVER_POSITION, limits).map(({ station }) => station.id);
}

test('a distance limit of 25 km returns the stations inside it, nearest first', () => {
  expect(findIds(STATIONS, { maxDistanceKm: 25 })).toEqual(['near', 'mid']);
});

test('a closed station does not count toward maxCount', () => {
  const stations = [...STATIONS, buildStationAt('Closed', 0.5, { status: 'closed' })];
  expect(findIds(stations, { maxCount: 1 })).toEqual(['near']);
});

test('an empty station list gives no result', () => {
  expect(findIds([])).toEqual([]);
});

test('the 20 nearest distances equal those of a linear scan at any position in Gujarat', () => {
  const stations = generateStations();
  const operatingStations = stations.filter(({ status }) => status !== 'closed');
  const degrees = (min, max) =>
    fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
  fc.assert(
    fc.property(fc.record({ lat: degrees(20, 25), lng: degrees(68, 75) }), (position) => {
      const expected = operatingStations
        .map((station) => getDistanceKm(position, station))
        .sort((first, second) => first - second);
      const found = findNearestStations(stations, position, { maxCount: 20 });
      expect(found.map(({ distanceKm }) => distanceKm)).toEqual(expected.slice(0, 20));
    }),
    { seed: 25 },
  );
});
