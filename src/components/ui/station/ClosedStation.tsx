import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/primitives';

export function ClosedStation(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="warning"
      title={t('common.station.closedPermanently')}
      message={t('station.closedMessage')}
    />
  );
}
