import type { ComponentType } from 'react';

import type { Backend } from './backend/backend';
import type { AppVisibility } from './device/appVisibility';
import type { LinkOpener } from './device/linkOpener';
import type { NetworkMonitor } from './device/networkMonitor';
import type { LocationProvider } from './location/locationProvider';
import type { MapViewProps } from './map/mapView';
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
  links: LinkOpener;
  MapView: ComponentType<MapViewProps>;
}
