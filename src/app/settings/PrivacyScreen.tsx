import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components/ui/primitives';
import { TopicCard } from '@/components/ui/settings/TopicCard';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const privacy = t('info.privacy', { returnObjects: true });
  return (
    <Screen header={<ScreenHeader title={privacy.title} />}>
      <TopicCard icon="crosshairs-gps" topic={privacy.location} />
      <TopicCard icon="timer-outline" topic={privacy.reports} />
      <TopicCard icon="account-outline" topic={privacy.account} />
      <TopicCard icon="cloud-outline" topic={privacy.services} />
      <TopicCard icon="delete-outline" topic={privacy.deletion} />
    </Screen>
  );
}
