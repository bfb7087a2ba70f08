import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import type { OrderByDirection, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Cursor, Page, PageRequest } from '@domain/moderation/callables';

const PAGE_SIZE = 20;

interface Listing<Document, Item> {
  query: Query<Document>;
  sortField: string;
  direction: OrderByDirection;
  /** The field that holds an item's `id` and breaks ties. Defaults to the document id. */
  idField?: string;
  toItem: (snapshot: QueryDocumentSnapshot<Document>) => Item | Promise<Item>;
}

/** The cursor holds values, not an offset, so deciding an item never shifts the later pages. */
export async function readPage<Document, Item extends { id: string }>(
  { cursor }: PageRequest,
  { query, sortField, direction, idField, toItem }: Listing<Document, Item>,
): Promise<Page<Item>> {
  const sortedQuery = query
    .orderBy(sortField, direction)
    .orderBy(idField ?? FieldPath.documentId(), direction)
    .limit(PAGE_SIZE + 1);
  const pageQuery = cursor
    ? sortedQuery.startAfter(decodeSortValue(cursor.sortValue), cursor.id)
    : sortedQuery;

  const { docs } = await pageQuery.get();
  const items = await Promise.all(docs.slice(0, PAGE_SIZE).map(toItem));
  if (docs.length <= PAGE_SIZE) return { items, nextCursor: null };
  const lastIndex = PAGE_SIZE - 1;
  const sortValue = encodeSortValue(docs[lastIndex].get(sortField));
  return { items, nextCursor: { sortValue, id: items[lastIndex].id } };
}

function encodeSortValue(value: number | Timestamp): Cursor['sortValue'] {
  if (typeof value === 'number') return value;
  return { seconds: value.seconds, nanoseconds: value.nanoseconds };
}

function decodeSortValue(value: Cursor['sortValue']): number | Timestamp {
  return typeof value === 'number' ? value : new Timestamp(value.seconds, value.nanoseconds);
}
