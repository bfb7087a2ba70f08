import * as L from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import type { ImageURISource } from 'react-native';

import type { MarkerViewProps } from '@/lib/map/mapView';
import { getMarkerLayout, getMarkerZIndex } from '@/lib/map/markerImage';
import type { MarkerImage } from '@/lib/map/markerImage';
import { MARKER_ASSETS } from '@assets/pins';

/** Leaflet adds a marker's y coordinate in pixels to its z-index. */
const Z_INDEX_STEP = 1000;

interface LeafletMarkerProps extends MarkerViewProps {
  map: L.Map;
  onPress?: (markerId: string) => void;
}

export function LeafletMarker(props: LeafletMarkerProps): null {
  const { map, id, lat, lng, image, accessibilityLabel = '', onPress } = props;
  const handleClick = useEffectEvent(() => onPress?.(id));
  useEffect(() => {
    const isButton = accessibilityLabel !== '';
    const marker = L.marker([lat, lng], {
      icon: createIcon(image),
      alt: accessibilityLabel,
      interactive: isButton,
      // Leaflet gives a keyboard-focusable marker the role `button`.
      keyboard: isButton,
      autoPanOnFocus: false,
      zIndexOffset: getMarkerZIndex(image) * Z_INDEX_STEP,
    });
    marker.on('click', () => handleClick()).addTo(map);
    return () => void marker.remove();
  }, [map, lat, lng, image, accessibilityLabel]);
  return null;
}

function createIcon(image: MarkerImage): L.Icon {
  const { width, height, anchorY } = getMarkerLayout(image);
  // On the web an asset is an object, and its `uri` lacks the scale suffix of the file's name.
  const { uri = '' } = MARKER_ASSETS.get(image) as ImageURISource;
  return L.icon({
    iconUrl: uri.replace(/\.png$/, '@3x.png'),
    iconSize: [width, height],
    iconAnchor: [width / 2, anchorY],
  });
}
