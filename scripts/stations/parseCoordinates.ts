import { convert } from 'geo-coordinates-parser';

import { INDIA_BOUNDS, isInBounds } from '@domain/geo/bounds';
import type { Coordinates } from '@domain/geo/coordinates';
import { parseDecimal, toLatinDigits } from '@domain/numberText';

import type { Values } from './columns';
import { RecordError } from './stationRecord';

/** The precision of OpenStreetMap, about 1 cm. */
const DECIMAL_PLACES = 7;
const PAIR_SEPARATORS = [/[;/]|,\s/, ',', /\s+/];
/** All of India is north and east. Without the letters, a swapped pair parses and is reported. */
const HEMISPHERE_PATTERN = /(?<![a-z])[NE](?![a-z])/gi;
/** The library would read "23.030.123", a number with digit grouping, as 23° 3' 0.123". */
const DMS_PATTERN = /\d\s*[°º:d ]\s*\d/i;

/** Reads decimal degrees or degrees-minutes-seconds, and accepts only a point in India. */
export function parseCoordinates(values: Values): Coordinates {
  const text = getPairText(values);
  const bareText = toLatinDigits(text).replace(HEMISPHERE_PATTERN, '').trim();
  const point = parseDecimalPair(bareText) ?? parseDmsPair(bareText);
  if (!point) {
    throw new RecordError(
      `coordinates "${text}" are neither decimal degrees nor degrees-minutes-seconds`,
    );
  }
  if (isInBounds(point, INDIA_BOUNDS)) return point;
  const isSwapped = isInBounds({ lat: point.lng, lng: point.lat }, INDIA_BOUNDS);
  throw new RecordError(
    `latitude ${point.lat} and longitude ${point.lng} are ${isSwapped ? 'swapped' : 'outside India'}`,
  );
}

function getPairText({ lat, lng, coordinates }: Values): string {
  if (lat && lng) return `${lat}; ${lng}`;
  if (coordinates) return coordinates;
  if (!lat && !lng) throw new RecordError('latitude and longitude are missing');
  throw new RecordError(`${lat ? 'longitude' : 'latitude'} is missing`);
}

function parseDecimalPair(text: string): Coordinates | null {
  for (const separator of PAIR_SEPARATORS) {
    const parts = text.split(separator);
    const [lat, lng] = parts.map(parseDecimalDegrees);
    if (parts.length === 2 && lat !== null && lng !== null) return { lat, lng };
  }
  return null;
}

/** Ignores a degree sign and the `'` that marks a cell as text. */
function parseDecimalDegrees(text: string): number | null {
  const degrees = parseDecimal(text.replace(/^[\s']+|[\s°º]+$/g, ''));
  return degrees === null ? null : Number(degrees.toFixed(DECIMAL_PLACES));
}

function parseDmsPair(text: string): Coordinates | null {
  // The library accepts at most three decimals of a second, which is 3 cm.
  const dmsText = text.replace(/([.,]\d{3})\d+(?=["″”])/g, '$1');
  if (!DMS_PATTERN.test(dmsText)) return null;
  try {
    const { decimalLatitude, decimalLongitude } = convert(dmsText, DECIMAL_PLACES);
    return { lat: decimalLatitude, lng: decimalLongitude };
  } catch {
    return null;
  }
}
