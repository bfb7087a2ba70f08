import { DocumentReference, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

import { collections } from '@test/server/support/database';

// The Admin SDK exports this class only as a type.
const AggregateQuery = collections.stations.count().constructor;

/**
 * Counts the documents that this process reads and writes during `operation`, as Firestore bills
 * them: a query with no result is one read.
 */
export async function countOperations(operation) {
  const counts = { reads: 0, writes: 0 };
  const restoreFunctions = [
    ...[AggregateQuery, DocumentReference, Query, Transaction].map(({ prototype }) =>
      observeResults(prototype, 'get', (snapshot) => (counts.reads += snapshot.size || 1)),
    ),
    ...['create', 'set', 'update'].map((methodName) =>
      observeResults(WriteBatch.prototype, methodName, () => counts.writes++),
    ),
  ];
  try {
    await operation();
    return counts;
  } finally {
    restoreFunctions.forEach((restore) => restore());
  }
}

function observeResults(prototype, methodName, onResult) {
  const method = prototype[methodName];
  prototype[methodName] = function (...args) {
    const result = method.apply(this, args);
    // The caller receives `result` itself and handles its rejection.
    Promise.resolve(result).then(onResult, () => {});
    return result;
  };
  return () => (prototype[methodName] = method);
}
