import type { Coordinates } from '@domain/geo/coordinates';

import type { PlanStrategy, TripPlan } from './plan';
import type { VehicleFields } from './vehicle';

/** What the driver asked for, apart from the vehicle. */
export interface TripInput {
  /** The document id that saving uses, so a retry or a second save replaces the first. */
  tripId: string;
  /** `name` is `null` for the driver's location. */
  origin: Coordinates & { name: string | null };
  destination: Coordinates & { name: string };
  startFillPct: number;
  strategy: PlanStrategy;
}

export interface TripVehicle extends VehicleFields {
  /** `null` for a preset or an unsaved vehicle. */
  id: string | null;
}

export interface PlannedTrip {
  input: TripInput;
  vehicle: TripVehicle;
  plan: TripPlan;
}
