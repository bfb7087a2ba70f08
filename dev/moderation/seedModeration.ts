import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { SAMPLE_REPORTER_IDS } from '@dev/sample/generateReports';
import type { CorrectionFields } from '@domain/moderation/correction';
import type { FlagReasonCounts } from '@domain/moderation/flag';
import type { ReportContent, ReportState } from '@domain/reports/report';
import { HOUR_MS } from '@domain/time';
import type { AdminClients } from '@functions/core/admin';
import { getModerationCollections } from '@functions/moderation/documents';

interface FlaggedReport extends ReportContent {
  stationId: string;
  state: ReportState;
  flagReasonCounts: FlagReasonCounts;
}

const FLAGGED_REPORTS: FlaggedReport[] = [
  {
    stationId: 'kankaria-car',
    state: 'accepted',
    waitMinutes: 60,
    vehicleCount: 2,
    note: 'Do not come here, go to the pump across the lake',
    flagReasonCounts: { wrong_wait: 4, spam: 1 },
  },
  {
    stationId: 'kankaria-auto',
    state: 'accepted',
    waitMinutes: 0,
    vehicleCount: 0,
    pumpStatus: 'closed',
    flagReasonCounts: { wrong_status: 4 },
  },
  {
    stationId: 's400',
    state: 'accepted',
    waitMinutes: 5,
    vehicleCount: 40,
    pressure: 'low',
    flagReasonCounts: { wrong_wait: 2, other: 1 },
  },
  {
    stationId: 's500',
    state: 'hidden',
    waitMinutes: 10,
    vehicleCount: 4,
    note: 'Cheap CNG kits fitted at my garage',
    flagReasonCounts: { spam: 3 },
  },
  {
    stationId: 's600',
    state: 'hidden',
    waitMinutes: 45,
    vehicleCount: 1,
    pumpStatus: 'no_gas',
    flagReasonCounts: {},
  },
];

const CORRECTIONS: CorrectionFields[] = [
  { kind: 'other', stationId: 's400', text: 'હવે રાત્રે 10 વાગ્યે બંધ થઈ જાય છે' },
  { kind: 'closed', stationId: 's500', text: 'The dispensers were removed last month' },
  {
    kind: 'wrong_location',
    stationId: 'kankaria-auto',
    text: 'Rickshaws fill at the back gate',
    lat: 23.0066,
    lng: 72.5974,
  },
  { kind: 'new_station', text: 'Riverfront CNG', lat: 23.0412, lng: 72.5768 },
];

/** Fills the moderation lists. Needs the sample's stations and accounts. */
export async function seedModeration({ firestore }: AdminClients): Promise<void> {
  const { reports, corrections } = getModerationCollections(firestore);
  const batch = firestore.batch();
  FLAGGED_REPORTS.forEach((report, index) =>
    batch.set(reports.doc(`sample-flagged-report-${index + 1}`), {
      ...report,
      userId: SAMPLE_REPORTER_IDS[index],
      accuracyM: 20,
      distanceM: 0,
      flags: Object.values(report.flagReasonCounts).reduce((sum, count) => sum + count, 0),
      // Older than the estimate window, so that no sample estimate changes.
      createdAt: getPastTimestamp(index + 2),
      updatedAt: FieldValue.serverTimestamp(),
    }),
  );
  CORRECTIONS.forEach((correction, index) =>
    batch.set(corrections.doc(`sample-correction-${index + 1}`), {
      ...correction,
      userId: 'test-driver',
      state: 'pending',
      createdAt: getPastTimestamp(index + 1),
    }),
  );
  await batch.commit();
}

function getPastTimestamp(ageHours: number): Timestamp {
  return Timestamp.fromMillis(Date.now() - ageHours * HOUR_MS);
}
