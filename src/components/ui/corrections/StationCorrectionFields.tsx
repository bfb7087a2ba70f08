import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, ListRow, Section } from '@/components/ui/primitives';
import { useStation } from '@/hooks/useStation';
import { useStationName } from '@/hooks/useStationName';
import { MAX_CORRECTION_TEXT_LENGTH } from '@domain/moderation/correction';
import type { CorrectionFields } from '@domain/moderation/correction';

import { CORRECTION_ICONS } from './correctionIcons';
import { PinPicker } from './PinPicker';

const KINDS = ['wrong_location', 'closed', 'other'] as const;

export function StationCorrectionFields({ stationId }: { stationId: string }): ReactNode {
  const { t } = useTranslation();
  const station = useStation(stationId);
  const name = useStationName(stationId);
  const { control, clearErrors } = useFormContext<CorrectionFields>();
  const { value: selectedKind, onChange } = useController({ control, name: 'kind' }).field;

  function selectKind(kind: (typeof KINDS)[number]): void {
    onChange(kind);
    clearErrors();
  }

  const isTextRequired = selectedKind === 'other';
  return (
    <>
      <Section title={t('corrections.suggest.question', { name })}>
        {KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={CORRECTION_ICONS[kind]}
            title={t(`corrections.kinds.${kind}`)}
            isSelected={kind === selectedKind}
            onPress={() => selectKind(kind)}
          />
        ))}
      </Section>
      {selectedKind === 'wrong_location' && <PinPicker fallbackCenter={station} />}
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t(isTextRequired ? 'corrections.suggest.change' : 'corrections.suggest.note')}
        errorMessage={t('corrections.suggest.changeMissing')}
        maxLength={MAX_CORRECTION_TEXT_LENGTH}
      />
    </>
  );
}
