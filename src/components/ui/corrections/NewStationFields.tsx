import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, FormTextField } from '@/components/ui/primitives';
import type { CorrectionFields } from '@domain/moderation/correction';
import { DRIVER_DUPLICATE_RADIUS_KM } from '@domain/moderation/duplicateStation';
import { getMaxLength } from '@domain/moderation/stationTextFields';

import { DuplicateStationBanner } from './DuplicateStationBanner';
import { PinPicker } from './PinPicker';

export function NewStationFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<CorrectionFields>();
  return (
    <>
      <PinPicker />
      <DuplicateStationBanner radiusKm={DRIVER_DUPLICATE_RADIUS_KM} />
      <FormTextField
        control={control}
        name="text"
        label={t('corrections.add.nameLabel')}
        placeholder={t('corrections.add.namePlaceholder')}
        errorMessage={t('corrections.tooLong')}
        maxLength={getMaxLength('name')}
        autoCapitalize="words"
      />
      <Banner tone="info" icon="shield-check-outline" message={t('corrections.add.reviewNotice')} />
    </>
  );
}
