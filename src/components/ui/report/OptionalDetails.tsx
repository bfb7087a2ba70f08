import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField, Icon, ListRow } from '@/components/ui/primitives';
import type { ReportFormControl } from '@/hooks/report/useReportForm';
import { MAX_NOTE_LENGTH } from '@domain/reports/report';

import { PressureField, PumpStatusField } from './ChoiceFields';

interface OptionalDetailsProps {
  control: ReportFormControl;
  includesPumpStatus: boolean;
}

/** Stays expanded once opened, so that everything that will be sent is visible. */
export function OptionalDetails({ control, includesPumpStatus }: OptionalDetailsProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded) {
    return (
      <ListRow
        title={t('report.details.title')}
        description={t(includesPumpStatus ? 'report.details.all' : 'report.details.withoutStatus')}
        trailing={<Icon name="chevron-down" size={26} />}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      {includesPumpStatus && <PumpStatusField control={control} />}
      <PressureField control={control} />
      <FormTextField
        control={control}
        name="note"
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        maxLength={MAX_NOTE_LENGTH}
        label={t('report.note.label')}
        placeholder={t('report.note.placeholder')}
        hint={t('report.note.hint')}
        errorMessage={t('report.note.tooLong', { limit: MAX_NOTE_LENGTH })}
      />
    </>
  );
}
