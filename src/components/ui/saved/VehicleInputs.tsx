import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, FormTextField } from '@/components/ui/primitives';
import type { VehicleFormApi } from '@/hooks/trip/useVehicleForm';
import { VEHICLE_LIMITS, type VehicleSpec } from '@domain/trips/vehicle';
import { detectLitres } from '@domain/trips/vehicleForm';

export function VehicleInputs({ form }: { form: VehicleFormApi }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('saved.form.name.label')}
        placeholder={t('saved.form.name.placeholder')}
        errorMessage={t('saved.form.name.error')}
        maxLength={VEHICLE_LIMITS.nameLength.max}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('capacityKg')}
      />
      <NumberField form={form} name="capacityKg" />
      <LitresHint form={form} />
      <NumberField form={form} name="mileageKmPerKg" />
      <NumberField form={form} name="reservePct" />
    </>
  );
}

function NumberField({ form, name }: { form: VehicleFormApi; name: keyof VehicleSpec }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={form.control}
      name={name}
      label={t(`saved.form.${name}.label`)}
      suffix={t(`saved.form.${name}.unit`)}
      hint={t(`saved.form.${name}.hint`)}
      errorMessage={t(`saved.form.${name}.error`, VEHICLE_LIMITS[name])}
      inputMode={name === 'reservePct' ? 'numeric' : 'decimal'}
      maxLength={6}
    />
  );
}

function LitresHint({ form }: { form: VehicleFormApi }): ReactNode {
  const { t } = useTranslation();
  const conversion = detectLitres(useWatch({ control: form.control, name: 'capacityKg' }));
  if (!conversion) return null;

  const applyConversion = (): void =>
    form.setValue('capacityKg', String(conversion.capacityKg), {
      shouldDirty: true,
      shouldValidate: true,
    });
  return (
    <Banner
      tone="info"
      icon="lightbulb-on-outline"
      message={t('saved.form.litres.message', conversion)}
      action={{ label: t('saved.form.litres.action', conversion), onPress: applyConversion }}
    />
  );
}
