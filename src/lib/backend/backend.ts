import type { CallableName, CallableRequest, CallableResponse } from '@domain/callables';
import type { CorrectionFields } from '@domain/moderation/correction';
import type { Station } from '@domain/stations/station';
import type { SavedTrip, SavedTripFields } from '@domain/trips/savedTrip';
import type { Vehicle, VehicleFields } from '@domain/trips/vehicle';

import type { AccountClient } from './accountClient';

/** A collection whose documents only their owner can read and write. */
export interface OwnedCollection<Fields, Document> {
  listDocuments(userId: string): Promise<Document[]>;
  /** The caller generates `id`, so a retry after a timeout cannot create a second document. */
  saveDocument(userId: string, id: string, fields: Fields): Promise<void>;
  deleteDocument(id: string): Promise<void>;
}

export type OwnCorrection = CorrectionFields & {
  id: string;
  state: 'pending' | 'approved' | 'rejected';
  createdAt: number;
};

/** Every request rejects with a `BackendError`, at the latest after 10 s. */
export interface Backend {
  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
    options?: { timeoutMs: number },
  ): Promise<CallableResponse<Name>>;
  /** Stations changed at or after the server time `updatedSince`. */
  fetchStations(updatedSince: number): Promise<Station[]>;
  account: AccountClient;
  vehicles: OwnedCollection<VehicleFields, Vehicle>;
  trips: OwnedCollection<SavedTripFields, SavedTrip>;
  corrections: OwnedCollection<CorrectionFields, OwnCorrection>;
}
