import Flatbush from 'flatbush';

import { findMinimum } from './findMinimum';
import { createRuler } from './line';
import type { Position } from './line';

interface NearestQuery {
  position: Position;
  maxDistanceKm: number;
  getDistanceKm: (itemIndex: number) => number;
  isAllowed: (itemIndex: number) => boolean;
}

/** Indexes the bounding boxes of `lines`, which must not be empty, enlarged by `bufferKm`. */
export function createSpatialIndex(lines: Position[][], bufferKm = 0): Flatbush {
  const spatialIndex = new Flatbush(lines.length, undefined, Float32Array);
  for (const line of lines) {
    spatialIndex.add(...createRuler(line[0]).bufferBBox(getBoundingBox(line), bufferKm));
  }
  spatialIndex.finish();
  return spatialIndex;
}

/** The index of the nearest allowed item within `maxDistanceKm` of `position`. */
export function findNearestItem(
  spatialIndex: Flatbush,
  { position, maxDistanceKm, getDistanceKm, isAllowed }: NearestQuery,
): number | null {
  const [nearbyItem] = spatialIndex.neighbors(...position, 1, Infinity, isAllowed);
  if (nearbyItem === undefined) return null;
  // The nearest bounding box need not hold the nearest item, but its item bounds the distance.
  const radiusKm = Math.min(getDistanceKm(nearbyItem), maxDistanceKm);
  const bounds = createRuler(position).bufferPoint(position, radiusKm);
  const items = [nearbyItem, ...spatialIndex.search(...bounds, isAllowed)];
  const nearestItem = findMinimum(items, getDistanceKm) ?? nearbyItem;
  return getDistanceKm(nearestItem) <= maxDistanceKm ? nearestItem : null;
}

function getBoundingBox(line: Position[]): [number, number, number, number] {
  const lngs = line.map(([lng]) => lng);
  const lats = line.map(([, lat]) => lat);
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}
