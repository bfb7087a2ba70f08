import type { Services } from '@/lib/services';
import type { CoreStores } from '@/store/coreStores';

export type MapStores = object;

export function createMapStores(services: Services, core: CoreStores): MapStores {
  return {};
}
