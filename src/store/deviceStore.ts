import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

interface DeviceState {
  isOnline: boolean;
  /** False until every store is hydrated, and throughout a headless launch. */
  isForeground: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>(() => ({ isOnline: true, isForeground: false }));
}

/** Calls `listener` at launch and whenever the app returns to the foreground. */
export function subscribeToForeground(device: DeviceStore, listener: () => void): void {
  device.subscribe((state, previous) => {
    if (state.isForeground && !previous.isForeground) listener();
  });
}

/** Like `subscribeToForeground`, and also calls `listener` when the network returns. */
export function subscribeToResume(device: DeviceStore, listener: () => void): void {
  subscribeToForeground(device, listener);
  device.subscribe((state, previous) => {
    if (state.isOnline && !previous.isOnline) listener();
  });
}
