import { Timestamp } from 'firebase-admin/firestore';
import type { CollectionReference, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { SECOND_MS } from '@domain/time';

import type { ServerContext } from './context';
import { readQueryPages } from './queryPages';

const DEFAULT_REFRESH_INTERVAL_MS = 10 * SECOND_MS;
const PAGE_SIZE = 2500;

/** A write can become visible this long after its `updatedAt`, so refreshes overlap by it. */
export const MAX_WRITE_DELAY_MS = 5 * SECOND_MS;

interface InstanceCacheOptions<Document, Value> {
  collection: CollectionReference<Document>;
  toValue: (snapshot: QueryDocumentSnapshot<Document>) => Value;
  /** Narrows the first load. Later loads read every changed document. */
  getInitialQuery?: (now: number) => Query<Document>;
  isExpired?: (value: Value, now: number) => boolean;
  refreshIntervalMs?: number;
}

export interface CacheSnapshot<Value> {
  /** The same array until a document changes or expires. */
  values: readonly Value[];
  /** Firestore's clock at the read. */
  readAt: number;
  /** This instance's clock at the read. */
  refreshedAt: number;
}

interface CacheEntry<Value> {
  value: Value;
  updateTime: Timestamp;
}

/**
 * A copy of a collection in one function instance's memory, kept current through `updatedAt`.
 * It does not see deletions.
 */
export class InstanceCache<Document extends { updatedAt: Timestamp }, Value> {
  private readonly entries = new Map<string, CacheEntry<Value>>();
  private snapshot: CacheSnapshot<Value> | null = null;
  private pendingRefresh: Promise<CacheSnapshot<Value>> | null = null;

  constructor(
    private readonly context: ServerContext,
    private readonly options: InstanceCacheOptions<Document, Value>,
  ) {}

  /** Returns the same snapshot until the next refresh. Concurrent calls share one refresh. */
  async getSnapshot(): Promise<CacheSnapshot<Value>> {
    const { refreshIntervalMs = DEFAULT_REFRESH_INTERVAL_MS } = this.options;
    const now = this.context.getCurrentTime();
    if (this.snapshot && now - this.snapshot.refreshedAt < refreshIntervalMs) return this.snapshot;
    this.pendingRefresh ??= this.refreshSnapshot(now).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async refreshSnapshot(now: number): Promise<CacheSnapshot<Value>> {
    // Nothing is modified before all pages are read, so a failed refresh leaves the cache intact.
    const { changedEntries, readAt } = await this.readChangedEntries(this.getQuery(now));
    changedEntries.forEach((entry, id) => this.entries.set(id, entry));
    const evictedCount = this.evictExpiredEntries(now);
    if (!this.snapshot) {
      const collection = this.options.collection.id;
      logger.info('Loaded instance cache', { collection, documentCount: this.entries.size });
    }
    const values =
      this.snapshot && changedEntries.size + evictedCount === 0
        ? this.snapshot.values
        : Array.from(this.entries.values(), (entry) => entry.value);
    this.snapshot = { values, readAt, refreshedAt: now };
    return this.snapshot;
  }

  private getQuery(now: number): Query<Document> {
    const { collection, getInitialQuery } = this.options;
    if (!this.snapshot) return getInitialQuery?.(now) ?? collection;
    const changedSince = Timestamp.fromMillis(this.snapshot.readAt - MAX_WRITE_DELAY_MS);
    return collection.where('updatedAt', '>=', changedSince);
  }

  private async readChangedEntries(
    query: Query<Document>,
  ): Promise<{ changedEntries: Map<string, CacheEntry<Value>>; readAt: number }> {
    const changedEntries = new Map<string, CacheEntry<Value>>();
    let readAt = Infinity;
    for await (const page of readQueryPages(query, PAGE_SIZE)) {
      // The first page's time, so that the next refresh covers writes made between pages.
      readAt = Math.min(readAt, page.readTime.toMillis());
      for (const document of page.docs) {
        const { id, updateTime } = document;
        if (this.entries.get(id)?.updateTime.isEqual(updateTime)) continue;
        changedEntries.set(id, { value: this.options.toValue(document), updateTime });
      }
    }
    return { changedEntries, readAt };
  }

  private evictExpiredEntries(now: number): number {
    const previousSize = this.entries.size;
    for (const [id, { value }] of this.entries) {
      if (this.options.isExpired?.(value, now)) this.entries.delete(id);
    }
    return previousSize - this.entries.size;
  }
}
