import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { Contact } from '@domain/accounts/contact';
import { DAY_MS } from '@domain/time';

import type { AccountContext } from './accountServices';
import { getAccountCollection, getExpiryTime, getUnexpiredData } from './documents';
import type { ExpiringDocument } from './documents';
import { computeKeyedHash } from './hashes';

const RETENTION_MS = 90 * DAY_MS;

/** Keeps the suspension of a deleted account under a keyed hash of its `contact`. */
export function retainSuspension(
  context: AccountContext,
  transaction: Transaction,
  contact: Contact,
): void {
  const expiresAt = getExpiryTime(context, RETENTION_MS);
  getReferences(context, contact).forEach((reference) => transaction.set(reference, { expiresAt }));
}

/**
 * Returns whether `contact` has a retained suspension, and removes it: from then on the new
 * account carries the suspension, so that a reinstatement is final.
 */
export async function claimRetainedSuspension(
  context: AccountContext,
  transaction: Transaction,
  contact: Contact,
): Promise<boolean> {
  const snapshots = await Promise.all(
    getReferences(context, contact).map((reference) => transaction.get(reference)),
  );
  const suspensions = snapshots.filter((snapshot) => getUnexpiredData(context, snapshot));
  suspensions.forEach((suspension) => transaction.delete(suspension.ref));
  return suspensions.length > 0;
}

function getReferences(
  context: AccountContext,
  { phoneNumber, email }: Contact,
): DocumentReference<ExpiringDocument>[] {
  const suspensions = getAccountCollection(context, 'retainedSuspensions');
  return [phoneNumber, email].flatMap((address) =>
    address ? suspensions.doc(computeKeyedHash(context, 'suspension', address)) : [],
  );
}
