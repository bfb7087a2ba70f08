import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '@/components/ui/primitives';
import { OfflineBanner } from '@/components/ui/wait/OfflineBanner';

export function TripScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.trip')} />}>
      <OfflineBanner />
    </Screen>
  );
}
