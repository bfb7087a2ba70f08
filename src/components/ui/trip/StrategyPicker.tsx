import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, SegmentedControl, Text } from '@/components/ui/primitives';
import { formatDuration } from '@/utils/format';
import { PLAN_STRATEGIES } from '@domain/trips/plan';
import type { PlanStrategy, TripPlan } from '@domain/trips/plan';

interface StrategyPickerProps {
  strategy: PlanStrategy;
  plan: TripPlan | undefined;
  onChange: (strategy: PlanStrategy) => void;
}

/** Hidden when the strategy cannot help: no stop is needed, or no set of stops covers the route. */
export function StrategyPicker({ strategy, plan, onChange }: StrategyPickerProps): ReactNode {
  const { t } = useTranslation();
  if (plan && (plan.stops.length === 0 || plan.status === 'infeasible')) return null;
  const savingMinutes = plan?.leastTimeSavingMinutes ?? 0;
  return (
    <Column gap="xs">
      <SegmentedControl
        accessibilityLabel={t('trip.strategy.label')}
        options={PLAN_STRATEGIES.map((value) => ({ value, label: t(`trip.strategy.${value}`) }))}
        value={strategy}
        onChange={onChange}
      />
      {savingMinutes > 0 && (
        <Text variant="captionBold" color="primaryText" align="center">
          {t('trip.strategy.saving', { duration: formatDuration(t, savingMinutes) })}
        </Text>
      )}
    </Column>
  );
}
