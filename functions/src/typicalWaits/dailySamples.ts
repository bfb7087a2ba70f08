import { Timestamp } from 'firebase-admin/firestore';
import type { CollectionReference, Query } from 'firebase-admin/firestore';

import { HISTORY_WINDOW_MS } from '@domain/estimates/computeTypicalWaits';
import { DAY_MS, HOUR_MS } from '@domain/time';
import type { ServerContext } from '@functions/core/context';
import { getCollection } from '@functions/core/documents';
import type { ReportDocument } from '@functions/core/documents';
import { appendToMultimap } from '@functions/core/multimap';
import { readQueryPages } from '@functions/core/queryPages';

import { decodeShard, encodeShards, hashToByte, SHARD_COUNT } from './shards';
import type { ShardDocument } from './shards';

/** Queued reports of a day still arrive for some minutes after its end. */
const LATE_ARRIVAL_MARGIN_MS = HOUR_MS;

/**
 * One report, accepted or hidden. `driverBucket` is one of 256 values and differs between stations:
 * enough to count a few distinct drivers, too coarse to identify one. `null` for an anonymous report.
 */
export type WaitSample = [createdAt: number, waitMinutes: number, driverBucket: number | null];

interface DailySamplesDocument extends ShardDocument {
  dayStart: number;
  shardIndex: number;
  /** No further report of this day can arrive. */
  isFinal: boolean;
  /** The TTL policy in `firestore.indexes.json` deletes the document after this time. */
  expiresAt: Timestamp;
}

function getSamplesCollection(context: ServerContext): CollectionReference<DailySamplesDocument> {
  return getCollection(context.firestore, 'dailyWaitSamples');
}

export async function hasFinalSamples(context: ServerContext, dayStart: number): Promise<boolean> {
  const finalShards = await getSamplesCollection(context)
    .where('dayStart', '==', dayStart)
    .where('isFinal', '==', true)
    .count()
    .get();
  return finalShards.data().count === SHARD_COUNT;
}

/** Packs the reports of one Asia/Kolkata day into `SHARD_COUNT` documents. */
export async function saveDailySamples(context: ServerContext, dayStart: number): Promise<void> {
  const dayEnd = dayStart + DAY_MS;
  const isFinal = context.getCurrentTime() >= dayEnd + LATE_ARRIVAL_MARGIN_MS;
  const expiresAt = Timestamp.fromMillis(dayEnd + HISTORY_WINDOW_MS);
  const samplesByStationId = await readReportSamples(
    context.collections.waitReports
      .where('createdAt', '>=', Timestamp.fromMillis(dayStart))
      .where('createdAt', '<', Timestamp.fromMillis(dayEnd)),
  );
  await Promise.all(
    encodeShards(samplesByStationId).map((shard, shardIndex) =>
      getSamplesCollection(context)
        .doc(`${shardIndex}-${dayStart}`)
        .set({ ...shard, dayStart, shardIndex, isFinal, expiresAt }),
    ),
  );
}

/** Returns the samples of one shard's stations, by station id, from `firstDayStart` onwards. */
export async function readShardSamples(
  context: ServerContext,
  shardIndex: number,
  firstDayStart: number,
): Promise<Map<string, WaitSample[]>> {
  const days = await getSamplesCollection(context)
    .where('shardIndex', '==', shardIndex)
    .where('dayStart', '>=', firstDayStart)
    .get();
  const samplesByStationId = new Map<string, WaitSample[]>();
  for (const day of days.docs) {
    for (const [stationId, samples] of decodeShard<WaitSample[]>(day.data())) {
      samples.forEach((sample) => appendToMultimap(samplesByStationId, stationId, sample));
    }
  }
  return samplesByStationId;
}

export async function readReportSamples(
  reports: Query<ReportDocument>,
): Promise<Map<string, WaitSample[]>> {
  const samplesByStationId = new Map<string, WaitSample[]>();
  for await (const page of readQueryPages(reports)) {
    for (const report of page.docs) {
      const { stationId, userId, createdAt, waitMinutes } = report.data();
      const driverBucket = userId === undefined ? null : hashToByte(`${stationId}/${userId}`);
      const sample: WaitSample = [createdAt.toMillis(), waitMinutes, driverBucket];
      appendToMultimap(samplesByStationId, stationId, sample);
    }
  }
  return samplesByStationId;
}
