import { clampBounds, getBoundsAround, getBoundsCenter, isInBounds } from '@domain/geo/bounds';
import type { Bounds } from '@domain/geo/bounds';
import type { Coordinates } from '@domain/geo/coordinates';
import { MAX_REPORT_DISTANCE_M } from '@domain/reports/locationCheck';
import type { Station } from '@domain/stations/station';

import { findNearestStations, NEARBY_RADIUS_KM } from './nearestStations';

export const TILE_SIZE_DP = 256;

/** Markers also cover the map under the floating controls, and the start of a pan. */
const MARKER_AREA_SCALE = 2;

const LOCAL_VIEW_STATION_COUNT = 6;
const MIN_LOCAL_VIEW_RADIUS_KM = 1;
const AT_PUMP_VIEW_RADIUS_KM = 0.5;
const LOCAL_VIEW_MARGIN_SCALE = 1.25;

/** About 50 km. */
const MAX_BROWSED_SPAN_DEGREES = 0.5;

const POLL_AREA_SCALE = 1.3;
/** About 11 km. */
const MIN_POLL_SPAN_DEGREES = 0.1;
/** A poll area this many times wider than a new one would be is replaced, to save data. */
const MAX_POLL_EXCESS_SCALE = 4;

/** The Web Mercator zoom level at which `bounds` is `widthDp` wide. */
export function getZoom(bounds: Bounds, widthDp: number): number {
  return Math.log2((360 / getLongitudeSpan(bounds)) * (widthDp / TILE_SIZE_DP));
}

/** Bounds `scale` times the size of `bounds`, around `center`. */
export function scaleBounds(
  bounds: Bounds,
  scale: number,
  center = getBoundsCenter(bounds),
): Bounds {
  const latitudeDelta = ((bounds.north - bounds.south) * scale) / 2;
  const longitudeDelta = (getLongitudeSpan(bounds) * scale) / 2;
  return clampBounds({
    south: center.lat - latitudeDelta,
    west: center.lng - longitudeDelta,
    north: center.lat + latitudeDelta,
    east: center.lng + longitudeDelta,
  });
}

export function getMarkerBounds(viewport: Bounds): Bounds {
  return scaleBounds(viewport, MARKER_AREA_SCALE);
}

/** A view centred on `position` that is wide enough to include its nearest stations. */
export function getLocalBounds(stations: readonly Station[], position: Coordinates): Bounds {
  const distancesKm = findNearestStations(stations, position, {
    maxCount: LOCAL_VIEW_STATION_COUNT,
    maxDistanceKm: NEARBY_RADIUS_KM,
  }).map(({ distanceKm }) => distanceKm);
  // The card is taller at a pump, and a wide view of what is left would cluster that pump.
  const isAtPump = distancesKm.some((distanceKm) => distanceKm * 1000 <= MAX_REPORT_DISTANCE_M);
  if (isAtPump) return getBoundsAround(position, AT_PUMP_VIEW_RADIUS_KM);
  const radiusKm = Math.max(MIN_LOCAL_VIEW_RADIUS_KM, ...distancesKm);
  return getBoundsAround(position, radiusKm * LOCAL_VIEW_MARGIN_SCALE);
}

/** The centre of `viewport`, if it is zoomed in on an area that the driver is not in. */
export function getBrowsedPosition(
  viewport: Bounds | null,
  driverPosition: Coordinates | null,
): Coordinates | undefined {
  if (!viewport || getLongitudeSpan(viewport) > MAX_BROWSED_SPAN_DEGREES) return undefined;
  if (driverPosition && isInBounds(driverPosition, viewport)) return undefined;
  return getBoundsCenter(viewport);
}

/** Returns `current` itself while it still suits `required`, so a small move causes no request. */
export function getPollBounds(current: Bounds | null, required: Bounds): Bounds {
  const scale = Math.max(POLL_AREA_SCALE, MIN_POLL_SPAN_DEGREES / getLongitudeSpan(required));
  const replacement = scaleBounds(required, scale);
  if (!current || !containsBounds(current, required)) return replacement;
  const excessScale = getLongitudeSpan(current) / getLongitudeSpan(replacement);
  return excessScale > MAX_POLL_EXCESS_SCALE ? replacement : current;
}

export function containsBounds(outer: Bounds, { south, west, north, east }: Bounds): boolean {
  return (
    isInBounds({ lat: south, lng: west }, outer) && isInBounds({ lat: north, lng: east }, outer)
  );
}

function getLongitudeSpan({ west, east }: Bounds): number {
  return east - west;
}
