import { FieldValue } from 'firebase-admin/firestore';

import type { Station } from '@domain/stations/station';
import { MINUTE_MS } from '@domain/time';
import type { AdminClients } from '@functions/core/admin';
import type { ServerContext } from '@functions/core/context';
import { getCollections } from '@functions/core/documents';
import { saveTypicalWaits } from '@functions/typicalWaits/saveTypicalWaits';
import type { ImportedStation } from '@scripts/stations/parseStation';
import { saveStations } from '@scripts/stations/saveStations';

import { generateReports } from './generateReports';
import type { SampleReport } from './generateReports';
import { generateStations } from './generateStations';
import { generateTypicalWaits } from './generateTypicalWaits';
import { seedSampleReporters, seedTestLogins } from './seedAccounts';
import { refreshReports, seedReports } from './seedReports';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

interface ReportRefresher {
  stop(): Promise<void>;
}

/** Fills empty emulators with the test logins and either `importedStations` or the sample. */
export async function seedDatabase(
  clients: AdminClients,
  importedStations?: ImportedStation[],
): Promise<ReportRefresher> {
  const context = {
    ...clients,
    collections: getCollections(clients.firestore),
    getCurrentTime: Date.now,
  };
  await seedTestLogins(context);
  if (importedStations) {
    await saveStations(clients.firestore, importedStations);
    return { stop: async () => {} };
  }

  const stations = generateStations();
  const reports = generateReports(stations);
  await Promise.all([
    seedSampleReporters(context),
    seedStations(context, stations),
    seedReports(context, reports),
    saveTypicalWaits(context, generateTypicalWaits(stations)),
  ]);
  return startReportRefresher(context, reports);
}

async function seedStations(context: ServerContext, stations: Station[]): Promise<void> {
  const batch = context.firestore.batch();
  for (const { id, ...fields } of stations) {
    batch.set(context.collections.stations.doc(id), {
      ...fields,
      source: 'places',
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
}

function startReportRefresher(context: ServerContext, reports: SampleReport[]): ReportRefresher {
  let pendingRefresh = Promise.resolve();
  const timer = setInterval(() => {
    pendingRefresh = refreshReports(context, reports).catch((error: unknown) =>
      console.error('Failed to refresh the sample reports:', error),
    );
  }, REFRESH_INTERVAL_MS);
  return {
    async stop() {
      clearInterval(timer);
      await pendingRefresh;
    },
  };
}
