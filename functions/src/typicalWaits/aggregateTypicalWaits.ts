import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { computeTypicalWaits, HISTORY_WINDOW_MS } from '@domain/estimates/computeTypicalWaits';
import type { HistoricalReport } from '@domain/estimates/computeTypicalWaits';
import type { TypicalWaits } from '@domain/estimates/typicalWaits';
import { DAY_MS, getKolkataDayStart } from '@domain/time';
import type { ServerContext } from '@functions/core/context';

import {
  hasFinalSamples,
  readReportSamples,
  readShardSamples,
  saveDailySamples,
} from './dailySamples';
import type { WaitSample } from './dailySamples';
import { saveTypicalWaits } from './saveTypicalWaits';
import { SHARD_COUNT } from './shards';

/**
 * Recomputes the typical waits of all stations. Reports are read only for the days that no earlier
 * run has sampled, and one shard of the history is in memory at a time.
 */
export async function aggregateTypicalWaits(context: ServerContext): Promise<void> {
  const now = context.getCurrentTime();
  const firstDayStart = getKolkataDayStart(now - HISTORY_WINDOW_MS);
  for (let dayStart = firstDayStart; dayStart <= now; dayStart += DAY_MS) {
    if (!(await hasFinalSamples(context, dayStart))) await saveDailySamples(context, dayStart);
  }

  const hiddenSamplesByStationId = await readHiddenSamples(context, firstDayStart);
  const typicalWaitsByStationId = new Map<string, TypicalWaits>();
  for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex++) {
    for (const [stationId, samples] of await readShardSamples(context, shardIndex, firstDayStart)) {
      const hiddenSamples = hiddenSamplesByStationId.get(stationId) ?? [];
      const reports = samples.map((sample) => toHistoricalReport(sample, hiddenSamples));
      typicalWaitsByStationId.set(stationId, computeTypicalWaits(reports, now));
    }
  }
  await saveTypicalWaits(context, typicalWaitsByStationId);
  logger.info('Aggregated typical waits', { stationCount: typicalWaitsByStationId.size });
}

/** Read on every run, because a report can be hidden or restored after its day was sampled. */
function readHiddenSamples(
  context: ServerContext,
  startTime: number,
): Promise<Map<string, WaitSample[]>> {
  return readReportSamples(
    context.collections.waitReports
      .where('state', '==', 'hidden')
      .where('createdAt', '>=', Timestamp.fromMillis(startTime))
      .orderBy('createdAt', 'desc'),
  );
}

function toHistoricalReport(
  [createdAt, waitMinutes, driverBucket]: WaitSample,
  hiddenSamples: readonly WaitSample[],
): HistoricalReport {
  // Matched by value, because a report id would link the sample to a user.
  const isHidden = hiddenSamples.some(
    ([hiddenCreatedAt, hiddenMinutes]) =>
      hiddenCreatedAt === createdAt && hiddenMinutes === waitMinutes,
  );
  return {
    createdAt,
    waitMinutes,
    state: isHidden ? 'hidden' : 'accepted',
    userId: driverBucket?.toString(),
  };
}
