import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListRow, Row } from '@/components/ui/primitives';
import type { ReportForm } from '@/hooks/report/useReportForm';
import { formatWait, formatWaitValue } from '@/utils/format';

import { ChoiceButton } from './ChoiceButton';
import { FieldGroup } from './FieldGroup';

const PRESET_ROWS = [
  [0, 5, 10, 15],
  [20, 30, 45, 60],
];

/** A prefilled wait that is not a preset gets a choice of its own, so it is never rounded. */
export function WaitField({ control, config }: Pick<ReportForm, 'control' | 'config'>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'waitMinutes',
    rules: { deps: 'vehicleCount' },
  });
  const { prefillSource } = config;
  const prefillMinutes = config.initialValues.waitMinutes;
  return (
    <FieldGroup
      label={t(prefillSource === 'timer' ? 'report.wait.timerLabel' : 'report.wait.label')}
      error={fieldState.invalid ? t('report.wait.required') : undefined}
    >
      {prefillSource && prefillMinutes !== null && !PRESET_ROWS.flat().includes(prefillMinutes) && (
        <ListRow
          title={t(`report.wait.prefill.${prefillSource}`, { wait: formatWait(t, prefillMinutes) })}
          isSelected={field.value === prefillMinutes}
          onPress={() => field.onChange(prefillMinutes)}
        />
      )}
      {PRESET_ROWS.map((presets) => (
        <Row key={presets[0]} gap="sm">
          {presets.map((minutes) => (
            <ChoiceButton
              key={minutes}
              variant="figure"
              label={formatWaitValue(minutes)}
              accessibilityLabel={formatWait(t, minutes)}
              isSelected={field.value === minutes}
              onPress={() => field.onChange(minutes)}
            />
          ))}
        </Row>
      ))}
    </FieldGroup>
  );
}
