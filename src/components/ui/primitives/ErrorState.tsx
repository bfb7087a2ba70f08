import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatError } from '@/utils/formatError';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

/** A failed request when there is nothing else to show. */
export function ErrorState({ error, onRetry, title }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="offline"
      title={title ?? t('common.errors.loadFailed')}
      message={formatError(t, error)}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
