import type { TripPlan } from './plan';
import type { VehicleFields } from './vehicle';

/** `trips/{id}` holds these fields, `userId` and a server timestamp `createdAt`. */
export interface SavedTripFields extends TripPlan {
  /** `null` for a preset or an unsaved vehicle. */
  vehicleId: string | null;
  /** A copy, so that the trip opens after the vehicle is edited or deleted. */
  vehicle: VehicleFields;
  /** `null` when the origin was the driver's location. */
  originName: string | null;
  originLat: number;
  originLng: number;
  destName: string;
  destLat: number;
  destLng: number;
  startFillPct: number;
}

export interface SavedTrip extends SavedTripFields {
  id: string;
  createdAt: number;
}
