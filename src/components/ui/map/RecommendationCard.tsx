import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationProblem } from '@/hooks/map/useLocationProblem';
import { useMapMessages } from '@/hooks/map/useMapMessages';
import { useNearbyStations } from '@/hooks/map/useNearbyStations';
import { useStationsStatus } from '@/hooks/map/useStationsStatus';
import { useWaitSnapshot } from '@/hooks/map/useWaitSnapshot';
import { useAppStore } from '@/hooks/useRuntime';
import { getRecommendation } from '@domain/nearby/recommendation';

import { AtPumpCard } from './AtPumpCard';
import { FastestFillCard } from './FastestFillCard';
import { MessageCard } from './MessageCard';
import { ProgressCard } from './ProgressCard';

/** Where to fill, or why there is no answer yet. Memoised, so that a pan does not rank again. */
export const RecommendationCard = memo(function RecommendationCard(): ReactNode {
  const { t } = useTranslation();
  const messages = useMapMessages();
  const status = useStationsStatus();
  const locationProblem = useLocationProblem();
  const position = useAppStore('location', (state) => state.position);
  const nearbyStations = useNearbyStations(useAppStore('stations', (state) => state.stations));
  const snapshot = useWaitSnapshot();

  if (status === 'loading') return <ProgressCard label={t('map.loading')} />;
  if (status === 'failed') {
    return <MessageCard icon="cloud-off-outline" tone="warning" {...messages.loadFailed} />;
  }
  if (status === 'empty') return <MessageCard icon="gas-station" {...messages.noStations} />;
  if (!position)
    return locationProblem ? null : <ProgressCard label={t('map.location.locating')} />;

  const recommendation = getRecommendation(nearbyStations, position.accuracyM, snapshot);
  switch (recommendation.kind) {
    case 'atPump':
      return <AtPumpCard station={recommendation.station} />;
    case 'fastest':
    case 'nearest':
      return <FastestFillCard {...recommendation} />;
    case 'noneAvailable':
      return <MessageCard icon="gas-station-off" tone="warning" {...messages.noneAvailable} />;
    case 'noneNearby':
      return <MessageCard icon="gas-station" {...messages.noneNearby} />;
  }
});
