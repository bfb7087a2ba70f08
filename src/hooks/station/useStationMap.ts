import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ThemedMapProps } from '@/components/ui/primitives/ThemedMap';
import { useLanguage } from '@/hooks/useLanguage';
import { getStationMarkerImage } from '@/lib/map/markerImage';
import { joinParts } from '@/utils/format';
import { formatWaitSummary } from '@/utils/formatWaitSummary';
import type { WaitEstimate } from '@domain/estimates/estimate';
import { getBoundsAround, type Bounds } from '@domain/geo/bounds';
import type { Coordinates } from '@domain/geo/coordinates';
import { getLocalizedName } from '@domain/language';
import type { Station } from '@domain/stations/station';

const MAP_RADIUS_KM = 0.4;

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
      initialBounds: getMapBounds({ lat, lng }),
      markers: [{ id, lat, lng, image, accessibilityLabel }],
      isInteractive: false,
    }),
    [id, lat, lng, image, accessibilityLabel],
  );
}

/** A pin rises above its point, so `point` sits a quarter of the way up the map. */
function getMapBounds(point: Coordinates): Bounds {
  const bounds = getBoundsAround(point, MAP_RADIUS_KM);
  return { ...bounds, south: point.lat - (bounds.north - point.lat) / 3 };
}
