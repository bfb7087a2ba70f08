import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationAccessAction } from '@/hooks/useLocationAccessAction';
import { useAppStore, useStores } from '@/hooks/useRuntime';
import type { MapHandle } from '@/lib/map/mapView';
import { showErrorToast } from '@/lib/toast';
import { GUJARAT_BOUNDS, isInBounds } from '@domain/geo/bounds';
import type { Bounds } from '@domain/geo/bounds';
import { getDistanceKm } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';
import { getLocalBounds } from '@domain/nearby/viewport';

/** A new fix closer than this to the previous one does not move the map a second time. */
const RECENTER_DISTANCE_KM = 0.2;

interface MapCamera {
  /** `null` until the first location check, so that the map does not load Gujarat and then jump. */
  initialBounds: Bounds | null;
  viewport: Bounds | null;
  updateViewport(bounds: Bounds): void;
  locateDriver(): void;
}

export function useMapCamera(
  mapRef: RefObject<MapHandle | null>,
  position: Coordinates | null,
): MapCamera {
  const { t } = useTranslation();
  const { location } = useStores();
  const requestLocationAccess = useLocationAccessAction().onPress;
  const stations = useAppStore('stations', (state) => state.stations);
  const searchedPosition = useAppStore('map', (state) => state.searchedPosition);
  const isLocationChecked = useAppStore(
    'location',
    ({ permission, hasFixFailed }) => permission !== null || hasFixFailed,
  );
  const [viewport, setViewport] = useState<Bounds | null>(null);

  function centerMap(center: Coordinates | null): void {
    if (center) mapRef.current?.showBounds(getLocalBounds(stations, center));
  }

  async function locateDriver(): Promise<void> {
    const { permission, requestPosition } = location.getState();
    if (permission !== 'granted') return requestLocationAccess();
    centerMap(position);
    const fix = await requestPosition();
    if (!fix) showErrorToast(t('map.location.noFix'));
    else if (!position || getDistanceKm(position, fix) > RECENTER_DISTANCE_KM) centerMap(fix);
  }

  // The first fix, the first stations and each search move the map.
  const hasPosition = position !== null;
  const hasStations = stations.length > 0;
  const recenterMap = useEffectEvent(() => centerMap(searchedPosition ?? position));
  useEffect(() => recenterMap(), [hasPosition, hasStations, searchedPosition]);

  // A later fix moves the map only when it takes the driver out of view.
  const previousPosition = useRef(position);
  const followDriver = useEffectEvent((from: Coordinates, to: Coordinates) => {
    if (viewport && isInBounds(from, viewport) && !isInBounds(to, viewport)) centerMap(to);
  });
  useEffect(() => {
    if (previousPosition.current && position) followDriver(previousPosition.current, position);
    previousPosition.current = position;
  }, [position]);

  const startBounds = position ? getLocalBounds(stations, position) : GUJARAT_BOUNDS;
  return {
    initialBounds: isLocationChecked ? startBounds : null,
    viewport,
    updateViewport(bounds) {
      // A map that has no layout yet reports an empty region.
      if (bounds.east > bounds.west && bounds.north > bounds.south) setViewport(bounds);
    },
    locateDriver: () => void locateDriver(),
  };
}
