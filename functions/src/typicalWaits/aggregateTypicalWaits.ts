import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { computeTypicalWaits, HISTORY_WINDOW_MS } from '@domain/estimates/computeTypicalWaits';
import type { HistoricalReport } from '@domain/estimates/computeTypicalWaits';
import type { TypicalWaits } from '@domain/estimates/typicalWaits';
import { DAY_MS, getKolkataDayStart } from '@domain/time';
import type { ServerContext } from '@functions/core/context';
import { readQueryPages } from '@functions/core/queryPages';

import { hasFinalSamples, readShardSamples, saveDailySamples } from './dailySamples';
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

  const hiddenKeys = await readHiddenSampleKeys(context, firstDayStart);
  const typicalWaitsByStationId = new Map<string, TypicalWaits>();
  for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex++) {
    for (const [stationId, samples] of await readShardSamples(context, shardIndex, firstDayStart)) {
      const reports = samples.map((sample) => toHistoricalReport(stationId, sample, hiddenKeys));
      typicalWaitsByStationId.set(stationId, computeTypicalWaits(reports, now));
    }
  }
  await saveTypicalWaits(context, typicalWaitsByStationId);
  logger.info('Aggregated typical waits', { stationCount: typicalWaitsByStationId.size });
}

/** Samples have no report id, which would link them to a user. */
function getSampleKey(stationId: string, createdAt: number, waitMinutes: number): string {
  return `${stationId}/${createdAt}/${waitMinutes}`;
}

/** Read on every run, because a report can be hidden or restored after its day was sampled. */
async function readHiddenSampleKeys(
  context: ServerContext,
  startTime: number,
): Promise<Set<string>> {
  const hiddenReports = context.collections.waitReports
    .where('state', '==', 'hidden')
    .where('createdAt', '>=', Timestamp.fromMillis(startTime));
  const keys = new Set<string>();
  for await (const page of readQueryPages(hiddenReports)) {
    for (const report of page.docs) {
      const { stationId, createdAt, waitMinutes } = report.data();
      keys.add(getSampleKey(stationId, createdAt.toMillis(), waitMinutes));
    }
  }
  return keys;
}

function toHistoricalReport(
  stationId: string,
  [createdAt, waitMinutes, driverBucket]: WaitSample,
  hiddenKeys: ReadonlySet<string>,
): HistoricalReport {
  const isHidden = hiddenKeys.has(getSampleKey(stationId, createdAt, waitMinutes));
  return {
    createdAt,
    waitMinutes,
    state: isHidden ? 'hidden' : 'accepted',
    userId: driverBucket?.toString(),
  };
}
