import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

import type { NetworkMonitor } from '@/lib/device/networkMonitor';
import type {
  LocationFix,
  LocationProvider,
  PermissionStatus,
} from '@/lib/location/locationProvider';

export interface SimulatedDeviceState {
  isOnline: boolean;
  locationPermission: PermissionStatus;
  backgroundLocationPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  fix: LocationFix;
}

export type SimulatedDevice = StoreApi<SimulatedDeviceState>;

/** About 1 km from the sample's Ashram Road station. */
export const DEFAULT_FIX: LocationFix = {
  lat: 23.0225,
  lng: 72.5755,
  accuracyM: 20,
  isMocked: false,
};

/** What the preview's controls set. It is stored, so that a reload acts like an app restart. */
export function createSimulatedDevice(): SimulatedDevice {
  const initialState: SimulatedDeviceState = {
    isOnline: true,
    locationPermission: 'undetermined',
    backgroundLocationPermission: 'undetermined',
    notificationPermission: 'undetermined',
    fix: DEFAULT_FIX,
  };
  return createStore(persist(() => initialState, { name: 'preview/device' }));
}

/** A permission whose prompt the driver always accepts. */
export function createSimulatedPermission(
  device: SimulatedDevice,
  name: 'locationPermission' | 'backgroundLocationPermission' | 'notificationPermission',
): Pick<LocationProvider, 'getPermissionStatus' | 'requestPermission'> {
  return {
    getPermissionStatus: async () => device.getState()[name],
    async requestPermission() {
      if (device.getState()[name] === 'undetermined') device.setState({ [name]: 'granted' });
      return device.getState()[name];
    },
  };
}

export function createSimulatedLocation(device: SimulatedDevice): LocationProvider {
  return {
    ...createSimulatedPermission(device, 'locationPermission'),
    getLastKnownFix: async () => device.getState().fix,
    getCurrentFix: async () => device.getState().fix,
  };
}

export function createSimulatedNetwork(device: SimulatedDevice): NetworkMonitor {
  return {
    subscribe(listener) {
      listener(device.getState().isOnline);
      device.subscribe(({ isOnline }) => listener(isOnline));
    },
  };
}

/** Makes the Firebase SDK's requests fail as they do in airplane mode. */
export function rejectRequestsWhileOffline(device: SimulatedDevice): void {
  const fetchOnline = window.fetch.bind(window);
  window.fetch = (input, init) =>
    device.getState().isOnline
      ? fetchOnline(input, init)
      : Promise.reject(new TypeError('Network request failed'));
}
