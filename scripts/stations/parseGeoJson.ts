import { parsePointFeatures } from '@scripts/points/pointFeatures';

import { matchHeaders, readValues } from './columns';
import type { Values } from './columns';
import type { StationRecord } from './stationRecord';

const OSM_TYPES_BY_PREFIX: Record<string, string> = { n: 'node', w: 'way', r: 'relation' };
const OTHER_FEATURE_KEYS = ['amenity', 'barrier', 'entrance', 'highway', 'power'];

export function parseGeoJson(text: string): StationRecord[] {
  return parsePointFeatures(text).map(({ id, center, tags }, index) => {
    const values = readValues(Object.values(tags), matchHeaders(Object.keys(tags)));
    return {
      label: id ? `feature ${index + 1} (${id})` : `feature ${index + 1}`,
      values: {
        ...values,
        ...(center && { lat: String(center.lat), lng: String(center.lng) }),
        ...(id && { osmId: expandOsmiumId(id) }),
        ...(!isStation(tags, values) && { sellsCng: 'no' }),
      },
    };
  });
}

/** An export also contains the tagged nodes of a station's outline, such as its gates. */
function isStation(tags: Record<string, string>, values: Values): boolean {
  if (values.sellsCng || tags.amenity === 'fuel') return true;
  return !OTHER_FEATURE_KEYS.some((key) => key in tags);
}

/** Converts the ids of `osmium export --add-unique-id=type_id`, such as `n123`, to `node/123`. */
function expandOsmiumId(id: string): string {
  const [, prefix, digits] = /^([nwra])(\d+)$/.exec(id) ?? [];
  if (!prefix) return id;
  if (prefix !== 'a') return `${OSM_TYPES_BY_PREFIX[prefix]}/${digits}`;
  // An area id is twice the id of its way, or twice the id of its relation plus one.
  const areaId = Number(digits);
  return `${areaId % 2 === 0 ? 'way' : 'relation'}/${Math.floor(areaId / 2)}`;
}
