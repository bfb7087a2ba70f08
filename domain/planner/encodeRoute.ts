import { encode } from '@googlemaps/polyline-codec';

import { MAX_POLYLINE_LENGTH } from '@domain/trips/plan';

import { simplifyLine } from './line';
import type { Route } from './route';

/** About 50 m. */
const POLYLINE_TOLERANCE_DEGREES = 0.0005;

/** Encodes `route`, simplified until the result is shorter than `MAX_POLYLINE_LENGTH`. */
export function encodeRoute({ segments }: Route): string {
  const line = [segments[0].start.position, ...segments.map(({ end }) => end.position)];
  for (let tolerance = POLYLINE_TOLERANCE_DEGREES; ; tolerance *= 2) {
    const polyline = encode(simplifyLine(line, tolerance).map(([lng, lat]) => [lat, lng]));
    if (polyline.length < MAX_POLYLINE_LENGTH) return polyline;
  }
}
