import type { Services } from '@/lib/services';
import type { CoreStores } from '@/store/coreStores';

import { createMapStore, type MapStore } from './mapStore';

export interface MapStores {
  map: MapStore;
}

export function createMapStores(services: Services, _core: CoreStores): MapStores {
  return { map: createMapStore(services) };
}
