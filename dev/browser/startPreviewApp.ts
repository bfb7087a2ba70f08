import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import type { ComponentType } from 'react';

import { createApp } from '@/app/createApp';
import { appStateVisibility } from '@/lib/device/appVisibility';
import { createFirebaseBackend } from '@/lib/firebase/firebaseBackend';
import { createFirebaseClients } from '@/lib/firebase/firebaseClients';
import { createSignInBrowser } from '@/lib/signIn/signInBrowser';
import type { Runtime } from '@/store/runtime';
import {
  connectToEmulators,
  DEV_FIREBASE_OPTIONS,
  getEmulatorSignInUrl,
  signInToEmulator,
} from '@dev/emulators/emulatorClient';
import { DEFAULT_PORTS, getPorts, type DevPorts } from '@dev/ports';

import { browserLinkOpener } from './fakes/browserLinkOpener';
import { createSimulatedCar, type SimulatedCar } from './fakes/simulatedCar';
import {
  createSimulatedDevice,
  createSimulatedLocation,
  createSimulatedNetwork,
  rejectRequestsWhileOffline,
  type SimulatedDevice,
} from './fakes/simulatedDevice';
import { createSimulatedGeofences, type SimulatedGeofences } from './fakes/simulatedGeofences';
import { createSimulatedNotifier, type SimulatedNotifier } from './fakes/simulatedNotifier';
import { LeafletMapView } from './map/LeafletMapView';

/** What the app's window exposes to the preview's controls and to end-to-end tests. */
export interface PreviewApi {
  runtime: Runtime;
  device: SimulatedDevice;
  geofences: SimulatedGeofences;
  notifier: SimulatedNotifier;
  car: SimulatedCar;
  ports: DevPorts;
  signInAs(userId: string): Promise<void>;
}

declare global {
  interface Window {
    preview?: PreviewApi;
  }
}

export function startPreviewApp(): ComponentType {
  const { hostname, port } = window.location;
  const ports = getPorts(Number(port) - DEFAULT_PORTS.preview);
  const device = createSimulatedDevice();
  const geofences = createSimulatedGeofences(device);
  const notifier = createSimulatedNotifier(device);
  const car = createSimulatedCar(browserLinkOpener);
  rejectRequestsWhileOffline(device);

  const clients = createFirebaseClients(DEV_FIREBASE_OPTIONS, browserLocalPersistence);
  connectToEmulators(clients, hostname, ports);

  const { RootComponent, runtime } = createApp({
    backend: createFirebaseBackend(clients),
    signInBrowser: createSignInBrowser(getEmulatorSignInUrl(hostname, ports)),
    storage: AsyncStorage,
    network: createSimulatedNetwork(device),
    appVisibility: appStateVisibility,
    location: createSimulatedLocation(device),
    geofences,
    notifier,
    links: browserLinkOpener,
    // With links on, React Navigation would rewrite the address, and a reload would leave the app.
    deepLinks: null,
    carDisplay: car,
    MapView: LeafletMapView,
  });
  device.subscribe(() => {
    void runtime.stores.location.getState().refreshPosition();
    void runtime.stores.reminders.getState().refreshPermissions();
    car.fireTimer();
  });

  window.preview = {
    runtime,
    device,
    geofences,
    notifier,
    car,
    ports,
    signInAs: (userId) => signInToEmulator(clients, userId),
  };
  return RootComponent;
}
