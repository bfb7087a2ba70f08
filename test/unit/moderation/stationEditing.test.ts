import { describe, expect, it } from 'vitest';

import { getBoundsAround, GUJARAT_BOUNDS } from '@domain/geo/bounds';
import {
  findDuplicateStation,
  MODERATOR_DUPLICATE_RADIUS_KM,
} from '@domain/moderation/duplicateStation';
import { getPinPosition } from '@domain/moderation/pinPosition';
import { getMaxLength } from '@domain/moderation/stationTextFields';
import { getConflictingFields, stationWriteSchema } from '@domain/moderation/stationWrite';
import { buildStationUpdate } from '@test/builders/moderation';
import { buildStation, offsetNorth } from '@test/builders/station';

const station = buildStation();

describe('a station update', () => {
  it('holds only the changed fields', () => {
    const { values, previousValues } = buildStationUpdate({ ...station, hours: '' });
    expect([previousValues, values]).toEqual([{ hours: '24/7' }, { hours: '' }]);
  });

  it('omits an empty value for an absent field', () => {
    expect(buildStationUpdate({ nameGu: '' }).values).toEqual({});
  });

  it('holds both coordinates when one changes', () => {
    expect(buildStationUpdate({ ...station, lat: 23.5 }).values).toEqual({ lat: 23.5, lng: 72.57 });
  });

  it('is invalid with a latitude alone', () => {
    const update = { ...buildStationUpdate({}), values: { lat: 23.5 } };
    expect(stationWriteSchema.safeParse(update).success).toBe(false);
  });

  it.each([
    ['another field', { hours: '' }, []],
    ['the name, to the same value', { name: 'Mine' }, []],
    ['the name, to another value', { name: 'Theirs' }, ['name']],
  ])(
    'of the name, after a change of %s (%j), conflicts in %j',
    (_change, change, expectedFields) => {
      const update = buildStationUpdate({ name: 'Mine' });
      expect(getConflictingFields(buildStation(change), update)).toEqual(expectedFields);
    },
  );

  it('that moves the pin north conflicts with a move east', () => {
    const update = buildStationUpdate({ ...station, lat: 23.5 });
    expect(getConflictingFields(buildStation({ lng: 72.6 }), update)).toEqual(['lng']);
  });
});

describe('findDuplicateStation', () => {
  const findDuplicateId = (stations, position, excludedId) =>
    findDuplicateStation(stations, position, MODERATOR_DUPLICATE_RADIUS_KM, excludedId)?.station.id;

  it.each([
    [99, 'ashram-road'],
    [101, undefined],
  ])('at %i m finds %s', (distanceM, expectedId) => {
    expect(findDuplicateId([station], offsetNorth(station, distanceM))).toBe(expectedId);
  });

  it('finds the nearest station, even a closed one', () => {
    const closed = buildStation({ id: 'closed', status: 'closed', ...offsetNorth(station, 60) });
    expect(findDuplicateId([station, closed], offsetNorth(station, 50))).toBe('closed');
  });

  it('skips the station that is being edited', () => {
    expect(findDuplicateId([station], station, station.id)).toBeUndefined();
  });
});

describe('getPinPosition', () => {
  it('returns the centre of a street-level view', () => {
    const expectedPosition = { lat: expect.closeTo(23.03, 6), lng: expect.closeTo(72.57, 6) };
    expect(getPinPosition(getBoundsAround(station, 0.5))).toEqual(expectedPosition);
  });

  it.each([
    ['all of Gujarat', GUJARAT_BOUNDS],
    ['a street outside India', getBoundsAround({ lat: 51.5, lng: 0 }, 0.5)],
  ])('returns null for a view of %s', (_view, bounds) => {
    expect(getPinPosition(bounds)).toBeNull();
  });
});

it('reads the maximum length of a required and of an optional field', () => {
  expect([getMaxLength('name'), getMaxLength('hours')]).toEqual([100, 120]);
});
