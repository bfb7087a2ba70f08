import { EARTH_RADIUS_M } from '@domain/geo/coordinates';
import type { Station } from '@domain/stations/station';

import { NOW } from './time';

export function buildStation(overrides: Partial<Station> = {}): Station {
  return {
    id: 'ashram-road',
    name: 'Ashram Road CNG',
    operator: 'Sample Gas',
    lat: 23.03,
    lng: 72.57,
    addressText: 'Ashram Road, Ahmedabad',
    hours: '24/7',
    status: 'active',
    updatedAt: NOW,
    ...overrides,
  };
}

export function offsetNorth({ lat, lng }, distanceM) {
  return { lat: lat + (distanceM / EARTH_RADIUS_M) * (180 / Math.PI), lng };
}
