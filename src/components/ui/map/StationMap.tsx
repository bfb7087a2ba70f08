import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ThemedMap } from '@/components/ui/primitives';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppStore } from '@/hooks/useRuntime';
import { playTapHaptic } from '@/lib/haptics';
import type { MapHandle, MapViewProps } from '@/lib/map/mapView';
import { createMarkerBuilder, getMarkerId } from '@/lib/map/stationMarkers';
import type { Bounds } from '@domain/geo/bounds';
import {
  getClusterStations,
  getExpansionBounds,
  getMapItems,
  isCluster,
} from '@domain/nearby/clusters';
import type { StationCluster } from '@domain/nearby/clusters';
import type { Station } from '@domain/stations/station';

interface StationMapProps extends Pick<
  MapViewProps,
  'initialBounds' | 'userPosition' | 'padding' | 'onBoundsChange'
> {
  mapRef: RefObject<MapHandle | null>;
  stations: readonly Station[];
  viewport: Bounds | null;
}

export function StationMap({
  mapRef,
  stations,
  viewport,
  ...mapProps
}: StationMapProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const estimatesByStationId = useAppStore('estimates', (state) => state.estimatesByStationId);
  const items = useMemo(
    () => (viewport ? getMapItems(stations, viewport, width) : []),
    [stations, viewport, width],
  );
  const buildMarker = useMemo(
    () => createMarkerBuilder({ t, language, estimatesByStationId }),
    [t, language, estimatesByStationId],
  );
  const markers = useMemo(() => items.map(buildMarker), [items, buildMarker]);

  function openCluster(cluster: StationCluster): void {
    const bounds = viewport && getExpansionBounds(stations, cluster, viewport, width);
    if (bounds) return mapRef.current?.showBounds(bounds);
    const stationIds = getClusterStations(stations, cluster).map(({ id }) => id);
    navigation.navigate('StationChoice', { stationIds });
  }

  function handleMarkerPress(markerId: string): void {
    const item = items.find((candidate) => getMarkerId(candidate) === markerId);
    if (!item) return;
    playTapHaptic();
    if (isCluster(item)) openCluster(item);
    else navigation.navigate('StationDetail', { stationId: item.id });
  }

  return (
    <ThemedMap {...mapProps} ref={mapRef} markers={markers} onMarkerPress={handleMarkerPress} />
  );
}
