import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import { createI18n } from '@/lib/i18n';
import type { Services } from '@/lib/services';

import { createCoreStores, type CoreStores } from './coreStores';
import { createMapStores, type MapStores } from './map';
import { createQueryClient } from './queryClient';
import { createReminderStores, type ReminderStores } from './reminder';
import { createReportStores, type ReportStores } from './report';
import { createTripStores, type TripStores } from './trip';

export type Stores = CoreStores & MapStores & ReminderStores & ReportStores & TripStores;

/** The app without its UI. Screens, reminders and the car display all work from one runtime. */
export interface Runtime {
  services: Services;
  stores: Stores;
  i18n: I18n;
  queryClient: QueryClient;
  /** Resolves once every store holds its stored state. */
  ready: Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const core = createCoreStores(services);
  const stores: Stores = {
    ...core,
    ...createMapStores(services),
    ...createReminderStores(services, core),
    ...createReportStores(services, core),
    ...createTripStores(services, core),
  };
  const i18n = createI18n(stores.settings.getState().language);
  stores.settings.subscribe(({ language }, previous) => {
    if (language !== previous.language) void i18n.changeLanguage(language);
  });
  const queryClient = createQueryClient(core);
  return { services, stores, i18n, queryClient, ready: startStores(services, stores) };
}

/** Device and session events start after hydration, so no request runs before the cache is read. */
async function startStores(services: Services, stores: Stores): Promise<void> {
  await Promise.all(Object.values(stores).map((store) => 'hydrate' in store && store.hydrate()));
  stores.clock.getState().updateNow();
  services.backend.account.subscribeToUserId(stores.session.getState().setUserId);
  services.network.subscribe((isOnline) => stores.device.setState({ isOnline }));
  services.appVisibility.subscribe((isForeground) => stores.device.setState({ isForeground }));
}
