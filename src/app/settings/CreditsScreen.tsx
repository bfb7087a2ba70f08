import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components/ui/primitives';
import { TopicCard } from '@/components/ui/settings/TopicCard';

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const credits = t('info.credits', { returnObjects: true });
  return (
    <Screen header={<ScreenHeader title={credits.title} />}>
      <TopicCard icon="rickshaw" topic={credits.drivers} />
      <TopicCard
        icon="map-outline"
        topic={credits.openStreetMap}
        url="https://www.openstreetmap.org/copyright"
      />
      <TopicCard
        icon="city-variant-outline"
        topic={credits.geoNames}
        url="https://www.geonames.org/"
      />
      <TopicCard icon="format-font" topic={credits.fonts} />
    </Screen>
  );
}
