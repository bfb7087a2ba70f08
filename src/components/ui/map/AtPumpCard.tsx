import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';
import { useEstimate } from '@/hooks/useStation';
import { formatWait } from '@/utils/format';
import { getConfirmableMinutes } from '@domain/reports/reportForm';
import type { Station } from '@domain/stations/station';

import { MapCard, MapCardHeading } from './MapCard';
import { StationSummary } from './StationSummary';

interface AtPumpCardProps {
  station: Station;
  onReport: (params: { stationId: string; isConfirmation?: boolean }) => void;
}

export function AtPumpCard({ station, onReport }: AtPumpCardProps): ReactNode {
  const { t } = useTranslation();
  const stationId = station.id;
  const minutes = getConfirmableMinutes(useEstimate(stationId));
  // A running queue timer has measured a better wait than the one to confirm.
  const hasQueueTimer = useAppStore('queueTimer', ({ timer }) => timer?.stationId === stationId);
  return (
    <MapCard>
      <MapCardHeading icon="map-marker-check" title={t('map.card.atPump')} />
      <StationSummary station={station} />
      {minutes === null || hasQueueTimer ? (
        <Button
          icon="timer-outline"
          label={t('map.card.report')}
          onPress={() => onReport({ stationId })}
        />
      ) : (
        <Button
          icon="timer-check-outline"
          label={t('map.card.confirm', { wait: formatWait(t, minutes) })}
          onPress={() => onReport({ stationId, isConfirmation: true })}
        />
      )}
    </MapCard>
  );
}
