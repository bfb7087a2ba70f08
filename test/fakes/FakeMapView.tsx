import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/lib/map/mapView';

/** The view `map` exposes `bounds` and `lines` as props; each `marker-ID` exposes its `image`. */
export function FakeMapView(props: MapViewProps) {
  const { ref, initialBounds, markers = [], lines, onBoundsChange, onMarkerPress } = props;
  const [bounds, setBounds] = useState(initialBounds);
  useImperativeHandle(ref, () => ({ showBounds: setBounds }), []);
  const reportBounds = useEffectEvent((visibleBounds) => onBoundsChange?.(visibleBounds));
  useEffect(() => void reportBounds(bounds), [bounds]);

  return (
    <View testID="map" bounds={bounds} lines={lines} onMove={setBounds}>
      {markers.map(({ id, image, accessibilityLabel }) => (
        <Pressable
          key={id}
          testID={`marker-${id}`}
          image={image}
          aria-label={accessibilityLabel}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
}
