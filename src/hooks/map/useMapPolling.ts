import { useState } from 'react';

import { useWaitPolling } from '@/hooks/useWaitPolling';
import { getBoundsAround } from '@domain/geo/bounds';
import type { Bounds } from '@domain/geo/bounds';
import type { Coordinates } from '@domain/geo/coordinates';
import { NEARBY_RADIUS_KM } from '@domain/nearby/nearestStations';
import { containsBounds, getMarkerBounds, getPollBounds } from '@domain/nearby/viewport';

/** Polls the area near the driver, and also the viewport when it reaches outside that area. */
export function useMapPolling(position: Coordinates | null, viewport: Bounds | null): void {
  const nearbyBounds = usePollBounds(position && getBoundsAround(position, NEARBY_RADIUS_KM));
  const markerBounds = viewport && getMarkerBounds(viewport);
  const isCovered = nearbyBounds && markerBounds && containsBounds(nearbyBounds, markerBounds);
  useWaitPolling(nearbyBounds);
  useWaitPolling(usePollBounds(isCovered ? null : markerBounds));
}

function usePollBounds(requiredBounds: Bounds | null): Bounds | null {
  const [previousBounds, setPreviousBounds] = useState<Bounds | null>(null);
  const bounds = requiredBounds && getPollBounds(previousBounds, requiredBounds);
  if (bounds !== previousBounds) setPreviousBounds(bounds);
  return bounds;
}
