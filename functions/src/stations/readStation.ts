import { HttpsError } from 'firebase-functions/https';

import type { ServerContext } from '@functions/core/context';
import type { StationDocument } from '@functions/core/documents';

/** Reads the current document, not the instance cache. Throws `not-found` for an unknown id. */
export async function readStation(
  context: ServerContext,
  stationId: string,
): Promise<StationDocument> {
  const station = (await context.collections.stations.doc(stationId).get()).data();
  if (!station) throw new HttpsError('not-found', `stationId "${stationId}" does not exist.`);
  return station;
}
