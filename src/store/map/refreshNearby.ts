import { refreshWaits } from '@/store/coreStores';
import type { CoreStores } from '@/store/coreStores';
import { getBoundsAround } from '@domain/geo/bounds';
import { NEARBY_RADIUS_KM } from '@domain/nearby/nearestStations';

/** Fetches the stations and the nearby waits. It does not wait for the new fix, which can be slow. */
export async function refreshNearby(stores: CoreStores): Promise<void> {
  const { position, refreshPosition } = stores.location.getState();
  void refreshPosition();
  await Promise.all([
    stores.stations.getState().syncStations(),
    position && refreshWaits(stores, getBoundsAround(position, NEARBY_RADIUS_KM)),
  ]);
}
