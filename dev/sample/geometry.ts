import CheapRuler from 'cheap-ruler';
import type { Feature, LineString } from 'geojson';

import { getDistanceKm } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';

import type { Random } from './random';

export type Road = Feature<LineString, Record<string, string>>;

const GUJARAT_LATITUDE = 22.5;
const ruler = new CheapRuler(GUJARAT_LATITUDE, 'kilometers');

const CURVE_HARMONICS = [1, 2, 3, 5, 8, 13];
const CURVE_AMPLITUDE_RATIO = 0.07;
const MIN_SEGMENT_COUNT = 12;
const SEGMENTS_PER_HALF_WAVE = 4;

/** Rounds to about 1 m, so that roads which meet have equal coordinates. */
function toCoordinates([lng, lat]: number[]): Coordinates {
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

/** `bearing` is in degrees clockwise from north. */
export function movePoint(
  { lat, lng }: Coordinates,
  distanceKm: number,
  bearing: number,
): Coordinates {
  return toCoordinates(ruler.destination([lng, lat], distanceKm, bearing));
}

export function interpolatePoint(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return toCoordinates([
    from.lng + (to.lng - from.lng) * fraction,
    from.lat + (to.lat - from.lat) * fraction,
  ]);
}

/** A line from `from` to `to`, displaced sideways by sine waves that are zero at both ends. */
export function createCurve(from: Coordinates, to: Coordinates, random: Random): Coordinates[] {
  const lengthKm = getDistanceKm(from, to);
  const sideBearing = ruler.bearing([from.lng, from.lat], [to.lng, to.lat]) + 90;
  const segmentCount = MIN_SEGMENT_COUNT + Math.round(lengthKm);
  const waves = CURVE_HARMONICS.filter(
    (harmonic) => harmonic * SEGMENTS_PER_HALF_WAVE <= segmentCount,
  ).map((harmonic) => ({
    harmonic,
    amplitudeKm: (random.getNumber(-1, 1) * CURVE_AMPLITUDE_RATIO * lengthKm) / harmonic,
  }));
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const fraction = index / segmentCount;
    const offsetKm = waves.reduce(
      (sum, { harmonic, amplitudeKm }) =>
        sum + amplitudeKm * Math.sin(harmonic * Math.PI * fraction),
      0,
    );
    return movePoint(interpolatePoint(from, to, fraction), offsetKm, sideBearing);
  });
}

/** The tag `vaaro:sample` makes `build:functions` refuse a graph built from these roads. */
export function createRoad(highway: string, points: Coordinates[]): Road {
  return {
    type: 'Feature',
    properties: { highway, oneway: 'no', 'vaaro:sample': 'yes' },
    geometry: { type: 'LineString', coordinates: points.map(({ lat, lng }) => [lng, lat]) },
  };
}

export function getRoadPoints(road: Road): Coordinates[] {
  return road.geometry.coordinates.map(toCoordinates);
}

export function findNearest<Point extends Coordinates>(
  points: Point[],
  target: Coordinates,
): Point {
  const distances = points.map(({ lat, lng }) =>
    ruler.distance([lng, lat], [target.lng, target.lat]),
  );
  return points[distances.indexOf(Math.min(...distances))];
}

export function getAdjacentPairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index], item]);
}
