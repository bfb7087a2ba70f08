import * as z from 'zod';

import { getBoundsCenter, getEnclosingBounds } from '@domain/geo/bounds';
import type { Coordinates } from '@domain/geo/coordinates';

type Positions = number[] | Positions[];

const positionsSchema: z.ZodType<Positions> = z.union([
  z.array(z.number()).min(2),
  z.array(z.lazy(() => positionsSchema)),
]);

const featureCollectionSchema = z.object({
  features: z.array(
    z.object({
      id: z.coerce.string().optional(),
      geometry: z.object({ coordinates: positionsSchema }).nullable().catch(null),
      properties: z.record(z.string(), z.unknown()).nullish(),
    }),
  ),
});

/** A GeoJSON feature reduced to one point. */
export interface PointFeature {
  id?: string;
  /** The centre of the bounding box, as in Overpass's `out center`. `null` without a geometry. */
  center: Coordinates | null;
  tags: Record<string, string>;
}

export function parsePointFeatures(text: string): PointFeature[] {
  const result = featureCollectionSchema.safeParse(parseJson(text));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(
      `Expected a GeoJSON FeatureCollection. ${issue.path.join('.') || 'root'}: ${issue.message}`,
    );
  }
  return result.data.features.map(({ id, geometry, properties }) => {
    const points = flattenPositions(geometry?.coordinates ?? []);
    const center = points.length > 0 ? getBoundsCenter(getEnclosingBounds(points)) : null;
    return { id, center, tags: toTags(properties ?? {}) };
  });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`Expected a GeoJSON FeatureCollection. ${String(error)}`, { cause: error });
  }
}

function flattenPositions(positions: Positions): Coordinates[] {
  const [lng, lat] = positions;
  if (typeof lng === 'number' && typeof lat === 'number') return [{ lat, lng }];
  return (positions as Positions[]).flatMap(flattenPositions);
}

/** osmium and Overpass Turbo write tags as properties; older converters nest them in `tags`. */
function toTags(properties: Record<string, unknown>): Record<string, string> {
  const nestedTags = typeof properties.tags === 'object' ? properties.tags : null;
  return Object.fromEntries(
    Object.entries({ ...properties, ...nestedTags })
      .filter(([, value]) => typeof value !== 'object')
      .map(([key, value]) => [key, String(value)]),
  );
}
