import { memo } from 'react';
import type { ReactNode } from 'react';
import { Marker } from 'react-native-maps';

import { MARKER_ASSETS } from '@assets/pins';

import type { MarkerViewProps } from './mapView';
import { getMarkerLayout, getMarkerZIndex } from './markerImage';
import { toLatLng } from './region';

/** Has no child views, because Android clips or drops the bitmaps that it takes of them. */
export const NativeMarker = memo(function NativeMarker({
  id,
  lat,
  lng,
  image,
  accessibilityLabel,
}: MarkerViewProps): ReactNode {
  const { height, anchorY } = getMarkerLayout(image);
  return (
    <Marker
      identifier={id}
      coordinate={toLatLng({ lat, lng })}
      image={MARKER_ASSETS.get(image)}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      zIndex={getMarkerZIndex(image)}
      tracksViewChanges={false}
      accessibilityLabel={accessibilityLabel}
    />
  );
});
