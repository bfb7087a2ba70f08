import type { Services } from '@/lib/services';
import type { CoreStores } from '@/store/coreStores';

import { createQueueTimerStore, type QueueTimerStore } from './queueTimerStore';
import { createReportQueueStore, type ReportQueueStore } from './reportQueueStore';

export interface ReportStores {
  queueTimer: QueueTimerStore;
  reportQueue: ReportQueueStore;
}

export function createReportStores(services: Services, core: CoreStores): ReportStores {
  return {
    queueTimer: createQueueTimerStore(services, core),
    reportQueue: createReportQueueStore(services, core),
  };
}
