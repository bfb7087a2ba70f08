import type { LatLng, Region } from 'react-native-maps';

import { clampBounds, getBoundsCenter } from '@domain/geo/bounds';
import type { Bounds } from '@domain/geo/bounds';
import type { Coordinates } from '@domain/geo/coordinates';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toRegion(bounds: Bounds): Region {
  return {
    ...toLatLng(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

export function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  // Android reports a negative `longitudeDelta` for a region across the antimeridian.
  const longitudeSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return clampBounds({
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeSpan / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeSpan / 2,
  });
}
