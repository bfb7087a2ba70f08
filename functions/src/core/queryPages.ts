import type { Query, QuerySnapshot } from 'firebase-admin/firestore';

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
