import { useMemo } from 'react';
import { useController } from 'react-hook-form';

import type { Coordinates } from '@domain/geo/coordinates';

type PositionValues = Record<keyof Coordinates, number | null | undefined>;

interface FormPosition {
  /** `null` until the pin is placed. */
  position: Coordinates | null;
  setPosition(position: Coordinates | null): void;
  isInvalid: boolean;
}

/** The `lat` and `lng` fields of the enclosing `FormProvider`, as one value. */
export function useFormPosition(): FormPosition {
  const latitude = useController<PositionValues>({ name: 'lat' });
  const longitude = useController<PositionValues>({ name: 'lng' });
  const lat = latitude.field.value ?? null;
  const lng = longitude.field.value ?? null;
  return {
    position: useMemo(() => (lat === null || lng === null ? null : { lat, lng }), [lat, lng]),
    setPosition(position) {
      latitude.field.onChange(position?.lat ?? null);
      longitude.field.onChange(position?.lng ?? null);
    },
    isInvalid: latitude.fieldState.invalid || longitude.fieldState.invalid,
  };
}
