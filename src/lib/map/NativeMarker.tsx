import { memo } from 'react';
import type { ReactNode } from 'react';
import { Image, Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import { MARKER_ASSETS } from '@assets/pins';

import type { MarkerViewProps } from './mapView';
import { getMarkerLayout, getMarkerZIndex } from './markerImage';
import { toLatLng } from './region';

/**
 * Android clips or drops the bitmap that it takes of a marker's child view. iOS needs that child:
 * it loads the `image` prop through `RCTBridge.currentBridge`, which is nil in React Native 0.86.
 */
const USES_CHILD_IMAGE = Platform.OS === 'ios';

export const NativeMarker = memo(function NativeMarker({
  id,
  lat,
  lng,
  image,
  accessibilityLabel,
}: MarkerViewProps): ReactNode {
  const { width, height, anchorY } = getMarkerLayout(image);
  const source = MARKER_ASSETS.get(image);
  return (
    <Marker
      identifier={id}
      coordinate={toLatLng({ lat, lng })}
      image={USES_CHILD_IMAGE ? undefined : source}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      zIndex={getMarkerZIndex(image)}
      tracksViewChanges={false}
      accessibilityLabel={accessibilityLabel}
    >
      {USES_CHILD_IMAGE && <Image source={source} style={{ width, height }} />}
    </Marker>
  );
});
