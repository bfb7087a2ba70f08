import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, DiscardGuard, Screen, ScreenHeader } from '@/components/ui/primitives';
import { useVehicleForm } from '@/hooks/trip/useVehicleForm';
import { MAX_VEHICLE_COUNT, type VehicleFields } from '@domain/trips/vehicle';

import { PresetChips } from './PresetChips';
import { SaveErrorBanner } from './SaveErrorBanner';
import { VehicleInputs } from './VehicleInputs';

interface VehicleFormProps {
  title: string;
  submitLabel: string;
  note?: string;
  initialVehicle: VehicleFields | undefined;
  /** The screen closes when this resolves, and keeps the input when it rejects. */
  onSubmit: (vehicle: VehicleFields) => Promise<void>;
}

export function VehicleForm({
  title,
  submitLabel,
  note,
  initialVehicle,
  onSubmit,
}: VehicleFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useVehicleForm(initialVehicle);
  const { mutate, error, isPending, isSuccess } = useMutation({ mutationFn: onSubmit });
  const footer = (
    <>
      <SaveErrorBanner
        error={error}
        listFullMessage={t('saved.vehicles.listFull', { maxCount: MAX_VEHICLE_COUNT })}
      />
      <Button
        label={submitLabel}
        isLoading={isPending || isSuccess}
        onPress={form.handleSubmit((vehicle) => mutate(vehicle))}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <PresetChips form={form} />
      <VehicleInputs form={form} />
      {note ? <Banner tone="neutral" icon="cellphone" message={note} /> : null}
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} isSaved={isSuccess} />
    </Screen>
  );
}
