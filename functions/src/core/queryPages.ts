import type {
  DocumentReference,
  Query,
  QuerySnapshot,
  UpdateData,
  WriteBatch,
} from 'firebase-admin/firestore';

const PAGE_SIZE = 500;

/**
 * Yields the results of `query` in pages, which bounds memory. The first page can be empty.
 * A projection must include the fields that `query` orders by or compares with an inequality.
 */
export async function* readQueryPages<Document>(
  query: Query<Document>,
  pageSize = PAGE_SIZE,
): AsyncGenerator<QuerySnapshot<Document>> {
  let page = await query.limit(pageSize).get();
  yield page;
  while (page.size === pageSize) {
    page = await query
      .startAfter(page.docs[pageSize - 1])
      .limit(pageSize)
      .get();
    yield page;
  }
}

/** Applies `update` to every result of `query`. Returns the document count. */
export function updateQueryResults<Document extends object>(
  query: Query<Document>,
  update: UpdateData<Document>,
): Promise<number> {
  return writeQueryResults(query, (batch, reference) => batch.update(reference, update));
}

/** Deletes every result of `query`. Returns the document count. */
export function deleteQueryResults(query: Query): Promise<number> {
  return writeQueryResults(query, (batch, reference) => batch.delete(reference));
}

async function writeQueryResults<Document>(
  query: Query<Document>,
  addWrite: (batch: WriteBatch, reference: DocumentReference<Document>) => void,
): Promise<number> {
  let documentCount = 0;
  for await (const page of readQueryPages(query)) {
    const batch = query.firestore.batch();
    page.forEach((document) => addWrite(batch, document.ref));
    await batch.commit();
    documentCount += page.size;
  }
  return documentCount;
}
