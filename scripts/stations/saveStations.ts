import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import type {
  CollectionReference,
  Firestore,
  QueryDocumentSnapshot,
  Timestamp,
  WriteBatch,
} from 'firebase-admin/firestore';

import { MAX_STATION_COUNT } from '@domain/stations/station';
import { getCollection } from '@functions/core/documents';
import { hasGrpcStatus } from '@functions/core/grpcStatus';

import { getChanges } from './getChanges';
import { matchStations } from './matchStations';
import type { StoredStation } from './matchStations';
import { toNewStation } from './parseStation';
import type { ImportedStation } from './parseStation';

const BATCH_SIZE = 500;

interface ImportCounts {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
}

type ImportedDocument = StoredStation & { updatedAt: Timestamp };
type LoadedStation = StoredStation & { snapshot: QueryDocumentSnapshot };
type Write = (batch: WriteBatch) => void;
type ProgressListener = (writtenCount: number, writeCount: number) => void;

/** Creates the new `stations` and updates the changed ones. A failed run can be repeated. */
export async function saveStations(
  firestore: Firestore,
  stations: ImportedStation[],
  onProgress?: ProgressListener,
): Promise<ImportCounts> {
  const collection = getCollection<ImportedDocument>(firestore, 'stations');
  const { docs } = await collection.get();
  const matches = matchStations(
    stations,
    docs.map((snapshot) => ({ ...snapshot.data(), snapshot })),
  );

  const creations = stations
    .filter((station) => !matches.has(station))
    .map((station) => prepareCreation(collection, station));
  if (docs.length + creations.length > MAX_STATION_COUNT) {
    throw new Error(
      `Adding ${creations.length} stations to the ${docs.length} stored would exceed the limit of ${MAX_STATION_COUNT}. Nothing was imported.`,
    );
  }
  const updates = [...matches].flatMap(([station, stored]) => prepareUpdate(station, stored) ?? []);

  const writes = [...creations, ...updates];
  for (let startIndex = 0; startIndex < writes.length; startIndex += BATCH_SIZE) {
    const batchWrites = writes.slice(startIndex, startIndex + BATCH_SIZE);
    await commitWrites(firestore, batchWrites);
    onProgress?.(startIndex + batchWrites.length, writes.length);
  }
  return {
    createdCount: creations.length,
    updatedCount: updates.length,
    unchangedCount: stations.length - writes.length,
  };
}

function prepareCreation(
  collection: CollectionReference<ImportedDocument>,
  station: ImportedStation,
): Write {
  return (batch) =>
    batch.create(collection.doc(), {
      ...toNewStation(station),
      importedPosition: { lat: station.lat, lng: station.lng },
      updatedAt: FieldValue.serverTimestamp(),
    });
}

function prepareUpdate(station: ImportedStation, stored: LoadedStation): Write | null {
  const changes = getChanges(station, stored);
  if (Object.keys(changes).length === 0) return null;
  // The precondition protects an edit that a moderator makes during the import.
  const { ref, updateTime } = stored.snapshot;
  return (batch) =>
    batch.update(
      ref,
      { ...changes, updatedAt: FieldValue.serverTimestamp() },
      { lastUpdateTime: updateTime },
    );
}

async function commitWrites(firestore: Firestore, writes: Write[]): Promise<void> {
  const batch = firestore.batch();
  for (const addWrite of writes) addWrite(batch);
  try {
    await batch.commit();
  } catch (error) {
    if (!hasGrpcStatus(error, [GrpcStatus.FAILED_PRECONDITION])) throw error;
    throw new Error('A station was edited during the import. Run the import again to finish it.', {
      cause: error,
    });
  }
}
