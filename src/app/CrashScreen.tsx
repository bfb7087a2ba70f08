import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui/primitives';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        illustration="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.actions.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
