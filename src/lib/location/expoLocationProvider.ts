import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

import { logError } from '@/lib/logError';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import type { LocationFix, LocationProvider } from './locationProvider';
import { toPermissionStatus } from './toPermissionStatus';

/** `getCurrentPositionAsync` has no timeout of its own and can hang. */
const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

export const expoLocationProvider: LocationProvider = {
  getPermissionStatus: () => Location.getForegroundPermissionsAsync().then(toPermissionStatus),

  async requestPermission() {
    const permission = toPermissionStatus(await requestPrecisePermission());
    if (permission === 'granted') await requestLocationServices();
    return permission;
  },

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

/** Skips a needless request, which would pause the Android activity and so restart every poll. */
async function requestPrecisePermission(): Promise<Location.PermissionResponse> {
  const response = await Location.getForegroundPermissionsAsync();
  const isPrecise = response.granted && response.android?.accuracy !== 'coarse';
  return isPrecise ? response : Location.requestForegroundPermissionsAsync();
}

/** Shows Android's dialog for the location switch if it is off. iOS has no such dialog. */
async function requestLocationServices(): Promise<void> {
  try {
    if (!(await Location.hasServicesEnabledAsync())) await Location.enableNetworkProviderAsync();
  } catch (error) {
    logError('Enabling location services', error);
  }
}

function toLocationFix({ coords, mocked }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    isMocked: mocked ?? false,
  };
}
