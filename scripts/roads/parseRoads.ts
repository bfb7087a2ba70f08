import * as z from 'zod';

import { latitudeSchema, longitudeSchema } from '@domain/geo/coordinates';
import type { Position } from '@domain/planner/line';
import { findRoadClass } from '@functions/routing/roadClasses';

/** Marks the features of the sample network, which must not be deployed. */
const SAMPLE_TAG = 'vaaro:sample';

const FORWARD_VALUES = ['yes', 'true', '1'];
const BACKWARD_VALUES = ['-1', 'reverse'];
const ROUNDABOUT_VALUES = ['roundabout', 'circular'];
const NO_ACCESS_VALUES = ['no', 'private'];

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.object({ type: z.string(), coordinates: z.unknown().optional() }).nullable(),
});
const lineSchema = z.array(z.tuple([longitudeSchema, latitudeSchema], z.number()));
const multiLineSchema = z.array(lineSchema);

type Tags = Record<string, unknown>;
type Geometry = z.infer<typeof featureSchema>['geometry'];

export interface Road {
  /** In the direction of travel when the road is one-way. */
  line: Position[];
  /** An index into `ROAD_CLASSES`. */
  roadClass: number;
  isOneWay: boolean;
  isSample: boolean;
}

/** The roads of a GeoJSON feature with OpenStreetMap tags; none when a car cannot drive on it. */
export function parseRoads(feature: unknown): Road[] {
  const { properties, geometry } = featureSchema.parse(feature);
  const tags = properties ?? {};
  const roadClass = findRoadClass(tags.highway);
  if (roadClass === -1 || !isDrivable(tags)) return [];
  const direction = getDirection(tags);
  return parseLines(geometry).map((line) => ({
    line: direction === 'backward' ? line.reverse() : line,
    roadClass,
    isOneWay: direction !== 'both',
    isSample: SAMPLE_TAG in tags,
  }));
}

function isDrivable(tags: Tags): boolean {
  // The most specific access tag applies.
  const access = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
  return tags.route !== 'ferry' && !NO_ACCESS_VALUES.includes(String(access));
}

function getDirection(tags: Tags): 'forward' | 'backward' | 'both' {
  const isRoundabout = ROUNDABOUT_VALUES.includes(String(tags.junction));
  const oneWay = String(tags.oneway ?? isRoundabout);
  if (FORWARD_VALUES.includes(oneWay)) return 'forward';
  return BACKWARD_VALUES.includes(oneWay) ? 'backward' : 'both';
}

function parseLines(geometry: Geometry): Position[][] {
  if (geometry?.type !== 'LineString' && geometry?.type !== 'MultiLineString') return [];
  const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  const result = multiLineSchema.safeParse(lines);
  if (!result.success) {
    throw new Error('expected coordinates as [longitude, latitude] in degrees (EPSG:4326)');
  }
  return result.data
    .filter((line) => line.length > 1)
    .map((line) => line.map(([lng, lat]) => [lng, lat]));
}
