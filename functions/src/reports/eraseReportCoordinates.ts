import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { DAY_MS } from '@domain/time';
import type { ServerContext } from '@functions/core/context';
import { updateQueryResults } from '@functions/core/queryPages';

const COORDINATE_RETENTION_MS = 30 * DAY_MS;

export async function eraseReportCoordinates(context: ServerContext): Promise<void> {
  const cutoff = Timestamp.fromMillis(context.getCurrentTime() - COORDINATE_RETENTION_MS);
  // Ordering by `reportLat` skips the reports that lack it, so each report is read only once.
  const expiredReports = context.collections.waitReports
    .where('createdAt', '<=', cutoff)
    .orderBy('createdAt')
    .orderBy('reportLat');
  // `updatedAt` stays: no cache holds coordinates, and every instance would reread a day's reports.
  const reportCount = await updateQueryResults(expiredReports, {
    reportLat: FieldValue.delete(),
    reportLng: FieldValue.delete(),
  });
  logger.info('Erased report coordinates', { reportCount });
}
