import type { Services } from '@/lib/services';

import { createMapStore, type MapStore } from './mapStore';

export interface MapStores {
  map: MapStore;
}

export function createMapStores(services: Services): MapStores {
  return { map: createMapStore(services) };
}
