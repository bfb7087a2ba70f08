import type { Services } from '@/lib/services';
import type { CoreStores } from '@/store/coreStores';
import { MAX_SAVED_TRIP_COUNT, savedTripSchema } from '@domain/trips/savedTrip';
import type { SavedTrip, SavedTripFields } from '@domain/trips/savedTrip';
import { MAX_VEHICLE_COUNT, vehicleSchema } from '@domain/trips/vehicle';
import type { Vehicle, VehicleFields } from '@domain/trips/vehicle';

import { createOwnedListStore, type OwnedListStore } from './ownedListStore';
import { createTripDraftStore, type TripDraftStore } from './tripDraftStore';

export interface TripStores {
  savedTrips: OwnedListStore<SavedTripFields, SavedTrip>;
  tripDraft: TripDraftStore;
  vehicles: OwnedListStore<VehicleFields, Vehicle>;
}

export function createTripStores(services: Services, core: CoreStores): TripStores {
  const { backend, storage } = services;
  return {
    savedTrips: createOwnedListStore(
      {
        storage,
        name: 'savedTrips',
        collection: backend.trips,
        documentSchema: savedTripSchema,
        maxCount: MAX_SAVED_TRIP_COUNT,
        toDocument: (id, fields) => ({ ...fields, id, createdAt: core.clock.getState().now }),
        compareDocuments: (first, second) => second.createdAt - first.createdAt,
      },
      core,
    ),
    tripDraft: createTripDraftStore(services, core.session),
    vehicles: createOwnedListStore(
      {
        storage,
        name: 'vehicles',
        collection: backend.vehicles,
        documentSchema: vehicleSchema,
        maxCount: MAX_VEHICLE_COUNT,
        toDocument: (id, fields) => ({ ...fields, id }),
        compareDocuments: (first, second) => first.name.localeCompare(second.name),
      },
      core,
    ),
  };
}
