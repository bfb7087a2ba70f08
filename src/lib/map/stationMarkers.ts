import type { TFunction } from 'i18next';

import { joinParts } from '@/utils/format';
import { formatWaitSummary } from '@/utils/formatWaitSummary';
import type { WaitEstimate } from '@domain/estimates/estimate';
import { getLocalizedName } from '@domain/language';
import type { Language } from '@domain/language';
import { isCluster } from '@domain/nearby/clusters';
import type { MapItem } from '@domain/nearby/clusters';
import type { WaitSnapshot } from '@domain/nearby/fastestFill';
import { memoize } from '@domain/memoize';

import type { MapMarker } from './mapView';
import { getClusterMarkerImage, getStationMarkerImage } from './markerImage';

interface MarkerContext extends Pick<WaitSnapshot, 'estimatesByStationId'> {
  t: TFunction;
  language: Language;
}

export function getMarkerId(item: MapItem): string {
  return isCluster(item) ? `cluster/${item.clusterId}` : item.id;
}

/** Translation is most of a marker's cost, so the returned function reuses its labels across pans. */
export function createMarkerBuilder(context: MarkerContext): (item: MapItem) => MapMarker {
  const { t, language, estimatesByStationId } = context;
  const getClusterLabel = memoize((value: number) => t('map.cluster', { value }));
  const getWaitLabel = memoize((estimate?: WaitEstimate) => formatWaitSummary(t, estimate));

  return function buildMarker(item) {
    const placement = { id: getMarkerId(item), lat: item.lat, lng: item.lng };
    if (isCluster(item)) {
      return {
        ...placement,
        image: getClusterMarkerImage(item.stationCount),
        accessibilityLabel: getClusterLabel(item.stationCount),
      };
    }
    const estimate = estimatesByStationId[item.id];
    return {
      ...placement,
      image: getStationMarkerImage(estimate),
      accessibilityLabel: joinParts(getLocalizedName(item, language), getWaitLabel(estimate)),
    };
  };
}
