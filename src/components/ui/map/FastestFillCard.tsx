import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, Row, Text } from '@/components/ui/primitives';
import { useLinks } from '@/hooks/useLinks';
import { useAppStore } from '@/hooks/useRuntime';
import { formatDistance, formatDuration, joinParts } from '@/utils/format';
import { formatHours } from '@/utils/formatHours';
import type { RankedStation } from '@domain/nearby/fastestFill';

import { CARD_FONT_SCALE_LIMIT, MapCard, MapCardHeading } from './MapCard';
import { StationSummary } from './StationSummary';

interface FastestFillCardProps extends RankedStation {
  kind: 'fastest' | 'nearest';
}

export function FastestFillCard(props: FastestFillCardProps): ReactNode {
  const { kind, station, distanceKm, totalMinutes, waitSource } = props;
  const { t } = useTranslation();
  const { openDirections } = useLinks();
  const hasPollSucceeded = useAppStore(
    'estimates',
    (state) => state.updatedAt !== null && !state.hasPollFailed,
  );
  const titleKey = kind === 'fastest' && waitSource !== 'live' ? 'likelyFastest' : kind;
  // A total that rests on the default wait ranks the station, but is not shown as a figure.
  const totalOrHours =
    waitSource === 'default'
      ? formatHours(t, station.hours)
      : t('map.card.withDrive', { duration: formatDuration(t, totalMinutes) });
  return (
    <MapCard>
      <MapCardHeading
        icon={kind === 'fastest' ? 'lightning-bolt' : 'map-marker'}
        title={t(`map.card.${titleKey}`)}
      />
      <Row gap="sm">
        <Column fill>
          <StationSummary
            station={station}
            detail={joinParts(formatDistance(t, distanceKm), totalOrHours)}
          />
        </Column>
        <IconButton
          icon="directions"
          variant="primary"
          accessibilityLabel={t('map.card.directions')}
          onPress={() => openDirections({ destination: station })}
        />
      </Row>
      {kind === 'nearest' && hasPollSucceeded && (
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}>
          {t('map.card.reportFirst')}
        </Text>
      )}
    </MapCard>
  );
}
