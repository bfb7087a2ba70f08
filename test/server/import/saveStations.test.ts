import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { saveStations } from '@scripts/stations/saveStations';
import { offsetNorth } from '@test/builders/station';
import { clearEmulators, collections, firestore } from '@test/server/support/database';

// A small limit keeps the test of the collection size quick.
vi.mock('@domain/stations/station', async (importOriginal) => ({
  ...(await importOriginal()),
  MAX_STATION_COUNT: 2,
}));

const PALDI = { name: 'Paldi CNG', hours: '24/7', lat: 23.03, lng: 72.57 };
const PALDI_NODE = { ...PALDI, externalPlaceId: 'node/1' };

const importStations = (...stations) => saveStations(firestore, stations);
const readStations = async () =>
  (await collections.stations.get()).docs.map((document) => document.data());

async function moderateStation(fields) {
  const [document] = (await collections.stations.get()).docs;
  await document.ref.update({ ...fields, moderatedFields: Object.keys(fields) });
}

beforeEach(clearEmulators);

describe('a second import', () => {
  it.each([
    ['the same id, moved 5 km', PALDI_NODE, { ...PALDI_NODE, ...offsetNorth(PALDI, 5000) }],
    ['no id, moved 29 m', PALDI_NODE, { ...PALDI, ...offsetNorth(PALDI, 29) }],
    ['an id that the stored station lacks', PALDI, PALDI_NODE],
  ])('updates the station for a row with %s', async (_description, first, second) => {
    await importStations(first);
    expect(await importStations(second)).toEqual({
      createdCount: 0,
      updatedCount: 1,
      unchangedCount: 0,
    });
    expect(await readStations()).toMatchObject([second]);
  });

  it.each([
    ['no id, 31 m away', { ...PALDI, ...offsetNorth(PALDI, 31) }],
    ['another id on the same point', { ...PALDI, externalPlaceId: 'node/2' }],
  ])('creates a station for a row with %s', async (_description, second) => {
    await importStations(PALDI_NODE);
    await importStations(second);
    expect(await readStations()).toHaveLength(2);
  });

  it('leaves an unchanged station and its updatedAt as they are', async () => {
    await importStations(PALDI);
    const expectedStations = await readStations();
    await importStations(PALDI);
    expect(await readStations()).toEqual(expectedStations);
  });

  it('advances updatedAt of a changed station', async () => {
    await importStations(PALDI);
    const [before] = await readStations();
    await importStations({ ...PALDI, hours: '06:00-22:00' });
    const [after] = await readStations();
    expect(after.updatedAt.toMillis()).toBeGreaterThan(before.updatedAt.toMillis());
  });

  it('matches two stations on one point by name, in any order', async () => {
    const neighbour = { ...PALDI, name: 'Rickshaw CNG' };
    await importStations(PALDI, neighbour);
    expect(await importStations(neighbour, PALDI)).toMatchObject({ unchangedCount: 2 });
  });

  it('keeps stored values where the file is blank', async () => {
    await importStations(PALDI);
    await importStations({ lat: PALDI.lat, lng: PALDI.lng, name: undefined });
    expect(await readStations()).toMatchObject([PALDI]);
  });

  it('writes nothing when the collection would exceed the station limit', async () => {
    await importStations(PALDI);
    await expect(importStations(offsetNorth(PALDI, 100), offsetNorth(PALDI, 200))).rejects.toThrow(
      'limit of 2',
    );
    expect(await readStations()).toHaveLength(1);
  });
});

describe("a moderator's edit", () => {
  beforeEach(async () => {
    await importStations(PALDI);
  });

  it('to the name survives an import that updates the hours', async () => {
    await moderateStation({ name: 'Corrected' });
    await importStations({ ...PALDI, hours: '06:00-22:00' });
    expect(await readStations()).toMatchObject([{ name: 'Corrected', hours: '06:00-22:00' }]);
  });

  it('that closes the station survives', async () => {
    await moderateStation({ status: 'closed' });
    await importStations(PALDI_NODE);
    expect(await readStations()).toMatchObject([{ status: 'closed' }]);
  });

  it('that moves a station without an id by 500 m causes no duplicate', async () => {
    const position = offsetNorth(PALDI, 500);
    await moderateStation(position);
    await importStations(PALDI);
    expect(await readStations()).toMatchObject([position]);
  });

  it('made during an import stops the import and survives', async () => {
    const batch = firestore.batch();
    const commitBatch = batch.commit.bind(batch);
    batch.commit = () => moderateStation({ name: 'Corrected' }).then(commitBatch);
    const batchSpy = vi.spyOn(firestore, 'batch').mockReturnValueOnce(batch);
    onTestFinished(() => batchSpy.mockRestore());

    await expect(importStations({ ...PALDI, name: 'Renamed' })).rejects.toThrow(
      'Run the import again',
    );
    expect(await readStations()).toMatchObject([{ name: 'Corrected' }]);
  });
});
