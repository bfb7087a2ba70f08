import { Timestamp } from 'firebase-admin/firestore';
import type { CollectionReference, DocumentSnapshot } from 'firebase-admin/firestore';

import type { Language } from '@domain/language';
import type { ServerContext } from '@functions/core/context';
import { getCollection } from '@functions/core/documents';

export interface ExpiringDocument {
  /** The TTL policy in `firestore.indexes.json` deletes the document after this time. */
  expiresAt: Timestamp;
}

interface AuthorizationCodeDocument extends ExpiringDocument {
  userId: string;
  codeChallenge: string;
  language: Language;
}

export interface EmailCodeDocument extends ExpiringDocument {
  codeHash: string;
  attemptCount: number;
}

export interface PasskeyDocument {
  userId: string;
  credentialId: string;
  publicKey: Uint8Array;
  counter: number;
}

/** The documents of each collection. Only `accountDeletions` has user ids, not hashes, as ids. */
interface AccountDocuments {
  accountDeletions: { startedAt: Timestamp };
  authorizationCodes: AuthorizationCodeDocument;
  emailCodes: EmailCodeDocument;
  passkeyChallenges: ExpiringDocument;
  passkeys: PasskeyDocument;
  retainedSuspensions: ExpiringDocument;
  signInRateLimits: ExpiringDocument & { requestCount: number };
  signInSessions: ExpiringDocument & { userId: string };
}

export function getAccountCollection<Name extends keyof AccountDocuments>(
  context: ServerContext,
  name: Name,
): CollectionReference<AccountDocuments[Name]> {
  return getCollection(context.firestore, name);
}

export function getExpiryTime(context: ServerContext, lifetimeMs: number): Timestamp {
  return Timestamp.fromMillis(context.getCurrentTime() + lifetimeMs);
}

/** A TTL policy can take a day to delete an expired document, so every read checks the time too. */
export function getUnexpiredData<Document extends ExpiringDocument>(
  context: ServerContext,
  snapshot: DocumentSnapshot<Document>,
): Document | null {
  const data = snapshot.data();
  return data && data.expiresAt.toMillis() > context.getCurrentTime() ? data : null;
}
