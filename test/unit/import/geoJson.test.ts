import { expect, it } from 'vitest';

import { parseStationFile } from '@scripts/stations/readStationFile';
import { buildPointFeature, formatGeoJson } from '@test/builders/inputFile';

const TAGS = { amenity: 'fuel', name: 'Paldi CNG' };
const RING = [
  [72.569, 23.029],
  [72.571, 23.029],
  [72.571, 23.031],
  [72.569, 23.029],
];

const parseFeatures = (...features) => parseStationFile(formatGeoJson(...features)).stations;
const buildShape = (type, coordinates, id?) =>
  buildPointFeature(TAGS, { id, geometry: { type, coordinates } });

it('maps OpenStreetMap tags to station fields', () => {
  const feature = buildPointFeature({
    ...TAGS,
    '@id': 'node/7',
    'name:gu': 'પાલડી',
    'name:hi': 'पालडी',
    brand: 'Sample Gas',
    opening_hours: '24/7',
    'addr:street': 'Ring Road',
    'addr:city': 'Ahmedabad',
  });
  expect(parseFeatures(feature)).toEqual([
    {
      externalPlaceId: 'node/7',
      name: 'Paldi CNG',
      nameGu: 'પાલડી',
      nameHi: 'पालडी',
      operator: 'Sample Gas',
      hours: '24/7',
      addressText: 'Ring Road, Ahmedabad',
      lat: 23.03,
      lng: 72.57,
    },
  ]);
});

it('reads tags nested in properties.tags', () => {
  expect(parseFeatures(buildPointFeature({ type: 'node', id: 7, tags: TAGS }))).toMatchObject([
    { name: 'Paldi CNG', externalPlaceId: 'node/7' },
  ]);
});

it('does not read area=yes as an address', () => {
  expect(parseFeatures(buildPointFeature({ ...TAGS, area: 'yes' }))[0].addressText).toBeUndefined();
});

it.each([
  ['LineString', RING],
  ['Polygon', [RING]],
  ['MultiPolygon', [[RING]]],
])('positions a %s at its centre', (type, coordinates) => {
  expect(parseFeatures(buildShape(type, coordinates))).toMatchObject([{ lat: 23.03, lng: 72.57 }]);
});

it.each([
  ['n7', 'node/7'],
  ['w7', 'way/7'],
  ['a14', 'way/7'],
  ['a15', 'relation/7'],
  ['way/7', 'way/7'],
])('reads the feature id %s as %s', (id, expectedId) => {
  expect(parseFeatures(buildPointFeature(TAGS, { id }))[0].externalPlaceId).toBe(expectedId);
});

it('prefers @type and @id to a counter id', () => {
  const feature = buildPointFeature({ ...TAGS, '@type': 'node', '@id': 7 }, { id: 1 });
  expect(parseFeatures(feature)[0].externalPlaceId).toBe('node/7');
});

it('imports a closed way once when osmium exports it as a line and an area', () => {
  expect(
    parseFeatures(
      buildShape('LineString', RING, 'w7'),
      buildShape('MultiPolygon', [[RING]], 'a14'),
    ),
  ).toHaveLength(1);
});

it.each([
  { barrier: 'gate' },
  { natural: 'tree' },
  { amenity: 'atm', name: 'ATM' },
  { ...TAGS, 'fuel:cng': 'no' },
])('skips a feature tagged %j', (tags) => {
  expect(
    parseFeatures(buildPointFeature(TAGS, { id: 'n1' }), buildPointFeature(tags, { id: 'n2' })),
  ).toMatchObject([{ externalPlaceId: 'node/1' }]);
});

it('rejects latitude-first coordinates and names the feature', () => {
  expect(() => parseFeatures(buildShape('Point', [23.03, 72.57], 'n7'))).toThrow(
    /^feature 1 \(n7\): .* swapped/,
  );
});

it('rejects a station without a geometry', () => {
  expect(() => parseFeatures(buildPointFeature(TAGS, { geometry: null }))).toThrow(
    'feature 1: geometry is missing',
  );
});

it.each(['{"elements": []}', '{"features": ['])('rejects %s as not GeoJSON', (text) => {
  expect(() => parseStationFile(text)).toThrow('Expected a GeoJSON FeatureCollection');
});
