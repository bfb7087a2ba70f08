import * as L from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { NO_PADDING } from '@/lib/map/mapView';
import type { MapViewProps } from '@/lib/map/mapView';
import { clampBounds } from '@domain/geo/bounds';
import type { Bounds } from '@domain/geo/bounds';

/** Fits the requested bounds through resizes until the user moves `map`, and reports each move. */
export function useLeafletCamera(map: L.Map | null, props: MapViewProps): void {
  const { ref, initialBounds, padding: { top, bottom } = NO_PADDING, onBoundsChange } = props;
  const requestedBounds = useRef<Bounds | null>(initialBounds);

  function fitBounds(bounds: Bounds | null): void {
    // A screen that another one covers has no size.
    if (map && map.getContainer().clientHeight > top + bottom) {
      map.invalidateSize();
      if (bounds) {
        map.fitBounds(L.latLngBounds([bounds.south, bounds.west], [bounds.north, bounds.east]), {
          paddingTopLeft: [0, top],
          paddingBottomRight: [0, bottom],
          animate: false,
        });
      }
    }
    // Assigned last, because the moves above clear it as the user's moves do.
    requestedBounds.current = bounds;
  }

  const refitBounds = useEffectEvent(() => fitBounds(requestedBounds.current));
  const handleMoveEnd = useEffectEvent((movedMap: L.Map) => {
    requestedBounds.current = null;
    const { x: width, y: height } = movedMap.getSize();
    const { lat: north, lng: west } = movedMap.containerPointToLatLng([0, top]);
    const { lat: south, lng: east } = movedMap.containerPointToLatLng([width, height - bottom]);
    onBoundsChange?.(clampBounds({ south, west, north, east }));
  });

  useImperativeHandle(ref, () => ({ showBounds: fitBounds }));

  useEffect(() => {
    if (!map) return undefined;
    const listeners = { moveend: () => handleMoveEnd(map) };
    const observer = new ResizeObserver(() => refitBounds());
    map.on(listeners);
    observer.observe(map.getContainer());
    return () => {
      map.off(listeners);
      observer.disconnect();
    };
  }, [map]);

  useEffect(() => refitBounds(), [map, top, bottom]);
}
