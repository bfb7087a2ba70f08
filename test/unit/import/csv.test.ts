import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { toNewStation } from '@scripts/stations/parseStation';
import { parseStationFile, readStationFile } from '@scripts/stations/readStationFile';
import { writeInputFile } from '@test/builders/inputFile';

const HEADER = 'name,lat,lng';
const PALDI = { name: 'Paldi CNG', lat: 23.03, lng: 72.57 };

const parseLines = (...lines) => parseStationFile(lines.join('\n'));
const parseFirstStation = (...lines) => toNewStation(parseLines(...lines).stations[0]);
const buildRows = (rowCount) =>
  Array.from({ length: rowCount }, (_, index) => `Pump ${index},${20 + index / 2000},72.5`);

describe('the header', () => {
  it.each([
    'name,lat,lon',
    'Station Name,Latitude,Longitude',
    ' NAME , LAT , LONG ',
    'station_name,lat,lng',
    'StationName,GPS Latitude,GPS Longitude',
    'Name of the CNG Station,Latitude (N),Longitude (E)',
    'RO Name,Lat.,Long.',
    'CNG Pump,Y,X',
    'નામ,અક્ષાંશ,રેખાંશ',
    'नाम,अक्षांश,देशांतर',
  ])('"%s" maps to name and coordinates', (header) => {
    expect(parseLines(header, 'Paldi CNG,23.03,72.57').stations).toEqual([PALDI]);
  });

  it('maps "Station Name (Gujarati)" to nameGu', () => {
    const station = parseFirstStation(
      `Station Name (Gujarati),${HEADER}`,
      'પાલડી,Paldi,23.03,72.57',
    );
    expect(station).toMatchObject({ name: 'Paldi', nameGu: 'પાલડી' });
  });

  it('yields a warning for an unknown column', () => {
    const { warnings } = parseLines('Dealer,lat,lng', 'Paldi CNG,23.03,72.57');
    expect(warnings).toEqual([expect.stringContaining('column "Dealer": ignored')]);
  });

  it('is rejected without coordinate columns', () => {
    expect(() => parseLines('name,city', 'Paldi CNG,Ahmedabad')).toThrow(
      '"latitude" and "longitude"',
    );
  });
});

describe('the file layout', () => {
  it.each([
    ['semicolons and decimal commas', 'name;lat;lng\nPaldi CNG;23,03;72,57'],
    ['tabs', 'name\tlat\tlng\nPaldi CNG\t23.03\t72.57'],
    ['title rows', 'CNG stations, Gujarat, 2027\n\nname;lat;lng\nPaldi CNG;23,03;72,57'],
    ['a separator line', 'sep=;\r\nname;lat;lng\r\nPaldi CNG;23.03;72.57'],
    ['mixed line endings and blank rows', `${HEADER}\r\n,,\rPaldi CNG,23.03,72.57\n \n`],
    ['a repeated header', `${HEADER}\n${HEADER}\nPaldi CNG,23.03,72.57`],
    ['a row with only a serial number', `Sr No,${HEADER}\n1,Paldi CNG,23.03,72.57\n2,,,`],
    ['one coordinates column', 'name,Lat/Long\nPaldi CNG,"23.03, 72.57"'],
  ])('can have %s', (_description, text) => {
    expect(parseStationFile(text).stations).toEqual([PALDI]);
  });

  it('can start with a byte order mark', async () => {
    const { stations } = await readStationFile(
      writeInputFile(`\ufeff${HEADER}\nPaldi CNG,23.03,72.57`),
    );
    expect(stations).toEqual([PALDI]);
  });

  it('is rejected in UTF-16, with the format to save as', async () => {
    const filePath = writeInputFile(Buffer.from(`\ufeff${HEADER}`, 'utf16le'));
    await expect(readStationFile(filePath)).rejects.toThrow('"CSV UTF-8"');
  });

  it.each([
    ['', 'is empty'],
    [HEADER, 'no CNG stations'],
    [`${HEADER}\n"Paldi,23.03,72.57`, 'row 2: Quoted field unterminated'],
    [`${HEADER}\nPaldi,23,03,72,57`, 'row 2: has 5 cells but the header has 3'],
  ])('%j is rejected with "%s"', (text, expectedMessage) => {
    expect(() => parseStationFile(text)).toThrow(expectedMessage);
  });
});

describe('coordinates', () => {
  it.each([
    `23°01'48"N,72°34'12"E`,
    '23° 1′ 48.000000″ N,72° 34′ 12.000000″ E',
    `N 23° 01.800',E 72° 34.200'`,
    '23 01 48,72 34 12',
    '23.03° N,72.57° E',
    '૨૩.૦૩,૭૨.૫૭',
  ])('%s read as 23.03, 72.57', (cells) => {
    expect(parseLines(HEADER, `Paldi CNG,${cells}`).stations).toEqual([PALDI]);
  });

  it('in any degrees-minutes-seconds convert to the same decimal degrees', () => {
    const property = fc.property(
      fc.integer({ min: 8, max: 36 }),
      fc.nat(59),
      fc.nat(599),
      (degrees, minutes, tenths) => {
        const { lat } = parseFirstStation(
          HEADER,
          `A,${degrees}°${minutes}'${(tenths / 10).toFixed(1)}"N,72°34'12.0"E`,
        );
        expect(lat).toBeCloseTo(degrees + minutes / 60 + tenths / 36_000, 6);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it.each([
    ['72.57,23.03', 'are swapped'],
    [`72°34'12"E,23°01'48"N`, 'are swapped'],
    ['51.5,-0.12', 'are outside India'],
    ['0,0', 'are outside India'],
    ['N/A,72.57', 'latitude is missing'],
    ['about 23,72.57', 'neither decimal degrees nor'],
    ['23.030.123,72.570.123', 'neither decimal degrees nor'],
    [`23°61'48"N,72°34'12"E`, 'neither decimal degrees nor'],
  ])('%s are rejected with "%s"', (cells, expectedMessage) => {
    expect(() => parseLines(HEADER, `Paldi CNG,${cells}`)).toThrow(expectedMessage);
  });
});

describe('an error', () => {
  it('counts title, blank and multi-line rows as a spreadsheet does', () => {
    const lines = ['Stations', '', HEADER, '"Two\nlines",23.1,72.5', '', 'Swapped,72.57,23.03'];
    expect(() => parseLines(...lines)).toThrow(/^row 6: /);
  });

  it('lists every invalid row', () => {
    expect(() => parseLines(HEADER, 'A,0,0', 'B,23.03,72.57', 'C,,')).toThrow(
      /^row 2: .*\nrow 4: /,
    );
  });

  it('names a field that is too long', () => {
    expect(() => parseLines(HEADER, `${'x'.repeat(101)},23.03,72.57`)).toThrow('row 2: name');
  });
});

describe('a new station', () => {
  it('is unverified, with source places and an empty address', () => {
    expect(parseFirstStation(HEADER, 'Paldi CNG,23.03,72.57')).toEqual({
      ...PALDI,
      addressText: '',
      status: 'unverified',
      source: 'places',
    });
  });

  it.each([
    ['Sample Gas', 'Sample Gas'],
    ['', 'CNG station'],
    ['Unknown / other', 'CNG station'],
  ])('with a blank name and operator "%s" is named "%s"', (operator, expectedName) => {
    expect(parseFirstStation(`${HEADER},operator`, `,23.03,72.57,${operator}`).name).toBe(
      expectedName,
    );
  });

  it('takes its operator from the brand when the operator is blank', () => {
    expect(parseFirstStation('lat,lng,brand,operator', '23.03,72.57,Saras,').operator).toBe(
      'Saras',
    );
  });

  it.each([
    ['Ring Road,Surat,surat', 'Ring Road, Surat'],
    ['Anand Nagar,Anand,', 'Anand Nagar, Anand'],
  ])('with the address cells %s has the address "%s"', (cells, expectedAddress) => {
    const station = parseFirstStation('lat,lng,address,city,district', `23.03,72.57,${cells}`);
    expect(station.addressText).toBe(expectedAddress);
  });

  it.each([
    ['osm_type,osm_id', 'node,123', 'node/123'],
    ['@type,@id', 'way,123.0', 'way/123'],
    ['External ID', 'SG-17', 'SG-17'],
    ['id', '1', undefined],
  ])('with %s = %s has the external id %s', (headers, cells, expectedId) => {
    expect(parseFirstStation(`lat,lng,${headers}`, `23.03,72.57,${cells}`).externalPlaceId).toBe(
      expectedId,
    );
  });
});

it('warns about an id that a spreadsheet has rounded', () => {
  const { warnings } = parseLines('osm_type,osm_id,lat,lng', 'node,1.26E+10,23.03,72.57');
  expect(warnings).toEqual([expect.stringContaining('row 2: id "1.26E+10"')]);
});

describe('repeated rows', () => {
  it('with one name within 30 m become one station', () => {
    expect(parseLines(HEADER, 'Paldi CNG,23.03,72.57', 'PALDI CNG,23.0302,72.57').stations).toEqual(
      [PALDI],
    );
  });

  it('with two names on one point stay two stations', () => {
    expect(parseLines(HEADER, 'Car,23.03,72.57', 'Rickshaw,23.03,72.57').stations).toHaveLength(2);
  });

  it('are rejected when four share one point', () => {
    const rows = ['A', 'B', 'C', 'D'].map((name) => `${name},23.03,72.57`);
    expect(() => parseLines(HEADER, ...rows)).toThrow(
      'row 2, row 3, row 4, row 5: 4 stations share',
    );
  });

  it('are rejected when one id has two positions', () => {
    const lines = ['id,lat,lng', 'node/1,23.03,72.57', 'node/1,22.3,73.2'];
    expect(() => parseLines(...lines)).toThrow('row 3: id "node/1" is also in row 2');
  });
});

describe('the limits', () => {
  it('admit 12,000 stations', () => {
    expect(parseLines(HEADER, ...buildRows(12_000)).stations).toHaveLength(12_000);
  });

  it('reject 12,001 stations', () => {
    expect(() => parseLines(HEADER, ...buildRows(12_001))).toThrow('the limit is 12000');
  });

  it('reject a file over 50 MB', async () => {
    await expect(readStationFile(writeInputFile(Buffer.alloc(50_000_001)))).rejects.toThrow(
      'the limit is 50000000',
    );
  });
});
