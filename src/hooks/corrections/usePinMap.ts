import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { useLanguage } from '@/hooks/useLanguage';
import { useAppStore, useStores } from '@/hooks/useRuntime';
import type { MapHandle, MapMarker, MapViewProps } from '@/lib/map/mapView';
import type { Bounds } from '@domain/geo/bounds';
import type { Coordinates } from '@domain/geo/coordinates';
import { getLocalizedName } from '@domain/language';
import { getPinBounds, getPinPosition, isCenteredOn } from '@domain/moderation/pinPosition';
import { findNearestStations } from '@domain/nearby/nearestStations';

import { useFormPosition } from './useFormPosition';

const MARKER_LIMITS = { maxCount: 10, maxDistanceKm: 2 };

interface PinMap {
  mapProps: Omit<MapViewProps, 'colorScheme'>;
  movePin(position: Coordinates): void;
}

/** A map whose centre is the position of the enclosing form. */
export function usePinMap(isInteractive: boolean, fallbackCenter?: Coordinates): PinMap {
  const mapRef = useRef<MapHandle>(null);
  const { position, setPosition, setDefaultPosition } = useFormPosition();
  const [initialPosition] = useState(position);
  const initialCenter = initialPosition ?? fallbackCenter;
  const markers = useNearbyMarkers(position ?? fallbackCenter);

  /** A known position keeps its exact value, so that opening or zooming the map is not an edit. */
  function getNextPosition(bounds: Bounds): Coordinates | null {
    if (position && isCenteredOn(bounds, position)) return position;
    if (initialCenter && isCenteredOn(bounds, initialCenter)) return initialPosition;
    return getPinPosition(bounds);
  }

  function onBoundsChange(bounds: Bounds): void {
    const nextPosition = getNextPosition(bounds);
    if (isInteractive && nextPosition !== position) setPosition(nextPosition);
  }

  function movePin(nextPosition: Coordinates): void {
    setPosition(nextPosition);
    mapRef.current?.showBounds(getPinBounds(nextPosition));
  }

  useInitialFix(!initialCenter, (fix) => {
    if (position) return;
    setDefaultPosition(fix);
    mapRef.current?.showBounds(getPinBounds(fix));
  });

  const initialBounds = getPinBounds(initialCenter);
  return {
    mapProps: { ref: mapRef, initialBounds, markers, isInteractive, onBoundsChange },
    movePin,
  };
}

/** Takes one fix on mount if `isEnabled` and the permission is already granted. */
function useInitialFix(isEnabled: boolean, onFix: (fix: Coordinates) => void): void {
  const { location } = useStores();
  const handleFix = useEffectEvent(onFix);
  useEffect(() => {
    const { refreshPosition } = location.getState();
    if (isEnabled) void refreshPosition().then((fix) => fix && handleFix(fix));
  }, [isEnabled, location]);
}

function useNearbyMarkers(center: Coordinates | undefined): MapMarker[] {
  const stations = useAppStore('stations', (state) => state.stations);
  const language = useLanguage();
  return useMemo(() => {
    if (!center) return [];
    // A marker exactly under the pin would blur its outline.
    return findNearestStations(stations, center, MARKER_LIMITS)
      .filter(({ distanceKm }) => distanceKm > 0)
      .map(({ station }) => ({
        id: station.id,
        lat: station.lat,
        lng: station.lng,
        image: 'unknown',
        accessibilityLabel: getLocalizedName(station, language),
      }));
  }, [stations, center, language]);
}
