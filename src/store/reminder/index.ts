import type { Services } from '@/lib/services';
import type { CoreStores } from '@/store/coreStores';

export type ReminderStores = object;

export function createReminderStores(services: Services, core: CoreStores): ReminderStores {
  return {};
}
