import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ThemedMapProps } from '@/components/ui/primitives/ThemedMap';
import { useLanguage } from '@/hooks/useLanguage';
import { getStationMarkerImage } from '@/lib/map/markerImage';
import { joinParts } from '@/utils/format';
import { formatWaitSummary } from '@/utils/formatWaitSummary';
import type { WaitEstimate } from '@domain/estimates/estimate';
import { getBoundsAround } from '@domain/geo/bounds';
import { getLocalizedName } from '@domain/language';
import type { Station } from '@domain/stations/station';

const MAP_RADIUS_KM = 0.3;

/** The props of a fixed map that shows the pin of `station`. */
export function useStationMap(
  station: Station,
  estimate: WaitEstimate | undefined,
): ThemedMapProps {
  const { t } = useTranslation();
  const name = getLocalizedName(station, useLanguage());
  const accessibilityLabel = joinParts(name, formatWaitSummary(t, estimate));
  const image = getStationMarkerImage(estimate);
  const { id, lat, lng } = station;
  return useMemo(
    () => ({
      initialBounds: getBoundsAround({ lat, lng }, MAP_RADIUS_KM),
      markers: [{ id, lat, lng, image, accessibilityLabel }],
      isInteractive: false,
    }),
    [id, lat, lng, image, accessibilityLabel],
  );
}
