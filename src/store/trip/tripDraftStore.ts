import * as z from 'zod';

import type { Services } from '@/lib/services';
import { createPersistedStore } from '@/store/persistedStore';
import type { PersistedStore } from '@/store/persistedStore';
import type { SessionStore } from '@/store/sessionStore';
import { coordinatesSchema } from '@domain/geo/coordinates';
import type { Destination } from '@domain/trips/callables';
import type { TripInput } from '@domain/trips/plannedTrip';
import { vehicleFieldsSchema } from '@domain/trips/vehicle';
import type { VehicleFields } from '@domain/trips/vehicle';
import { PRESET_IDS } from '@domain/trips/vehiclePresets';

const MAX_RECENT_DESTINATION_COUNT = 6;

const destinationSchema = coordinatesSchema.extend({
  name: z.string(),
  nearestTown: z.object({ name: z.string(), distanceKm: z.number() }).nullable(),
});

const vehicleChoiceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('saved'), vehicleId: z.string() }),
  z.object({ kind: z.literal('preset'), presetId: z.enum(PRESET_IDS) }),
  z.object({ kind: z.literal('unsaved'), vehicle: vehicleFieldsSchema }),
]);

const schema = z.object({
  vehicleChoice: vehicleChoiceSchema.nullable(),
  /** The vehicle last entered without saving it to an account. */
  unsavedVehicle: vehicleFieldsSchema.nullable(),
  recentDestinations: z.array(destinationSchema),
});

export type VehicleChoice = z.infer<typeof vehicleChoiceSchema>;
export type EndpointField = 'origin' | 'destination';
export type Endpoint = Destination | 'current_location';

/** The endpoints and the fill are not stored: they would be wrong by the next launch. */
interface TripDraft extends z.infer<typeof schema> {
  origin: Endpoint | null;
  destination: Endpoint | null;
  startFillPct: number;
}

interface TripDraftState extends TripDraft {
  setEndpoint(field: EndpointField, endpoint: Endpoint): void;
  swapEndpoints(): void;
  /** Fills the form from a plan, which may have been saved or replanned. */
  loadInput(input: TripInput): void;
  setStartFillPct(startFillPct: number): void;
  selectVehicle(vehicleChoice: VehicleChoice): void;
  setUnsavedVehicle(vehicle: VehicleFields): void;
  clearRecentDestinations(): void;
}

export type TripDraftStore = PersistedStore<TripDraftState>;

const INITIAL_DRAFT: TripDraft = {
  origin: 'current_location',
  destination: null,
  startFillPct: 50,
  vehicleChoice: null,
  unsavedVehicle: null,
  recentDestinations: [],
};

export function createTripDraftStore({ storage }: Services, session: SessionStore): TripDraftStore {
  const store = createPersistedStore<TripDraftState>(
    { storage, name: 'tripDraft', version: 1, schema },
    (set, get) => ({
      ...INITIAL_DRAFT,
      setEndpoint(field, endpoint) {
        const recentDestinations = addRecentDestination(get().recentDestinations, endpoint);
        set({ [field]: endpoint, recentDestinations });
      },
      swapEndpoints: () => set({ origin: get().destination, destination: get().origin }),
      loadInput: ({ origin: { name, lat, lng }, destination, startFillPct }) =>
        set({
          origin: name === null ? 'current_location' : { name, lat, lng, nearestTown: null },
          destination: { ...destination, nearestTown: null },
          startFillPct,
        }),
      setStartFillPct: (startFillPct) => set({ startFillPct }),
      selectVehicle: (vehicleChoice) => set({ vehicleChoice }),
      setUnsavedVehicle: (vehicle) =>
        set({ unsavedVehicle: vehicle, vehicleChoice: { kind: 'unsaved', vehicle } }),
      clearRecentDestinations: () => set({ recentDestinations: [] }),
    }),
  );

  session.subscribe(({ userId, deletedUserId }, previous) => {
    if (deletedUserId !== null && deletedUserId !== previous.deletedUserId) {
      store.setState(INITIAL_DRAFT);
    } else if (previous.userId !== null && userId !== previous.userId) {
      // The choice can be a copy of a vehicle from one of that user's saved trips.
      store.setState({ vehicleChoice: null });
    }
  });
  return store;
}

function addRecentDestination(destinations: Destination[], endpoint: Endpoint): Destination[] {
  if (endpoint === 'current_location') return destinations;
  const others = destinations.filter(
    ({ lat, lng }) => lat !== endpoint.lat || lng !== endpoint.lng,
  );
  return [endpoint, ...others].slice(0, MAX_RECENT_DESTINATION_COUNT);
}
