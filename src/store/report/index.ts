import type { Services } from '@/lib/services';
import type { CoreStores } from '@/store/coreStores';

export type ReportStores = object;

export function createReportStores(services: Services, core: CoreStores): ReportStores {
  return {};
}
