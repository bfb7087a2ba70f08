import * as z from 'zod';

export const MAX_VEHICLE_COUNT = 10;

export const VEHICLE_LIMITS = {
  nameLength: { min: 1, max: 40 },
  capacityKg: { min: 3, max: 20 },
  mileageKmPerKg: { min: 5, max: 40 },
  reservePct: { min: 5, max: 40 },
} as const;

const { nameLength, capacityKg, mileageKmPerKg, reservePct } = VEHICLE_LIMITS;

export const vehicleSpecSchema = z.object({
  capacityKg: z.number().min(capacityKg.min).max(capacityKg.max),
  mileageKmPerKg: z.number().min(mileageKmPerKg.min).max(mileageKmPerKg.max),
  reservePct: z.int().min(reservePct.min).max(reservePct.max),
});

export const vehicleFieldsSchema = vehicleSpecSchema.extend({
  name: z.string().trim().min(nameLength.min).max(nameLength.max),
});

export const vehicleSchema = vehicleFieldsSchema.extend({ id: z.string() });

export type VehicleSpec = z.infer<typeof vehicleSpecSchema>;

/** `vehicles/{id}` holds these fields and `userId`. */
export type VehicleFields = z.infer<typeof vehicleFieldsSchema>;

export type Vehicle = z.infer<typeof vehicleSchema>;

export function getRangeKm(vehicle: VehicleSpec, fillPct: number): number {
  return (vehicle.capacityKg * vehicle.mileageKmPerKg * fillPct) / 100;
}

/** The distance until the reserve is reached; 0 when `fillPct` is at or below the reserve. */
export function getUsableRangeKm(vehicle: VehicleSpec, fillPct: number): number {
  return getRangeKm(vehicle, Math.max(0, fillPct - vehicle.reservePct));
}

export function isAtReserve(vehicle: VehicleSpec, fillPct: number): boolean {
  return fillPct <= vehicle.reservePct;
}

export function hasSameSpec(first: VehicleSpec, second: VehicleSpec): boolean {
  return (
    first.capacityKg === second.capacityKg &&
    first.mileageKmPerKg === second.mileageKmPerKg &&
    first.reservePct === second.reservePct
  );
}
