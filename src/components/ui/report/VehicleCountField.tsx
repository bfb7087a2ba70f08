import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, Figure, Row, Text } from '@/components/ui/primitives';
import { RADIUS, SPACING } from '@/constants/layout';
import type { ReportFormControl } from '@/hooks/report/useReportForm';
import { createStyleHook } from '@/hooks/useTheme';
import { MAX_VEHICLE_COUNT } from '@domain/reports/report';

import { ChoiceButton } from './ChoiceButton';
import { FieldGroup } from './FieldGroup';
import { StepButton } from './StepButton';

const QUICK_COUNTS = [5, 10, 20, 40];

export function VehicleCountField({ control }: { control: ReportFormControl }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'vehicleCount' });
  const { value: count, onChange } = field;

  function changeCount(step: number): void {
    onChange(Math.min(MAX_VEHICLE_COUNT, Math.max(0, (count ?? 0) + step)));
  }

  return (
    <FieldGroup
      role="group"
      label={t('report.vehicles.label')}
      error={fieldState.invalid ? t('report.vehicles.required') : undefined}
    >
      <Row gap="sm" style={[styles.stepper, fieldState.invalid && styles.invalid]}>
        <StepButton
          icon="minus"
          accessibilityLabel={t('report.vehicles.decrease')}
          onStep={() => changeCount(-1)}
        />
        <Column
          fill
          accessible
          align="center"
          aria-live="polite"
          aria-label={count === null ? undefined : t('common.units.vehicles', { count })}
        >
          {count === null ? (
            <Text color="textMuted" align="center">
              {t('report.vehicles.unset')}
            </Text>
          ) : (
            <Figure value={count} size={32} />
          )}
        </Column>
        <StepButton
          icon="plus"
          accessibilityLabel={t('report.vehicles.increase')}
          onStep={() => changeCount(1)}
        />
      </Row>
      <Row gap="sm">
        {QUICK_COUNTS.map((quickCount) => (
          <ChoiceButton
            key={quickCount}
            variant="pill"
            label={String(quickCount)}
            accessibilityLabel={t('common.units.vehicles', { count: quickCount })}
            isSelected={count === quickCount}
            onPress={() => onChange(quickCount)}
          />
        ))}
      </Row>
    </FieldGroup>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stepper: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.xl,
  },
  invalid: { borderColor: colors.errorText },
}));
