import type { TFunction } from 'i18next';

import { joinParts } from '@/utils/format';
import { formatWaitSummary } from '@/utils/formatWaitSummary';
import { getLocalizedName } from '@domain/language';
import type { Language } from '@domain/language';
import { isCluster } from '@domain/nearby/clusters';
import type { MapItem } from '@domain/nearby/clusters';
import type { WaitSnapshot } from '@domain/nearby/fastestFill';

import type { MapMarker } from './mapView';
import { getClusterMarkerImage, getStationMarkerImage } from './markerImage';

interface MarkerContext extends Pick<WaitSnapshot, 'estimatesByStationId'> {
  t: TFunction;
  language: Language;
}

export function getMarkerId(item: MapItem): string {
  return isCluster(item) ? `cluster/${item.clusterId}` : item.id;
}

export function toMapMarker(item: MapItem, context: MarkerContext): MapMarker {
  const { t, language, estimatesByStationId } = context;
  const placement = { id: getMarkerId(item), lat: item.lat, lng: item.lng };
  if (isCluster(item)) {
    return {
      ...placement,
      image: getClusterMarkerImage(item.stationCount),
      accessibilityLabel: t('map.cluster', { value: item.stationCount }),
    };
  }
  const estimate = estimatesByStationId[item.id];
  return {
    ...placement,
    image: getStationMarkerImage(estimate),
    accessibilityLabel: joinParts(getLocalizedName(item, language), formatWaitSummary(t, estimate)),
  };
}
