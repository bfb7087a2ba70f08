/** The CSV headers and OpenStreetMap tags of each column, most preferred first. */
const HEADERS_BY_COLUMN = {
  name: [
    'name',
    'name:en',
    'name english',
    'english name',
    'station',
    'pump',
    'outlet',
    'ro',
    'site',
    'title',
    'નામ',
    'સ્ટેશનનું નામ',
    'પંપનું નામ',
    'नाम',
    'स्टेशन का नाम',
    'पंप का नाम',
  ],
  nameGu: ['name:gu', 'name gujarati', 'gujarati name', 'ગુજરાતી નામ'],
  nameHi: ['name:hi', 'name hindi', 'hindi name', 'हिंदी नाम'],
  operator: ['operator', 'brand', 'company', 'cgd company', 'cgd', 'કંપની', 'कंपनी'],
  lat: ['lat', 'latitude', 'lattitude', 'y', 'અક્ષાંશ', 'अक्षांश'],
  lng: ['lng', 'lon', 'long', 'longitude', 'x', 'રેખાંશ', 'देशांतर'],
  coordinates: ['coordinates', 'lat lng', 'lat lon', 'lat long', 'latitude longitude', 'gps'],
  address: ['address', 'address text', 'full address', 'addr:full', 'addr', 'સરનામું', 'पता'],
  street: ['addr:street', 'street', 'road'],
  area: ['addr:suburb', 'area', 'locality', 'વિસ્તાર'],
  city: ['addr:city', 'city', 'town', 'village', 'શહેર', 'ગામ', 'शहर'],
  district: ['addr:district', 'district', 'જિલ્લો', 'जिला'],
  hours: ['opening_hours', 'hours', 'timing', 'timings', 'working hours', 'સમય', 'समय'],
  sellsCng: ['fuel:cng', 'cng', 'cng available'],
  externalId: ['external place id', 'external id', 'place id'],
  osmId: ['osm_id', 'id'],
  osmType: ['osm_type', 'type'],
};

export type Column = keyof typeof HEADERS_BY_COLUMN;

/** The non-empty cells of one record. */
export type Values = Partial<Record<Column, string>>;

export interface HeaderMatch {
  column: Column;
  cellIndex: number;
}

const UNIT_PATTERN = /\(.*\)|\[.*\]/g;
const QUALIFIER_PATTERN = /\b(the|of|in|cng|retail|gps|decimal|degrees|deg|dms|dd)\b/g;
const SUBJECT_PATTERN = /station|pump|outlet|site|\bro\b/g;
const PLACEHOLDER_PATTERN = /^([-–—?]*|#?n\/?a|null|none|nan|unknown|unknown \/ other)$/i;

const COLUMNS_BY_HEADER_KEY = new Map(
  Object.entries(HEADERS_BY_COLUMN).flatMap(([column, headers]) =>
    headers.map((header, rank) => [toHeaderKey(header), { column: column as Column, rank }]),
  ),
);

/** Returns the recognised `headers`, ordered so that a preferred header precedes its synonyms. */
export function matchHeaders(headers: string[]): HeaderMatch[] {
  return headers
    .flatMap((header, cellIndex) => {
      const match = getHeaderKeys(header)
        .map((key) => COLUMNS_BY_HEADER_KEY.get(key))
        .find(Boolean);
      return match ? [{ ...match, cellIndex }] : [];
    })
    .sort((a, b) => a.rank - b.rank);
}

export function readValues(cells: string[], headerMatches: HeaderMatch[]): Values {
  const values: Values = {};
  for (const { column, cellIndex } of headerMatches) {
    const text = (cells[cellIndex] ?? '')
      .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
      .trim()
      .normalize();
    if (!PLACEHOLDER_PATTERN.test(text)) values[column] ??= text;
  }
  return values;
}

/** From the exact header to its core, so that "Name of the CNG Station (2026)" matches "name". */
function getHeaderKeys(header: string): string[] {
  const words = header.toLowerCase().replaceAll('_', ' ').replace(QUALIFIER_PATTERN, '');
  const coreWords = words.replace(UNIT_PATTERN, '');
  return [
    header,
    words.replace(SUBJECT_PATTERN, ''),
    coreWords.replace(SUBJECT_PATTERN, ''),
    coreWords.replace('name', ''),
  ].map(toHeaderKey);
}

function toHeaderKey(header: string): string {
  return header.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}
