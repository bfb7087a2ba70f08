import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

import { MINUTE_MS, SECOND_MS } from '@domain/time';

import type { LocationFix, LocationProvider } from './locationProvider';
import { toPermissionStatus } from './toPermissionStatus';

/** `getCurrentPositionAsync` has no timeout of its own and can hang. */
const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

export const expoLocationProvider: LocationProvider = {
  getPermissionStatus: () => Location.getForegroundPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionStatus),

  async getLastKnownFix() {
    const position = await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS });
    return position && toLocationFix(position);
  },

  async getCurrentFix() {
    const request = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Screens refresh the position periodically; Android would reopen its dialog each time.
      mayShowUserSettingsDialog: false,
    });
    const position = await pTimeout(request, { milliseconds: FIX_TIMEOUT_MS });
    const ageMs = Date.now() - position.timestamp;
    if (ageMs > MAX_FIX_AGE_MS) {
      throw new Error(`Location fix is ${ageMs} ms old; the limit is ${MAX_FIX_AGE_MS} ms`);
    }
    return toLocationFix(position);
  },
};

function toLocationFix({ coords, mocked }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    isMocked: mocked ?? false,
  };
}
