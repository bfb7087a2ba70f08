import { createAccountFunctions } from './accounts';
import type { AccountServices } from './accounts/accountServices';
import type { AdminClients } from './core/admin';
import type { ServerContext } from './core/context';
import { getCollections } from './core/documents';
import { createModerationFunctions } from './moderation';
import { createReportFunctions } from './reports';
import { createStationData } from './stations/stationData';
import { createTripFunctions } from './trips';

interface FunctionServices extends AdminClients {
  getCurrentTime: () => number;
  /** Holds the road graph and the gazetteer that `npm run build:data` writes. */
  dataDirectory: string;
  accounts: AccountServices;
}

/** Returns every Cloud Function by its deployed name. Performs no I/O. */
export function createFunctions(services: FunctionServices): object {
  const { auth, firestore, getCurrentTime } = services;
  const collections = getCollections(firestore);
  const context: ServerContext = { auth, firestore, collections, getCurrentTime };
  const stationData = createStationData(context);
  return {
    ...createAccountFunctions(context, services.accounts),
    ...createModerationFunctions(context),
    ...createReportFunctions(context, stationData),
    ...createTripFunctions(context, stationData, services.dataDirectory),
  };
}
