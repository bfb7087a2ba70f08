import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { describe, expect, it } from 'vitest';

import { generateRoads } from '@dev/sample/generateRoads';
import { ASHRAM_ROAD_STATION, generateStations } from '@dev/sample/generateStations';
import { generateStreets } from '@dev/sample/generateStreets';
import { getAdjacentPairs, getRoadPoints } from '@dev/sample/geometry';
import { GUJARAT_BOUNDS, isInBounds } from '@domain/geo/bounds';
import { getDistanceKm } from '@domain/geo/coordinates';
import { stationFieldsSchema } from '@domain/stations/station';
import { getTown, TOWNS_AND_LANDMARKS } from '@scripts/gazetteer/towns';

const toPointKey = ({ lat, lng }) => `${lat},${lng}`;

describe('the sample roads', () => {
  const graph = createGraph();
  for (const [from, to] of generateRoads().features.map(getRoadPoints).flatMap(getAdjacentPairs)) {
    graph.addNode(toPointKey(from), from);
    graph.addNode(toPointKey(to), to);
    graph.addLink(toPointKey(from), toPointKey(to));
  }
  const pathFinder = aStar(graph, { distance: (from, to) => getDistanceKm(from.data, to.data) });

  function getRoadDistanceKm(fromName, toName) {
    const path = pathFinder.find(toPointKey(getTown(fromName)), toPointKey(getTown(toName)));
    return getAdjacentPairs(path).reduce((sum, [a, b]) => sum + getDistanceKm(a.data, b.data), 0);
  }

  it('connect every other town and landmark to Ahmedabad', () => {
    const names = TOWNS_AND_LANDMARKS.map(({ name }) => name);
    expect(names.filter((name) => getRoadDistanceKm('Ahmedabad', name) === 0)).toEqual([
      'Ahmedabad',
    ]);
  });

  it.each([
    ['Surat', 'Bhavnagar'],
    ['Jamnagar', 'Mundra'],
  ])('go around the gulf between %s and %s', (fromName, toName) => {
    const directDistanceKm = getDistanceKm(getTown(fromName), getTown(toName));
    expect(getRoadDistanceKm(fromName, toName)).toBeGreaterThan(3 * directDistanceKm);
  });
});

it('draws a street within 500 m of Ashram Road', () => {
  const points = generateStreets().features.flatMap(getRoadPoints);
  expect(points.some((point) => getDistanceKm(point, ASHRAM_ROAD_STATION) < 0.5)).toBe(true);
});

describe.each([1100, 11_000])('a sample of %i stations', (count) => {
  const stations = generateStations(count);

  it('is the same on every call', () => {
    expect(generateStations(count)).toEqual(stations);
  });

  it.each(['id', 'name', 'nameGu', 'nameHi'])('has a distinct %s for each station', (field) => {
    expect(new Set(stations.map((station) => station[field])).size).toBe(count);
  });

  it('matches the station schema', () => {
    expect(stations.filter((station) => !stationFieldsSchema.safeParse(station).success)).toEqual(
      [],
    );
  });

  it('lies in Gujarat', () => {
    expect(stations.filter((station) => !isInBounds(station, GUJARAT_BOUNDS))).toEqual([]);
  });

  it('has no other station within 500 m of Ashram Road', () => {
    const neighbours = stations.filter(
      (station) => getDistanceKm(station, ASHRAM_ROAD_STATION) <= 0.5,
    );
    expect(neighbours).toEqual([ASHRAM_ROAD_STATION]);
  });

  it('has one pair that shares coordinates', () => {
    expect(new Set(stations.map(toPointKey)).size).toBe(count - 1);
  });

  it('has every status', () => {
    expect(new Set(stations.map(({ status }) => status))).toEqual(
      new Set(['active', 'unverified', 'closed']),
    );
  });
});
