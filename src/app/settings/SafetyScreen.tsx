import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components/ui/primitives';
import { TopicCard } from '@/components/ui/settings/TopicCard';

export function SafetyScreen(): ReactNode {
  const { t } = useTranslation();
  const safety = t('info.safety', { returnObjects: true });
  return (
    <Screen header={<ScreenHeader title={safety.title} />}>
      <TopicCard icon="steering-off" topic={safety.driving} />
      <TopicCard icon="gas-station" topic={safety.pump} />
      <TopicCard icon="timer-sand" topic={safety.estimates} />
      <TopicCard icon="gauge-low" topic={safety.reserve} />
    </Screen>
  );
}
