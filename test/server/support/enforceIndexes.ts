// The emulator runs any query. This set-up file fails a test whose code sends a query that
// production Firestore would refuse for lack of an entry in firestore.indexes.json.
import { Query } from 'firebase-admin/firestore';
import { afterEach, expect } from 'vitest';

import { describeMissingIndex } from './describeMissingIndex';

const missingIndexes = new Set();

// Every way to run a query serialises it through `toProto`.
const { toProto } = Query.prototype;
Query.prototype.toProto = function serializeAndCheckQuery(...parameters) {
  const request = toProto.apply(this, parameters);
  const missingIndex = describeMissingIndex(request.structuredQuery);
  if (missingIndex) missingIndexes.add(missingIndex);
  return request;
};

afterEach(() => {
  const descriptions = [...missingIndexes];
  missingIndexes.clear();
  expect(descriptions, 'queries without an index in firestore.indexes.json').toEqual([]);
});
