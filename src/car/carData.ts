import { refreshWaits } from '@/store/coreStores';
import type { Runtime } from '@/store/runtime';
import { getBoundsAround } from '@domain/geo/bounds';
import { NEARBY_RADIUS_KM } from '@domain/nearby/nearestStations';
import { SECOND_MS } from '@domain/time';

import { createCarLocationStore } from './carLocation';
import { findListedStations, type CarSnapshot } from './viewModel';

/** Request timeouts stop on a locked iPhone, so a poll that hangs is detected by the data's age. */
const MAX_DATA_AGE_MS = 90 * SECOND_MS;

/** Covers the stations that enter the list before the next poll. */
const POLL_MARGIN_KM = 5;

/** The data of one car connection. */
interface CarData {
  getSnapshot(): CarSnapshot;
  /** Starts a poll and a location fix. Neither waits for the other, or for an earlier refresh. */
  refresh(): void;
  stop(): void;
}

export function startCarData({ services, stores }: Runtime, onChange: () => void): CarData {
  const { clock, device, estimates, settings, stations, typicalWaits } = stores;
  const location = createCarLocationStore(services.location);
  let firstPollAt: number | null = null;

  function isOffline(): boolean {
    const { hasPollFailed, updatedAt } = estimates.getState();
    const { now } = clock.getState();
    const isOverdue = now - Math.max(firstPollAt ?? now, updatedAt ?? 0) > MAX_DATA_AGE_MS;
    return !device.getState().isOnline || hasPollFailed || isOverdue;
  }

  function getSnapshot(): CarSnapshot {
    const { position, locationStatus } = location.getState();
    const { estimatesByStationId, updatedAt } = estimates.getState();
    return {
      position,
      locationStatus,
      estimatesByStationId,
      updatedAt,
      typicalMinutesByStationId: typicalWaits.getState().minutesByStationId,
      stations: stations.getState().stations,
      stationSyncStatus: stations.getState().syncStatus,
      isOffline: isOffline(),
      language: settings.getState().language,
      now: clock.getState().now,
    };
  }

  function pollWaits(): void {
    const snapshot = getSnapshot();
    if (!snapshot.position) return;
    firstPollAt ??= snapshot.now;
    const radiusKm = findListedStations(snapshot).at(-1)?.distanceKm ?? NEARBY_RADIUS_KM;
    void refreshWaits(stores, getBoundsAround(snapshot.position, radiusKm + POLL_MARGIN_KM));
  }

  const unsubscribers = [
    ...[clock, device, estimates, location, stations, typicalWaits].map((store) =>
      store.subscribe(onChange),
    ),
    location.subscribe(({ locationStatus }, previous) => {
      if (locationStatus === 'current' && previous.locationStatus !== 'current') pollWaits();
    }),
    device.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) pollWaits();
    }),
  ];

  return {
    getSnapshot,
    refresh() {
      clock.getState().updateNow();
      pollWaits();
      void location.getState().refreshPosition();
    },
    stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
