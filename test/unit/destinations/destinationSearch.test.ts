import { dirname } from 'node:path';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createDestinationFunctions } from '@functions/destinations';
import { createDestinationSearch } from '@functions/destinations/destinationSearch';
import { buildGazetteer, createGazetteer } from '@scripts/gazetteer/buildGazetteer';
import { getTown, TOWNS_AND_LANDMARKS } from '@scripts/gazetteer/towns';
import { buildPointFeature, formatGeoJson, writeInputFile } from '@test/builders/inputFile';

describe('the default gazetteer', () => {
  const searchDestinations = createDestinationSearch(createGazetteer([]));
  const findDestinations = (query, language = 'en') => searchDestinations({ query, language });
  const findFirstName = (query) => findDestinations(query)[0]?.name;

  it.each([
    ['દ્વારકા', 'Dwarka'],
    ['द्वारका', 'Dwarka'],
    ['Dwarka', 'Dwarka'],
    ['Amdavad', 'Ahmedabad'],
    ['Baroda', 'Vadodara'],
    ['rajkott', 'Rajkot'],
  ])('regression: %s finds %s first', (query, expectedName) => {
    expect(findFirstName(query)).toBe(expectedName);
  });

  it.each([
    ['a prefix', 'bhav', 'Bhavnagar'],
    ['a Gujarati prefix', 'રાજ', 'Rajkot'],
    ['a missing letter', 'porbndar', 'Porbandar'],
    ['two swapped letters', 'rakjot', 'Rajkot'],
    ['an extra space', 'Surendra Nagar', 'Surendranagar'],
    ['a later word', 'gir', 'Sasan Gir'],
    ['a trailing word', 'Somnath temple', 'Somnath'],
    ['Gujarati for a town with only a Latin name', 'પેટલાદ', 'Petlad'],
  ])('accepts %s: %s finds %s first', (_description, query, expectedName) => {
    expect(findFirstName(query)).toBe(expectedName);
  });

  it.each(['name', 'nameGu', 'nameHi'])('finds each row of the town table first by %s', (field) => {
    expect(TOWNS_AND_LANDMARKS.filter((town) => findFirstName(town[field]) !== town.name)).toEqual(
      [],
    );
  });

  it('tells the two towns named Mandvi apart by their nearest town', () => {
    expect(findDestinations('Mandvi')).toMatchObject([
      { name: 'Mandvi', nearestTown: { name: 'Bhuj', distanceKm: 56 } },
      { name: 'Mandvi', nearestTown: { name: 'Bardoli', distanceKm: 25 } },
    ]);
  });

  it('lists a main city once, without a nearest town', () => {
    expect(findDestinations('Rajkot')).toEqual([
      { name: 'Rajkot', lat: 22.296, lng: 70.798, nearestTown: null },
    ]);
  });

  it('returns names in the requested language', () => {
    expect(findDestinations('Somnath', 'hi')[0]).toMatchObject({
      name: 'सोमनाथ',
      nearestTown: { name: 'वेरावल' },
    });
  });

  it.each(['?!', '東京', 'qwxtrplk'])('finds nothing for %s', (query) => {
    expect(findDestinations(query)).toEqual([]);
  });

  it('returns at most 8 results for any text', () => {
    const indicCharacter = fc
      .integer({ min: 0x900, max: 0xaff })
      .map((code) => String.fromCodePoint(code));
    const text = fc.oneof(
      fc.string(),
      fc.string({ unit: 'binary' }),
      fc.string({ unit: indicCharacter }),
    );
    fc.assert(
      fc.property(text, (query) => findDestinations(query).length <= 8),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('a gazetteer built with an OpenStreetMap file', () => {
  async function searchBuiltGazetteer(features, data) {
    const destinationsFile = writeInputFile(formatGeoJson(...features));
    const outputDirectory = dirname(destinationsFile);
    const { searchDestinations } = createDestinationFunctions(outputDirectory);
    await buildGazetteer({ destinationsFile, outputDirectory });
    return (await searchDestinations.run({ data })).destinations;
  }
  const village = buildPointFeature({
    place: 'village',
    name: 'Testpura',
    'name:gu': 'ટેસ્ટપુરા',
    alt_name: 'Junagam;Navugam',
  });

  it('finds a village by an alternative name and returns its name:gu', async () => {
    const [destination] = await searchBuiltGazetteer([village], {
      query: 'Navugam',
      language: 'gu',
    });
    expect(destination).toMatchObject({ name: 'ટેસ્ટપુરા', lat: 23.03, lng: 72.57 });
  });

  it('merges a respelled city into the row of the town table', async () => {
    const city = buildPointFeature({ place: 'city', name: 'Ahmadabad' });
    const destinations = await searchBuiltGazetteer([city], { query: 'Ahmadabad', language: 'en' });
    expect(destinations.filter(({ name }) => /^Ahm.dabad$/.test(name))).toMatchObject([
      { lat: getTown('Ahmedabad').lat },
    ]);
  });

  it('rejects a blank query with invalid-argument', async () => {
    await expect(
      searchBuiltGazetteer([village], { query: ' ', language: 'en' }),
    ).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining('query'),
    });
  });

  it('is refused when the file has no destinations', async () => {
    const road = buildPointFeature({ highway: 'primary', name: 'Ring Road' });
    await expect(searchBuiltGazetteer([road], {})).rejects.toThrow(
      'no named feature with a "place" tag',
    );
  });
});
