import { expect, test } from 'vitest';

import { searchStations } from '@domain/nearby/searchStations';
import { buildStationAt, DRIVER_POSITION } from '@test/builders/nearby';

const STATIONS = [
  buildStationAt('Navrangpura CNG', 9, { nameGu: 'નવરંગપુરા CNG', nameHi: 'नवरंगपुरा CNG' }),
  buildStationAt('Shreeji Petroleum', 7),
  buildStationAt('Gujarat Gas', 5),
  buildStationAt('Lake View', 1, { operator: 'Kesar Energy', addressText: 'Road 4, Navrangpura' }),
];

function findNames(query, stations = STATIONS) {
  return searchStations(stations, query, DRIVER_POSITION).map(({ name }) => name);
}

test.each([
  ['  NAVRANG ', 'Navrangpura CNG'],
  ['નવર', 'Navrangpura CNG'],
  ['नवरंगपुरा', 'Navrangpura CNG'],
  ['શ્રીજી', 'Shreeji Petroleum'],
  ['श्रीजी', 'Shreeji Petroleum'],
  ['sriji', 'Shreeji Petroleum'],
  ['petroleum shreeji', 'Shreeji Petroleum'],
  ['શ્રીજી સીએનજી પંપ', 'Shreeji Petroleum'],
  ['ગુજરાત ગેસ', 'Gujarat Gas'],
  ['gujrat', 'Gujarat Gas'],
  ['kesar', 'Lake View'],
  ['cng', 'Navrangpura CNG'],
])('"%s" finds %s first', (query, expectedName) => {
  expect(findNames(query)[0]).toBe(expectedName);
});

test.each(['', ' - ', '*', '[a-z]+', '🚕', 'shreeji lake'])('"%s" finds nothing', (query) => {
  expect(findNames(query)).toEqual([]);
});

test('a match in the name precedes a nearer match in the address', () => {
  expect(findNames('navrangpura')).toEqual(['Navrangpura CNG', 'Lake View']);
});

test('30 matches return the nearest 20 in order', () => {
  const stations = Array.from({ length: 30 }, (_, index) =>
    buildStationAt(`Tarang ${index}`, index),
  );
  const expected = stations.slice(0, 20).map(({ name }) => name);
  expect(findNames('tarang', stations.reverse())).toEqual(expected);
});
