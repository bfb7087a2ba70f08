import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/primitives';
import type { ReportFormControl } from '@/hooks/report/useReportForm';
import { PRESSURES, PUMP_STATUSES } from '@domain/reports/report';

import { ChoiceButton } from './ChoiceButton';
import { FieldGroup } from './FieldGroup';

export function PumpStatusField({ control }: { control: ReportFormControl }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'pumpStatus',
    rules: { deps: 'waitMinutes' },
  });
  return (
    <FieldGroup
      label={t('report.pumpStatus.label')}
      error={fieldState.invalid ? t('report.pumpStatus.required') : undefined}
    >
      <ChoiceRow
        options={PUMP_STATUSES}
        getLabel={(status) => t(`report.pumpStatus.${status}`)}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldGroup>
  );
}

export function PressureField({ control }: { control: ReportFormControl }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'pressure' });
  return (
    <FieldGroup label={t('report.pressure.label')}>
      <ChoiceRow
        options={PRESSURES}
        getLabel={(pressure) => t(`report.pressure.${pressure}`)}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldGroup>
  );
}

interface ChoiceRowProps<Option> {
  options: readonly Option[];
  getLabel: (option: Option) => string;
  value: Option | null;
  onChange: (value: Option | null) => void;
}

/** Pressing the selected option clears it. */
function ChoiceRow<Option extends string>(props: ChoiceRowProps<Option>): ReactNode {
  const { options, getLabel, value, onChange } = props;
  return (
    <Row gap="sm" align="stretch">
      {options.map((option) => (
        <ChoiceButton
          key={option}
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option === value ? null : option)}
        />
      ))}
    </Row>
  );
}
