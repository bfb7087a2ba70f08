import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { generateStations } from '@dev/sample/generateStations';
import { getBoundsAround, GUJARAT_BOUNDS, isInBounds } from '@domain/geo/bounds';
import {
  getClusterStations,
  getExpansionBounds,
  getMapItems,
  isCluster,
  MAX_MARKER_COUNT,
} from '@domain/nearby/clusters';
import {
  containsBounds,
  getBrowsedPosition,
  getLocalBounds,
  getPollBounds,
} from '@domain/nearby/viewport';
import { buildStationAt, DRIVER_POSITION } from '@test/builders/nearby';
import { buildStation, offsetNorth } from '@test/builders/station';

const PHONE_WIDTH_DP = 390;
const CITY_VIEWPORT = getBoundsAround(DRIVER_POSITION, 10);

describe('clusters', () => {
  const denseStations = generateStations(11_000);

  test('any viewport over 11,000 stations has fewer than 150 markers, on a tablet too', () => {
    const stationIndex = fc.nat(denseStations.length - 1);
    const radiusKm = fc.integer({ min: -4, max: 20 }).map((exponent) => 1.5 ** exponent);
    fc.assert(
      fc.property(stationIndex, radiusKm, fc.constantFrom(360, 1280), (index, radius, widthDp) => {
        const viewport = getBoundsAround(denseStations[index], radius);
        expect(getMapItems(denseStations, viewport, widthDp).length).toBeLessThan(MAX_MARKER_COUNT);
      }),
      { seed: 150, numRuns: 300 },
    );
  });

  test('the view of Gujarat accounts for every station that is not closed', () => {
    const shownStations = getMapItems(denseStations, GUJARAT_BOUNDS, PHONE_WIDTH_DP).flatMap(
      (item) => (isCluster(item) ? getClusterStations(denseStations, item) : item),
    );
    const expected = denseStations.filter(({ status }) => status !== 'closed');
    expect(shownStations.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
  });

  function expandCluster(stations) {
    const [cluster] = getMapItems(stations, CITY_VIEWPORT, PHONE_WIDTH_DP);
    return getExpansionBounds(stations, cluster, CITY_VIEWPORT, PHONE_WIDTH_DP);
  }

  test('expanding two stations 150 m apart shows both as pins inside the viewport', () => {
    const stations = [buildStationAt('First', 1), buildStationAt('Second', 1.15)];
    const viewport = expandCluster(stations);
    const items = getMapItems(stations, viewport, PHONE_WIDTH_DP);
    expect(items.filter((item) => isInBounds(item, viewport))).toEqual(stations);
  });

  test('two stations 20 m apart have no expansion bounds', () => {
    expect(expandCluster([buildStationAt('First', 1), buildStationAt('Second', 1.02)])).toBeNull();
  });
});

test('the local view of a driver whose nearest station is 20 km away includes it', () => {
  const station = buildStationAt('Highway', 20);
  expect(isInBounds(station, getLocalBounds([station], DRIVER_POSITION))).toBe(true);
});

test('the local view at a pump leaves out a station 2 km away', () => {
  const distantStation = buildStation({ id: 'distant', ...offsetNorth(DRIVER_POSITION, 2000) });
  const bounds = getLocalBounds([buildStation(DRIVER_POSITION), distantStation], DRIVER_POSITION);
  expect(isInBounds(distantStation, bounds)).toBe(false);
});

test.each([
  ['the whole state', GUJARAT_BOUNDS, null, undefined],
  ["the driver's city", CITY_VIEWPORT, DRIVER_POSITION, undefined],
  ['another city', CITY_VIEWPORT, { lat: 21.2, lng: 72.8 }, DRIVER_POSITION],
])(
  'the browsed position in a view of %s is set only away from the driver',
  (_area, viewport, position, expected) => {
    expect(getBrowsedPosition(viewport, position)).toEqual(expected);
  },
);

describe('getPollBounds', () => {
  const cityPollBounds = getPollBounds(null, CITY_VIEWPORT);

  test('a pan of a tenth of the area keeps the poll bounds', () => {
    const required = getBoundsAround(offsetNorth(DRIVER_POSITION, 2000), 10);
    expect(getPollBounds(cityPollBounds, required)).toBe(cityPollBounds);
  });

  test('a pan of half the area gives bounds that cover the new area', () => {
    const required = getBoundsAround(offsetNorth(DRIVER_POSITION, 10_000), 10);
    expect(containsBounds(getPollBounds(cityPollBounds, required), required)).toBe(true);
  });

  test('zooming from the state to a city shrinks the poll bounds', () => {
    expect(getPollBounds(GUJARAT_BOUNDS, CITY_VIEWPORT)).toEqual(cityPollBounds);
  });
});
