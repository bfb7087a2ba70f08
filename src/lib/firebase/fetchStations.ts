import {
  collection,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import type { Firestore } from 'firebase/firestore/lite';

import type { Station } from '@domain/stations/station';

import { toPlainDocument } from './documentData';
import { awaitRequest } from './request';

/** Each page has its own timeout, so the first download also completes on a weak network. */
const PAGE_SIZE = 400;

export async function fetchStations(
  firestore: Firestore,
  updatedSince: number,
): Promise<Station[]> {
  const firstPage = query(
    collection(firestore, 'stations'),
    where('updatedAt', '>=', Timestamp.fromMillis(updatedSince)),
    orderBy('updatedAt'),
    limit(PAGE_SIZE),
  );
  const stations: Station[] = [];
  let page = firstPage;
  while (true) {
    const { docs } = await awaitRequest(getDocs(page));
    stations.push(...docs.map((snapshot) => toPlainDocument<Station>(snapshot)));
    if (docs.length < PAGE_SIZE) return stations;
    page = query(firstPage, startAfter(docs[docs.length - 1]));
  }
}
