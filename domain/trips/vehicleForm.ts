import * as z from 'zod';

import { parseDecimal } from '@domain/numberText';

import { VEHICLE_LIMITS, vehicleFieldsSchema } from './vehicle';
import type { VehicleFields } from './vehicle';
import { convertLitresToKg, DEFAULT_RESERVE_PCT } from './vehiclePresets';

const { name, capacityKg, mileageKmPerKg, reservePct } = vehicleFieldsSchema.shape;
const decimalText = z.string().transform(parseDecimal);

/** Parses the form's text into `VehicleFields`. */
export const vehicleFormSchema = z.object({
  name,
  capacityKg: decimalText.pipe(capacityKg),
  mileageKmPerKg: decimalText.pipe(mileageKmPerKg),
  reservePct: decimalText.pipe(reservePct),
});

export type VehicleFormValues = z.input<typeof vehicleFormSchema>;

export function toVehicleFormValues(vehicle: VehicleFields | undefined): VehicleFormValues {
  return {
    name: vehicle?.name ?? '',
    capacityKg: String(vehicle?.capacityKg ?? ''),
    mileageKmPerKg: String(vehicle?.mileageKmPerKg ?? ''),
    reservePct: String(vehicle?.reservePct ?? DEFAULT_RESERVE_PCT),
  };
}

/** Cylinders are sold by litres. Converts a `capacityText` that is valid only as litres. */
export function detectLitres(capacityText: string): { litres: number; capacityKg: number } | null {
  const litres = parseDecimal(capacityText);
  const maxKg = VEHICLE_LIMITS.capacityKg.max;
  if (litres === null || litres <= maxKg) return null;
  const convertedKg = convertLitresToKg(litres);
  return convertedKg <= maxKg ? { litres, capacityKg: convertedKg } : null;
}
