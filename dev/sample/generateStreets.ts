import type { FeatureCollection } from 'geojson';

import { getDistanceKm } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';
import { getTown } from '@scripts/gazetteer/towns';

import { createRoad, movePoint } from './geometry';
import type { Road } from './geometry';
import { createRandom } from './random';
import type { Random } from './random';
import { CITIES } from './roadTables';

const SEED = 7;
const BLOCK_SIZE_KM = 0.55;
const JITTER_KM = 0.16;
const GAP_PROBABILITY = 0.3;
/** Every fourth grid line is an unbroken `tertiary` road. */
const TERTIARY_INTERVAL = 4;

/** Decorative streets of the big cities, for the preview's base map. They are not routable. */
export function generateStreets(): FeatureCollection<Road['geometry'], Road['properties']> {
  const random = createRandom(SEED);
  const features = CITIES.flatMap(({ name, radiusKm }) => {
    const center = getTown(name);
    const rows = createWarpedGrid(center, radiusKm, random);
    const columns = rows.map((_, columnIndex) => rows.map((row) => row[columnIndex]));
    return [...rows, ...columns].flatMap((gridLine, lineIndex) => {
      const points = gridLine.filter((point) => getDistanceKm(center, point) < radiusKm);
      return lineIndex % TERTIARY_INTERVAL === 0
        ? [createRoad('tertiary', points)]
        : splitAtRandomGaps(points, random).map((part) => createRoad('residential', part));
    });
  });
  return {
    type: 'FeatureCollection',
    features: features.filter(({ geometry }) => geometry.coordinates.length > 1),
  };
}

function createWarpedGrid(center: Coordinates, radiusKm: number, random: Random): Coordinates[][] {
  const lineCount = Math.ceil((2 * radiusKm) / BLOCK_SIZE_KM);
  const offsetsKm = Array.from(
    { length: lineCount },
    (_, index) => index * BLOCK_SIZE_KM - radiusKm,
  );
  const bearing = random.getNumber(10, 35);
  return offsetsKm.map((rowKm) =>
    offsetsKm.map((columnKm) => {
      const rowStart = movePoint(center, rowKm + getWarpKm(columnKm, rowKm), bearing);
      const junction = movePoint(rowStart, columnKm + getWarpKm(rowKm, -columnKm), bearing + 90);
      return movePoint(junction, random.getNumber(0, JITTER_KM), random.getNumber(0, 360));
    }),
  );
}

/** A smooth displacement that bends neighbouring grid lines together. */
function getWarpKm(alongKm: number, acrossKm: number): number {
  return 0.5 * Math.sin(0.7 * alongKm + 0.4 * acrossKm);
}

function splitAtRandomGaps(points: Coordinates[], random: Random): Coordinates[][] {
  const parts: Coordinates[][] = [[]];
  for (const point of points) {
    if (random.getBoolean(GAP_PROBABILITY)) parts.push([]);
    parts[parts.length - 1].push(point);
  }
  return parts;
}
