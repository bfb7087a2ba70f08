import { beforeAll, expect, it } from 'vitest';

import { readStationCache, writeStationCache } from '@/lib/storage/stationCache';
import { generateStations } from '@dev/sample/generateStations';
import { MAX_STATION_COUNT } from '@domain/stations/station';
import { NOW } from '@test/builders/time';
import { createFakeStorage } from '@test/fakes/fakeStorage';

const MEGABYTE = 1_000_000;
const FIRESTORE_ID_LENGTH = 20;

const storage = createFakeStorage();
const stations = generateStations(MAX_STATION_COUNT).map((station) => ({
  ...station,
  id: station.id.padEnd(FIRESTORE_ID_LENGTH, '_'),
  updatedAt: NOW,
}));

function getValueSizes() {
  return [...storage.values.values()].map((value) => Buffer.byteLength(value));
}

beforeAll(() => writeStationCache(storage, { stations, syncedAt: NOW }));

it('reads back 12,000 stations unchanged', async () => {
  expect(await readStationCache(storage)).toEqual({ stations, syncedAt: NOW });
});

it("keeps each value of 12,000 stations under Android's 2 MB limit", () => {
  expect(Math.max(...getValueSizes())).toBeLessThan(2 * MEGABYTE);
});

it("leaves 2 of Android's 6 MB free with 12,000 stations", () => {
  const totalSize = getValueSizes().reduce((sum, size) => sum + size);
  expect(totalSize).toBeLessThan(4 * MEGABYTE);
});
