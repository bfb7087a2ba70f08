import type { Coordinates } from '@domain/geo/coordinates';

export interface Directions {
  /** When omitted, Google Maps starts from the phone's location. */
  origin?: Coordinates;
  destination: Coordinates;
  waypoints?: readonly Coordinates[];
  avoidsMotorways?: boolean;
}

export function buildDirectionsUrl(directions: Directions): string {
  const { origin, destination, waypoints = [], avoidsMotorways } = directions;
  const parameters = new URLSearchParams({ api: '1' });
  if (origin) parameters.set('origin', formatPoint(origin));
  parameters.set('destination', formatPoint(destination));
  if (waypoints.length > 0) parameters.set('waypoints', waypoints.map(formatPoint).join('|'));
  parameters.set('travelmode', 'driving');
  if (avoidsMotorways) parameters.set('avoid', 'highways');
  return `https://www.google.com/maps/dir/?${parameters.toString()}`;
}

function formatPoint({ lat, lng }: Coordinates): string {
  return `${Number(lat.toFixed(6))},${Number(lng.toFixed(6))}`;
}
