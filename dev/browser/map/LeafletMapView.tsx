import 'leaflet/dist/leaflet.css';
import './map.css';

import * as L from 'leaflet';
import { useCallback, useEffect, useState } from 'react';
import type { ReactNode } from 'react';

import { useLanguage } from '@/hooks/useLanguage';
import { getLineStyle, MAP_COLORS } from '@/lib/map/mapStyle';
import { USER_MARKER_ID } from '@/lib/map/mapView';
import type { MapViewProps } from '@/lib/map/mapView';
import { getBoundsCenter, GUJARAT_BOUNDS } from '@domain/geo/bounds';

import { createBaseLayer } from './baseMap';
import { LeafletMarker } from './LeafletMarker';
import { useLeafletCamera } from './useLeafletCamera';

const MAP_OPTIONS: L.MapOptions = {
  center: getBoundsCenter(GUJARAT_BOUNDS),
  zoom: 6,
  minZoom: 4,
  maxZoom: 19,
  zoomSnap: 0,
  zoomAnimation: false,
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
};

/** The preview's stand-in for the phone's map. */
export function LeafletMapView(props: MapViewProps): ReactNode {
  const { colorScheme, isInteractive = true } = props;
  const [map, setMap] = useState<L.Map | null>(null);
  const attachMap = useCallback((container: HTMLDivElement) => {
    const createdMap = L.map(container, MAP_OPTIONS);
    setMap(createdMap);
    return () => void createdMap.remove();
  }, []);
  useLeafletCamera(map, props);

  const background = MAP_COLORS[colorScheme].land;
  const pointerEvents = isInteractive ? undefined : 'none';
  return (
    <div ref={attachMap} className="preview-map" style={{ background, pointerEvents }}>
      {map && <MapContent {...props} map={map} />}
    </div>
  );
}

function MapContent(props: MapViewProps & { map: L.Map }): ReactNode {
  const { map, colorScheme, markers, lines, userPosition, onMarkerPress } = props;
  const language = useLanguage();

  useEffect(() => {
    const group = L.layerGroup().addTo(map);
    function drawBaseLayer(): void {
      group.clearLayers().addLayer(createBaseLayer(map, colorScheme, language));
    }
    drawBaseLayer();
    map.on('zoomend', drawBaseLayer);
    return () => void map.off('zoomend', drawBaseLayer).removeLayer(group);
  }, [map, colorScheme, language]);

  useEffect(() => {
    const polylines = lines?.map(({ kind, points }) => {
      const { color, width, dashPattern } = getLineStyle(kind, colorScheme);
      const style = { color, weight: width, dashArray: dashPattern };
      return L.polyline([...points], { ...style, interactive: false });
    });
    const group = L.layerGroup(polylines).addTo(map);
    return () => void group.remove();
  }, [map, lines, colorScheme]);

  return (
    <>
      {userPosition && (
        <LeafletMarker {...userPosition} map={map} id={USER_MARKER_ID} image="user" />
      )}
      {markers?.map((marker) => (
        <LeafletMarker key={marker.id} {...marker} map={map} onPress={onMarkerPress} />
      ))}
    </>
  );
}
