import { beforeEach, describe, expect, it } from 'vitest';

import { MAX_STATION_COUNT } from '@domain/stations/station';
import { saveStations } from '@scripts/stations/saveStations';
import { buildStationCreation, buildStationUpdate } from '@test/builders/moderation';
import {
  clearEmulators,
  collections,
  firestore,
  insertStation,
  insertUser,
} from '@test/server/support/database';
import { createTestServer } from '@test/server/support/testServer';

import {
  getOutcomes,
  insertCopies,
  insertCorrection,
  moderationCollections,
  readActions,
  readStation,
} from './moderationData';

const { callFunction } = createTestServer();
let moderator, otherModerator;

beforeEach(async () => {
  await clearEmulators();
  moderator = await insertUser({ role: 'moderator' });
  otherModerator = await insertUser({ role: 'moderator' });
  await insertStation({ externalPlaceId: 'node/1' });
});

const saveStation = (write, caller = moderator) => callFunction('saveStation', write, caller);
const updateStation = (values, caller) => saveStation(buildStationUpdate(values), caller);
const approveCorrection = (correctionId, stationWrite, caller = moderator) =>
  callFunction('approveCorrection', { correctionId, stationWrite }, caller);
const rejectCorrection = (correctionId, caller = moderator) =>
  callFunction('rejectCorrection', { correctionId }, caller);
const countStations = async () => (await collections.stations.count().get()).data().count;
const readCorrectionState = async (correctionId) =>
  (await moderationCollections.corrections.doc(correctionId).get()).get('state');

describe('creating a station', () => {
  it('stores its values without the empty optional ones', async () => {
    const creation = buildStationCreation({ operator: '' });
    await saveStation(creation);
    expect(await readStation(creation.stationId)).toEqual({
      ...buildStationCreation().values,
      source: 'moderator',
      moderatedFields: ['name', 'lat', 'lng', 'status'],
      updatedAt: expect.anything(),
    });
  });

  it('stores one station with the latest values when it is retried after an edit', async () => {
    const creation = buildStationCreation();
    await saveStation(creation);
    await saveStation({ ...creation, values: { ...creation.values, name: 'Edited' } });
    expect(await countStations()).toBe(2);
    expect((await readStation(creation.stationId)).name).toBe('Edited');
  });

  it("never replaces another moderator's station", async () => {
    const creation = buildStationCreation();
    await saveStation(creation, otherModerator);
    await expect(saveStation(creation)).rejects.toMatchObject({ code: 'already-exists' });
  });

  it.each([
    ['a blank name', { name: ' ' }],
    ['swapped coordinates', { lat: 72, lng: 23 }],
  ])('rejects %s', async (_input, values) => {
    const call = saveStation(buildStationCreation(values));
    await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  it('accepts station 12,000 and refuses the next', { timeout: 120_000 }, async () => {
    await insertCopies(collections.stations, MAX_STATION_COUNT - 2, {});
    await saveStation(buildStationCreation());
    await expect(saveStation(buildStationCreation())).rejects.toMatchObject({
      code: 'out-of-range',
    });
  });
});

describe('editing a station', () => {
  it('changes only the sent field, moderatedFields and updatedAt', async () => {
    const { updatedAt: previousUpdatedAt, ...previousFields } = await readStation();
    await updateStation({ name: 'Renamed' });
    const { updatedAt, ...fields } = await readStation();
    expect(fields).toEqual({ ...previousFields, name: 'Renamed', moderatedFields: ['name'] });
    expect(updatedAt.toMillis()).toBeGreaterThan(previousUpdatedAt.toMillis());
  });

  it('removes a cleared optional field and keeps a cleared address', async () => {
    await updateStation({ hours: '', addressText: '' });
    const { hours, addressText } = await readStation();
    expect([hours, addressText]).toEqual([undefined, '']);
  });

  it('survives an import', async () => {
    await updateStation({ name: 'Renamed' });
    const imported = { externalPlaceId: 'node/1', lat: 23.03, lng: 72.57 };
    await saveStations(firestore, [{ ...imported, name: 'Imported', operator: 'Imported Gas' }]);
    expect(await readStation()).toMatchObject({ name: 'Renamed', operator: 'Imported Gas' });
  });

  it('records the moderator and both values once for a repeated call', async () => {
    await updateStation({ hours: '06:00-22:00' });
    await updateStation({ hours: '06:00-22:00' });
    expect(await readActions()).toMatchObject([
      {
        moderatorId: moderator.uid,
        previousValues: { hours: '24/7' },
        values: { hours: '06:00-22:00' },
      },
    ]);
  });

  it('keeps simultaneous edits to different fields', async () => {
    await Promise.all([
      updateStation({ name: 'Renamed' }),
      updateStation({ status: 'closed' }, otherModerator),
    ]);
    expect(await readStation()).toMatchObject({ name: 'Renamed', status: 'closed' });
  });

  it('refuses one of two simultaneous edits to the same field', async () => {
    const calls = [
      updateStation({ name: 'First' }),
      updateStation({ name: 'Second' }, otherModerator),
    ];
    expect(await getOutcomes(calls)).toEqual(['aborted', 'ok']);
  });

  it('answers not-found for an unknown station', async () => {
    const call = saveStation({ ...buildStationUpdate({ name: 'Renamed' }), stationId: 'unknown' });
    await expect(call).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('a correction', () => {
  const closure = buildStationUpdate({ status: 'closed' });

  it('is applied and marked when approved', async () => {
    const correctionId = await insertCorrection();
    await approveCorrection(correctionId, closure);
    expect((await readStation()).status).toBe('closed');
    expect(await readCorrectionState(correctionId)).toBe('approved');
  });

  it('for a new station creates one with source "user"', async () => {
    const creation = buildStationCreation();
    await approveCorrection(await insertCorrection({ kind: 'new_station' }), creation);
    expect((await readStation(creation.stationId)).source).toBe('user');
  });

  it('records the approval and the edit once for a repeated call', async () => {
    const correctionId = await insertCorrection();
    await approveCorrection(correctionId, closure);
    await approveCorrection(correctionId, closure);
    const types = (await readActions()).map(({ type }) => type);
    expect(types.sort()).toEqual(['approve_correction', 'update_station']);
  });

  it('is marked and recorded when rejected', async () => {
    const correctionId = await insertCorrection();
    await rejectCorrection(correctionId);
    expect(await readCorrectionState(correctionId)).toBe('rejected');
    expect(await readActions()).toMatchObject([
      { type: 'reject_correction', moderatorId: moderator.uid },
    ]);
  });

  it('is not applied after another moderator rejected it', async () => {
    const correctionId = await insertCorrection();
    await rejectCorrection(correctionId, otherModerator);
    await expect(approveCorrection(correctionId, closure)).rejects.toMatchObject({
      code: 'already-exists',
    });
    expect((await readStation()).status).toBe('active');
  });

  it('creates one station when two moderators approve it at the same time', async () => {
    const correctionId = await insertCorrection({ kind: 'new_station' });
    const calls = [moderator, otherModerator].map((caller) =>
      approveCorrection(correctionId, buildStationCreation(), caller),
    );
    expect(await getOutcomes(calls)).toEqual(['already-exists', 'ok']);
    expect(await countStations()).toBe(2);
  });

  it('stays pending when its edit conflicts', async () => {
    const correctionId = await insertCorrection();
    await updateStation({ status: 'unverified' }, otherModerator);
    await expect(approveCorrection(correctionId, closure)).rejects.toMatchObject({
      code: 'aborted',
    });
    expect(await readCorrectionState(correctionId)).toBe('pending');
  });

  it('cannot be approved with an edit of another station', async () => {
    const call = approveCorrection(await insertCorrection({ stationId: 'other' }), closure);
    await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

it('regression: two approved corrections to different fields of one station both persist', async () => {
  const locationCorrectionId = await insertCorrection({ kind: 'wrong_location' });
  const hoursCorrectionId = await insertCorrection({ kind: 'other' });
  await approveCorrection(locationCorrectionId, buildStationUpdate({ lat: 23.04, lng: 72.58 }));
  await approveCorrection(
    hoursCorrectionId,
    buildStationUpdate({ hours: '06:00-22:00' }),
    otherModerator,
  );
  expect(await readStation()).toMatchObject({ lat: 23.04, lng: 72.58, hours: '06:00-22:00' });
});
