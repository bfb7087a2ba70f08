import {
  getBoundsAround,
  getBoundsCenter,
  GUJARAT_BOUNDS,
  INDIA_BOUNDS,
  isInBounds,
} from '@domain/geo/bounds';
import type { Bounds } from '@domain/geo/bounds';
import { getDistanceKm, getDistanceM } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';

const VIEW_RADIUS_KM = 0.2;
/** In a wider view, a fingertip covers more than the distance from which a report is accepted. */
const MAX_VIEW_RADIUS_KM = 1.5;
/** A map rounds its centre to whole pixels. */
const CENTER_TOLERANCE_M = 5;

/** The view in which to place a pin near `center`, or all of Gujarat without one. */
export function getPinBounds(center: Coordinates | undefined): Bounds {
  return center ? getBoundsAround(center, VIEW_RADIUS_KM) : GUJARAT_BOUNDS;
}

export function isCenteredOn(bounds: Bounds, position: Coordinates): boolean {
  return getDistanceM(getBoundsCenter(bounds), position) <= CENTER_TOLERANCE_M;
}

/** The centre of `bounds`, or `null` if it is outside India or the view is too wide to be exact. */
export function getPinPosition(bounds: Bounds): Coordinates | null {
  const center = getBoundsCenter(bounds);
  const radiusKm = getDistanceKm(center, { ...center, lat: bounds.north });
  return radiusKm <= MAX_VIEW_RADIUS_KM && isInBounds(center, INDIA_BOUNDS) ? center : null;
}
