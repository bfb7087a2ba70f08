import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/primitives';
import { useLinks } from '@/hooks/useLinks';
import { useAppStore, useStores } from '@/hooks/useRuntime';
import { useEstimate } from '@/hooks/useStation';
import { useStationName } from '@/hooks/useStationName';
import { formatTime } from '@/utils/format';
import { formatWaitSummary } from '@/utils/formatWaitSummary';
import { buildDirectionsUrl } from '@/utils/googleMapsUrl';
import type { Station } from '@domain/stations/station';

export function ShareButton({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const { shareText } = useLinks();
  const { clock } = useStores();
  const name = useStationName(station.id);
  const estimate = useEstimate(station.id);

  /** The message is read later, so it gives the time of the report instead of its age. */
  function formatStatus(): string | null {
    if (station.status === 'closed') return t('common.station.closedPermanently');
    const reportedAt = estimate?.noGasReportedAt ?? estimate?.latestAt;
    if (!reportedAt) return null;
    const time = formatTime(reportedAt, clock.getState().now);
    return t('station.sharedWait', { summary: formatWaitSummary(t, estimate), time });
  }

  function shareStation(): void {
    const url = buildDirectionsUrl({ destination: station });
    shareText([name, station.addressText, formatStatus(), url].filter(Boolean).join('\n'));
  }

  return (
    <IconButton
      variant="floating"
      icon="share-variant-outline"
      accessibilityLabel={t('common.actions.share')}
      onPress={shareStation}
    />
  );
}

export function FavoriteButton({ stationId }: { stationId: string }): ReactNode {
  const { t } = useTranslation();
  const isFavorite = useAppStore('favorites', (state) => state.stationIds.includes(stationId));
  const toggleFavorite = useAppStore('favorites', (state) => state.toggleFavorite);
  return (
    <IconButton
      variant="floating"
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'danger' : 'text'}
      accessibilityLabel={t(isFavorite ? 'station.removeFavorite' : 'station.addFavorite')}
      onPress={() => toggleFavorite(stationId)}
    />
  );
}
