import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { useAppStore } from '@/hooks/useRuntime';
import type { MapHandle, MapLine, MapMarker, MapViewProps } from '@/lib/map/mapView';
import { getLocalizedName } from '@domain/language';
import type { TripPlan } from '@domain/trips/plan';
import type { TripInput } from '@domain/trips/plannedTrip';
import { decodeRoute, getGapPoints, getRouteBounds } from '@domain/trips/routeGeometry';

/** The map of a trip: its endpoints at once, and its route, gap and stops when `plan` arrives. */
export function useRouteMap(
  { origin, destination }: TripInput,
  plan: TripPlan | undefined,
): Omit<MapViewProps, 'colorScheme'> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ref = useRef<MapHandle>(null);
  const stopMarkers = useStopMarkers(plan);
  const lines = useMemo(() => (plan ? getLines(plan) : []), [plan]);
  const bounds = useMemo(
    () => getRouteBounds([origin, destination, ...lines.flatMap(({ points }) => points)]),
    [origin, destination, lines],
  );
  useEffect(() => ref.current?.showBounds(bounds), [bounds]);

  const originLabel = origin.name ?? t('trip.plan.start');
  return {
    ref,
    initialBounds: bounds,
    lines,
    markers: [
      { ...origin, id: 'origin', image: 'endpoint', accessibilityLabel: originLabel },
      {
        ...destination,
        id: 'destination',
        image: 'endpoint',
        accessibilityLabel: destination.name,
      },
      ...stopMarkers,
    ],
    onMarkerPress(markerId) {
      const isStop = stopMarkers.some(({ id }) => id === markerId);
      if (isStop) navigation.navigate('StationDetail', { stationId: markerId });
    },
  };
}

function useStopMarkers(plan: TripPlan | undefined): MapMarker[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const stationsById = useAppStore('stations', (state) => state.stationsById);
  return (plan?.stops ?? []).flatMap(({ stationId, order }) => {
    const station = stationsById.get(stationId);
    if (!station) return [];
    return {
      id: stationId,
      lat: station.lat,
      lng: station.lng,
      image: `stop-${order}` as const,
      accessibilityLabel: t('trip.stop.label', {
        order,
        name: getLocalizedName(station, language),
      }),
    };
  });
}

function getLines({ routePolyline, routeDistanceKm, gap }: TripPlan): MapLine[] {
  const route: MapLine = { kind: 'route', points: decodeRoute(routePolyline) };
  if (!gap) return [route];
  return [route, { kind: 'gap', points: getGapPoints(route.points, routeDistanceKm, gap) }];
}
