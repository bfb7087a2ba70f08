import { getBoundsAround, isInBounds } from '@domain/geo/bounds';
import { getDistanceKm } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';
import type { NearbyStation } from '@domain/nearby/nearestStations';
import type { Station } from '@domain/stations/station';

export const MODERATOR_DUPLICATE_RADIUS_KM = 0.1;
/** Wider, because a driver places the pin in a hurry and imported positions can be inexact. */
export const DRIVER_DUPLICATE_RADIUS_KM = 0.3;

/** The nearest other station within `radiusKm`. A closed one counts, since it can be reopened. */
export function findDuplicateStation(
  stations: readonly Station[],
  position: Coordinates,
  radiusKm: number,
  excludedStationId?: string,
): NearbyStation | undefined {
  const bounds = getBoundsAround(position, radiusKm);
  return stations
    .filter((station) => isInBounds(station, bounds) && station.id !== excludedStationId)
    .map((station) => ({ station, distanceKm: getDistanceKm(position, station) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .find(({ distanceKm }) => distanceKm <= radiusKm);
}
