import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components/ui/primitives';
import { TopicCard } from '@/components/ui/settings/TopicCard';
import { WaitLegend } from '@/components/ui/settings/WaitLegend';

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const help = t('info.help', { returnObjects: true });
  return (
    <Screen header={<ScreenHeader title={help.title} />}>
      <WaitLegend />
      <TopicCard icon="timer-sand" topic={help.estimates} />
      <TopicCard icon="timer-outline" topic={help.reporting} />
      <TopicCard icon="road-variant" topic={help.trips} />
      <TopicCard icon="cloud-off-outline" topic={help.offline} />
      <TopicCard icon="pencil-outline" topic={help.corrections} />
    </Screen>
  );
}
