import { buildStation, offsetNorth } from './station';

export const DRIVER_POSITION = { lat: 23, lng: 72.5 };

/** A station `distanceKm` north of `DRIVER_POSITION`, whose id is `name` in lower case. */
export function buildStationAt(name: string, distanceKm: number, overrides = {}) {
  const position = offsetNorth(DRIVER_POSITION, distanceKm * 1000);
  return buildStation({ id: name.toLowerCase(), name, addressText: '', ...position, ...overrides });
}
