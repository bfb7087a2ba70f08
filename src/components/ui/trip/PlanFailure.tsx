import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui/primitives';
import { getErrorCode } from '@/lib/backend/backendError';
import { formatError } from '@/utils/formatError';

export function PlanFailure({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  switch (getErrorCode(error)) {
    case 'out-of-range':
      return (
        <EmptyState
          illustration="warning"
          title={t('trip.errors.outsideCoverage.title')}
          message={t('trip.errors.outsideCoverage.message')}
        />
      );
    case 'unavailable':
      return (
        <EmptyState
          illustration="offline"
          title={t('trip.errors.offline.title')}
          message={t('trip.errors.offline.message')}
        />
      );
    default:
      return (
        <EmptyState
          illustration="offline"
          title={t('trip.errors.failed')}
          message={formatError(t, error)}
        />
      );
  }
}

interface PlanFailureButtonProps {
  error: unknown;
  onRetry: () => void;
}

export function PlanFailureButton({ error, onRetry }: PlanFailureButtonProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  if (getErrorCode(error) === 'out-of-range') {
    return <Button icon="pencil-outline" label={t('trip.plan.changeTrip')} onPress={goBack} />;
  }
  return <Button icon="refresh" label={t('common.actions.retry')} onPress={onRetry} />;
}
