import { FieldValue } from 'firebase-admin/firestore';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import {
  createStationUpdate,
  getChangedFields,
  getConflictingFields,
} from '@domain/moderation/stationWrite';
import type {
  StationCreation,
  StationUpdate,
  StationValues,
  StationWrite,
} from '@domain/moderation/stationWrite';
import { MAX_STATION_COUNT } from '@domain/stations/station';
import type { StationDocument } from '@functions/core/documents';

import { requireData } from './documents';
import { assertRetry, recordAction } from './moderatorTransaction';
import type { ActionContext } from './moderatorTransaction';

type StationSource = StationDocument['source'];

/** `source` applies only to a new station. */
export function saveStation(
  context: ActionContext,
  write: StationWrite,
  source: StationSource = 'moderator',
): Promise<void> {
  return write.operation === 'create'
    ? createStation(context, write, source)
    : updateStation(context, write);
}

async function createStation(
  context: ActionContext,
  { stationId, values }: StationCreation,
  source: StationSource,
): Promise<void> {
  const { transaction, stations } = context;
  const snapshot = await transaction.get(stations.doc(stationId));
  if (snapshot.exists) {
    // A retry is merged too, because the form may have been edited since the first attempt.
    await assertRetry(context, { type: 'create_station', target: `station/${stationId}` });
  } else {
    await assertBelowStationLimit(context);
    // `addressText` is required, and `mergeValues` would skip an empty one.
    transaction.set(snapshot.ref, { source, addressText: '' }, { merge: true });
  }
  mergeValues(context, 'create_station', snapshot, values);
}

async function updateStation(context: ActionContext, update: StationUpdate): Promise<void> {
  const snapshot = await context.transaction.get(context.stations.doc(update.stationId));
  const conflictingFields = getConflictingFields(requireData(snapshot), update);
  if (conflictingFields.length > 0) {
    throw new HttpsError('aborted', `previousValues: outdated ${conflictingFields.join(', ')}`);
  }
  mergeValues(context, 'update_station', snapshot, update.values);
}

async function assertBelowStationLimit({ transaction, stations }: ActionContext): Promise<void> {
  const stationCount = (await transaction.get(stations.count())).data().count;
  if (stationCount >= MAX_STATION_COUNT) {
    throw new HttpsError('out-of-range', `The limit of ${MAX_STATION_COUNT} stations is reached.`);
  }
}

/** Writes and records only those `requestedValues` that differ from the stored ones. */
function mergeValues(
  context: ActionContext,
  type: 'create_station' | 'update_station',
  snapshot: DocumentSnapshot<StationDocument>,
  requestedValues: StationValues,
): void {
  const station = snapshot.data() ?? {};
  const changedFields = getChangedFields(station, requestedValues);
  if (changedFields.length === 0) return;

  const { values, previousValues } = createStationUpdate(snapshot.id, station, requestedValues);
  const changes = {
    ...toStoredValues(values),
    moderatedFields: FieldValue.arrayUnion(...changedFields),
    updatedAt: FieldValue.serverTimestamp(),
  };
  context.transaction.set(snapshot.ref, changes, { merge: true });
  recordAction(context, { type, target: `station/${snapshot.id}`, values, previousValues });
}

/** An empty optional field is removed. `addressText` is required, so it stays as an empty string. */
function toStoredValues(values: StationValues): object {
  return Object.fromEntries(
    Object.entries(values).map(([field, value]) => [
      field,
      value === '' && field !== 'addressText' ? FieldValue.delete() : value,
    ]),
  );
}
