import type { ComponentType } from 'react';

import type { Backend } from './backend/backend';
import type { CarDisplay } from './car/carDisplay';
import type { AppVisibility } from './device/appVisibility';
import type { DeepLinkSource } from './device/deepLinks';
import type { LinkOpener } from './device/linkOpener';
import type { NetworkMonitor } from './device/networkMonitor';
import type { LocationProvider } from './location/locationProvider';
import type { MapViewProps } from './map/mapView';
import type { GeofenceMonitor } from './reminders/geofenceMonitor';
import type { Notifier } from './reminders/notifier';
import type { SignInBrowser } from './signIn/signInBrowser';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** Everything outside the app's own code. An entry point passes these to `createApp`. */
export interface Services {
  backend: Backend;
  signInBrowser: SignInBrowser;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  appVisibility: AppVisibility;
  location: LocationProvider;
  geofences: GeofenceMonitor;
  notifier: Notifier;
  links: LinkOpener;
  /** `null` where no URL scheme is registered. */
  deepLinks: DeepLinkSource | null;
  /** `null` in a build without the car display. */
  carDisplay: CarDisplay | null;
  MapView: ComponentType<MapViewProps>;
}
