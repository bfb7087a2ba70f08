import { DAY_MS, getKolkataDayStart, MINUTE_MS } from '@domain/time';

import { MAX_REPORT_AGE_MS } from './report';
import type { RejectionReason, WaitReport } from './report';

const STATION_REPORT_INTERVAL_MS = 20 * MINUTE_MS;
const MAX_DAILY_REPORT_COUNT = 20;

/** An older report cannot limit any submission. */
export const RATE_LIMIT_LOOKBACK_MS = DAY_MS + MAX_REPORT_AGE_MS;

export type RateLimitEntry = Pick<WaitReport, 'stationId' | 'createdAt'>;

interface RateLimitRejection {
  rejectionReason: Extract<RejectionReason, 'station_rate_limited' | 'daily_rate_limited'>;
  retryAt: number;
}

/**
 * Returns `null` when `candidate` passes both limits. `entries` are the driver's stored reports;
 * some can be newer than `candidate`, because a queued report arrives late.
 */
export function checkRateLimits(
  entries: readonly RateLimitEntry[],
  candidate: RateLimitEntry,
): RateLimitRejection | null {
  const stationTimes = entries
    .filter((entry) => entry.stationId === candidate.stationId)
    .map((entry) => entry.createdAt);
  const stationRetryAt = Math.max(...stationTimes) + STATION_REPORT_INTERVAL_MS;

  const dayStart = getKolkataDayStart(candidate.createdAt);
  const dayEntries = entries.filter((entry) => getKolkataDayStart(entry.createdAt) === dayStart);
  if (dayEntries.length >= MAX_DAILY_REPORT_COUNT) {
    const retryAt = Math.max(dayStart + DAY_MS, stationRetryAt);
    return { rejectionReason: 'daily_rate_limited', retryAt };
  }

  const isWithinInterval = stationTimes.some(
    (time) => Math.abs(candidate.createdAt - time) < STATION_REPORT_INTERVAL_MS,
  );
  if (isWithinInterval) return { rejectionReason: 'station_rate_limited', retryAt: stationRetryAt };
  return null;
}
