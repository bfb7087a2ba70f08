import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { VehicleFields } from '@domain/trips/vehicle';
import { toVehicleFormValues, vehicleFormSchema } from '@domain/trips/vehicleForm';
import type { VehicleFormValues } from '@domain/trips/vehicleForm';

export type VehicleFormApi = UseFormReturn<VehicleFormValues, unknown, VehicleFields>;

export function useVehicleForm(vehicle: VehicleFields | undefined): VehicleFormApi {
  return useForm({
    resolver: zodResolver(vehicleFormSchema),
    defaultValues: toVehicleFormValues(vehicle),
    mode: 'onTouched',
  });
}
