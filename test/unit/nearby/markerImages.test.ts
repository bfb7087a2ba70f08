import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';

import { getClusterMarkerImage, getStationMarkerImage } from '@/lib/map/markerImage';
import { MAX_WAIT_MINUTES, PUMP_STATUSES } from '@domain/reports/report';
import { MAX_STATION_COUNT } from '@domain/stations/station';
import { buildEstimate } from '@test/builders/report';

function findMissingImages(images) {
  return [...new Set(images)].filter((image) => !existsSync(`assets/pins/${image}@3x.png`));
}

test.each(PUMP_STATUSES)('every wait with pump status %s has a picture', (latestPumpStatus) => {
  const images = Array.from({ length: MAX_WAIT_MINUTES + 1 }, (_, minutes) =>
    getStationMarkerImage(buildEstimate({ minutes, latestPumpStatus })),
  );
  expect(findMissingImages(images)).toEqual([]);
});

test('every cluster size has a picture', () => {
  const images = Array.from({ length: MAX_STATION_COUNT }, (_, index) =>
    getClusterMarkerImage(index + 2),
  );
  expect(findMissingImages(images)).toEqual([]);
});

test.each([
  [9, 'cluster-9'],
  [19, 'cluster-10'],
  [12_000, 'cluster-500'],
])('a cluster of %i stations uses %s', (stationCount, expectedImage) => {
  expect(getClusterMarkerImage(stationCount)).toBe(expectedImage);
});
