import { randomBytes } from 'node:crypto';
import type { CollectionReference } from 'firebase-admin/firestore';

import type { ServerContext } from '@functions/core/context';

import { getUnexpiredData, type ExpiringDocument } from './documents';
import { computeHash } from './hashes';

/** Stores `document` under the hash of a new random token, and returns the token. */
export async function issueToken<Document extends ExpiringDocument>(
  collection: CollectionReference<Document>,
  document: Document,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await collection.doc(computeHash(token)).create(document);
  return token;
}

/** Deletes the document of `token` and returns it, or `null` if it is missing or expired. */
export function redeemToken<Document extends ExpiringDocument>(
  context: ServerContext,
  collection: CollectionReference<Document>,
  token: string,
): Promise<Document | null> {
  return context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(collection.doc(computeHash(token)));
    if (snapshot.exists) transaction.delete(snapshot.ref);
    return getUnexpiredData(context, snapshot);
  });
}
