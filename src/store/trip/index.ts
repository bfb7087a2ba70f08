import type { Services } from '@/lib/services';
import type { CoreStores } from '@/store/coreStores';

export type TripStores = object;

export function createTripStores(services: Services, core: CoreStores): TripStores {
  return {};
}
