import { parsePointFeatures } from '@scripts/pointFeatures';
import type { PointFeature } from '@scripts/pointFeatures';

import { matchHeaders, readValues } from './columns';
import type { Values } from './columns';
import type { RecordList, StationRecord } from './stationRecord';

const OSM_TYPES_BY_INITIAL: Record<string, string> = { n: 'node', w: 'way', r: 'relation' };
/** Overpass writes `node/123`; `osmium export --add-unique-id=type_id` writes `n123`. */
const FEATURE_ID_PATTERN = /^(node\/|way\/|relation\/|[nwra])(\d+)$/;

export function parseGeoJson(text: string): RecordList {
  return { records: parsePointFeatures(text).map(toRecord), warnings: [] };
}

function toRecord({ id, center, tags }: PointFeature, index: number): StationRecord {
  const label = id ? `feature ${index + 1} (${id})` : `feature ${index + 1}`;
  const values = readValues(Object.values(tags), matchHeaders(Object.keys(tags)));
  // In OpenStreetMap, `area=yes` describes the geometry and is no part of an address.
  if (values.area === 'yes') delete values.area;

  if (!isStation(tags, values)) return { label, values: {} };
  if (!center)
    return { label, values, error: 'geometry is missing or has non-numeric coordinates' };
  return {
    label,
    values: { ...values, ...parseFeatureId(id), lat: String(center.lat), lng: String(center.lng) },
  };
}

/** An export also contains the tagged nodes of a station's outline, such as its gates. */
function isStation(tags: Record<string, string>, { sellsCng, name, operator }: Values): boolean {
  if (sellsCng) return true;
  if (tags.amenity) return tags.amenity === 'fuel';
  return Boolean(name ?? operator) || Object.values(tags).every((value) => value === '');
}

function parseFeatureId(id = ''): Values {
  const [, prefix, osmId] = FEATURE_ID_PATTERN.exec(id) ?? [];
  if (!prefix) return {};
  if (prefix !== 'a') return { osmType: OSM_TYPES_BY_INITIAL[prefix[0]], osmId };
  // An area id is twice the id of its way, or twice the id of its relation plus one.
  const areaId = Number(osmId);
  return { osmType: areaId % 2 === 0 ? 'way' : 'relation', osmId: String(Math.floor(areaId / 2)) };
}
