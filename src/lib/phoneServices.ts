import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { createCarServices } from './car/carServices';
import { systemDeepLinks } from './device/deepLinks';
import { systemLinkOpener } from './device/linkOpener';
import { netInfoNetworkMonitor } from './device/networkMonitor';
import { createFirebaseBackend } from './firebase/firebaseBackend';
import { createFirebaseClients } from './firebase/firebaseClients';
import type { FirebaseClients } from './firebase/firebaseClients';
import { expoLocationProvider } from './location/expoLocationProvider';
import { NativeMapView } from './map/NativeMapView';
import { createExpoGeofenceMonitor } from './reminders/expoGeofenceMonitor';
import { createExpoNotifier } from './reminders/expoNotifier';
import type { Services } from './services';
import { createSignInBrowser } from './signIn/signInBrowser';

export function createPhoneFirebaseClients(options: FirebaseOptions): FirebaseClients {
  return createFirebaseClients(options, getReactNativePersistence(AsyncStorage));
}

export function createPhoneServices(clients: FirebaseClients, signInUrl: string): Services {
  return {
    backend: createFirebaseBackend(clients),
    signInBrowser: createSignInBrowser(signInUrl),
    storage: AsyncStorage,
    network: netInfoNetworkMonitor,
    location: expoLocationProvider,
    geofences: createExpoGeofenceMonitor(),
    notifier: createExpoNotifier(),
    links: systemLinkOpener,
    deepLinks: systemDeepLinks,
    MapView: NativeMapView,
    ...createCarServices(),
  };
}
