import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatError } from '@/utils/formatError';

import { Banner } from './Banner';

interface ErrorBannerProps {
  error: unknown;
  onRetry?: () => void;
}

/** A failed request beside content that stays on screen. Renders nothing without an `error`. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const action = onRetry && { label: t('common.actions.retry'), onPress: onRetry };
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={formatError(t, error)}
      action={action}
    />
  );
}
