import { createFakeBackend } from './fakeBackend';
import { createFakeCarDisplay } from './fakeCarDisplay';
import { createFakeDeepLinks } from './fakeDeepLinks';
import { createFakeGeofences } from './fakeGeofences';
import { createFakeLocation } from './fakeLocation';
import { FakeMapView } from './FakeMapView';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeObservable } from './fakeObservable';
import { createFakeSignInBrowser } from './fakeSignInBrowser';
import { createFakeStorage } from './fakeStorage';

/**
 * `options` also takes those of the fakes that it is passed to. Without a `storage`,
 * the driver has finished onboarding in `language`.
 */
export function createFakeServices(options = {}) {
  const network = createFakeObservable(options.isOnline ?? true);
  return {
    backend: createFakeBackend(network, options),
    signInBrowser: createFakeSignInBrowser(),
    storage: options.storage ?? createOnboardedStorage(options.language),
    network,
    appVisibility: createFakeObservable(options.isForeground ?? true),
    location: createFakeLocation(options),
    geofences: createFakeGeofences(options),
    notifier: createFakeNotifier(options),
    deepLinks: createFakeDeepLinks(options),
    carDisplay: createFakeCarDisplay(options),
    links: {
      openUrl: jest.fn(async () => undefined),
      openSystemSettings: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
    MapView: options.MapView ?? FakeMapView,
  };
}

function createOnboardedStorage(language = 'en') {
  const state = { language, appearance: 'system', isOnboarded: true };
  return createFakeStorage({ 'vaaro/settings': JSON.stringify({ version: 1, state }) });
}
