import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Bounds } from '@domain/geo/bounds';

import { buildGoogleMapStyle, getLineStyle } from './mapStyle';
import { NO_PADDING, USER_MARKER_ID } from './mapView';
import type { MapViewProps } from './mapView';
import { NativeMarker } from './NativeMarker';
import { toBounds, toLatLng, toRegion } from './region';

/** Android reads the colour scheme only at creation, so a new scheme remounts the map in place. */
export function NativeMapView(props: MapViewProps): ReactNode {
  const [latestBounds, setLatestBounds] = useState(props.initialBounds);

  function handleBoundsChange(bounds: Bounds): void {
    setLatestBounds(bounds);
    props.onBoundsChange?.(bounds);
  }

  return (
    <MapInstance
      key={props.colorScheme}
      {...props}
      initialBounds={latestBounds}
      onBoundsChange={handleBoundsChange}
    />
  );
}

function MapInstance({
  ref,
  colorScheme,
  initialBounds,
  markers,
  lines,
  userPosition,
  padding: { top, bottom } = NO_PADDING,
  isInteractive = true,
  onBoundsChange,
  onMarkerPress,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => toRegion(initialBounds));
  /** Fitted again when the padding changes. `null` once the user has touched the map. */
  const requestedBounds = useRef<Bounds | null>(initialBounds);

  function fitRequestedBounds(animated: boolean): void {
    if (!isReady || !requestedBounds.current) return;
    const { south, west, north, east } = requestedBounds.current;
    const corners = [toLatLng({ lat: south, lng: west }), toLatLng({ lat: north, lng: east })];
    mapRef.current?.fitToCoordinates(corners, { animated });
  }

  function handleReady(): void {
    // Android is ready again whenever its screen returns, with the camera saved when it left.
    if (isReady) return fitRequestedBounds(false);
    setIsReady(true);
    // Apple Maps sends no region event for its initial region.
    onBoundsChange?.(requestedBounds.current ?? initialBounds);
  }

  useImperativeHandle(ref, () => ({
    showBounds(bounds) {
      requestedBounds.current = bounds;
      fitRequestedBounds(!isMotionReduced);
    },
  }));
  const refitBounds = useEffectEvent(() => fitRequestedBounds(false));
  useEffect(() => refitBounds(), [isReady, top, bottom]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={colorScheme}
      customMapStyle={buildGoogleMapStyle(colorScheme)}
      // Android dereferences a null map if it receives padding before it is ready.
      mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      showsBuildings={false}
      showsIndoors={false}
      onMapReady={handleReady}
      onTouchStart={() => (requestedBounds.current = null)}
      onRegionChangeComplete={(region) => onBoundsChange?.(toBounds(region))}
      onMarkerPress={({ nativeEvent: { id } }) => id !== USER_MARKER_ID && onMarkerPress?.(id)}
    >
      {lines?.map(({ kind, points }, index) => {
        const { color, width, dashPattern } = getLineStyle(kind, colorScheme);
        return (
          <Polyline
            key={`${kind}-${index}`}
            coordinates={points.map(toLatLng)}
            strokeColor={color}
            strokeWidth={width}
            lineDashPattern={dashPattern}
            zIndex={index}
          />
        );
      })}
      {userPosition && <NativeMarker {...userPosition} id={USER_MARKER_ID} image="user" />}
      {markers?.map((marker) => (
        <NativeMarker key={marker.id} {...marker} />
      ))}
    </MapView>
  );
}
