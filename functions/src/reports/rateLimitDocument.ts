import { Timestamp } from 'firebase-admin/firestore';
import type { DocumentReference } from 'firebase-admin/firestore';

import { RATE_LIMIT_LOOKBACK_MS } from '@domain/reports/rateLimit';
import type { RateLimitEntry } from '@domain/reports/rateLimit';
import type { ServerContext } from '@functions/core/context';
import { getCollection } from '@functions/core/documents';

interface RateLimitDocument {
  entries: RateLimitEntry[];
  /** The TTL policy in `firestore.indexes.json` deletes the document after this time. */
  expiresAt: Timestamp;
}

export function getRateLimitReference(
  context: ServerContext,
  userId: string,
): DocumentReference<RateLimitDocument> {
  return getCollection<RateLimitDocument>(context.firestore, 'reportRateLimits').doc(userId);
}

export function createRateLimitDocument(
  entries: readonly RateLimitEntry[],
  now: number,
): RateLimitDocument {
  return {
    entries: entries.filter((entry) => now - entry.createdAt <= RATE_LIMIT_LOOKBACK_MS),
    expiresAt: Timestamp.fromMillis(now + RATE_LIMIT_LOOKBACK_MS),
  };
}
