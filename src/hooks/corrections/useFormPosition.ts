import { useMemo } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { Coordinates } from '@domain/geo/coordinates';

type PositionValues = Record<keyof Coordinates, number | null | undefined>;

interface FormPosition {
  /** `null` until the pin is placed. */
  position: Coordinates | null;
  setPosition(position: Coordinates | null): void;
  /** Sets a position that does not count as unsaved input. */
  setDefaultPosition(position: Coordinates): void;
  isInvalid: boolean;
}

/** The `lat` and `lng` fields of the enclosing `FormProvider`, as one value. */
export function useFormPosition(): FormPosition {
  const { resetField } = useFormContext<PositionValues>();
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
    setDefaultPosition(position) {
      resetField('lat', { defaultValue: position.lat });
      resetField('lng', { defaultValue: position.lng });
    },
    isInvalid: latitude.fieldState.invalid || longitude.fieldState.invalid,
  };
}
