import type { Services } from '@/lib/services';
import type { Bounds } from '@domain/geo/bounds';

import { createClockStore, type ClockStore } from './clockStore';
import { createDeviceStore, subscribeToResume, type DeviceStore } from './deviceStore';
import { createEstimateStore, type EstimateStore } from './estimateStore';
import { createFavoriteStore, type FavoriteStore } from './favoriteStore';
import { createLocationStore, type LocationStore } from './locationStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createStationStore, type StationStore } from './stationStore';
import { createTypicalWaitStore, type TypicalWaitStore } from './typicalWaitStore';

/** The stores that several features share. */
export interface CoreStores {
  clock: ClockStore;
  device: DeviceStore;
  estimates: EstimateStore;
  favorites: FavoriteStore;
  location: LocationStore;
  session: SessionStore;
  settings: SettingsStore;
  stations: StationStore;
  typicalWaits: TypicalWaitStore;
}

export function createCoreStores(services: Services): CoreStores {
  const device = createDeviceStore();
  const clock = createClockStore(services, device);
  const settings = createSettingsStore(services);
  const stations = createStationStore(services);
  const favorites = createFavoriteStore(services);
  const session = createSessionStore(services, device, settings);
  session.subscribe(({ deletedUserId }, previous) => {
    if (deletedUserId !== previous.deletedUserId) favorites.getState().clearFavorites();
  });
  subscribeToResume(device, () => void stations.getState().syncStationsIfStale());
  return {
    clock,
    device,
    estimates: createEstimateStore(services, clock, stations),
    favorites,
    location: createLocationStore(services),
    session,
    settings,
    stations,
    typicalWaits: createTypicalWaitStore(services, clock),
  };
}

/** Updates everything that a view of the waits inside `bounds` shows. Never rejects. */
export async function refreshWaits(stores: CoreStores, bounds: Bounds): Promise<void> {
  stores.clock.getState().updateNow();
  await Promise.all([
    stores.estimates.getState().pollEstimates(bounds),
    stores.stations.getState().syncStationsIfStale(),
    stores.typicalWaits.getState().fetchTypicalWaitsIfExpired(),
  ]);
}
