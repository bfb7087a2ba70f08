import { createStore } from 'zustand';

import type { Backend } from '@/lib/backend/backend';
import { logError } from '@/lib/logError';
import type { Services } from '@/lib/services';
import { readStationCache, writeStationCache } from '@/lib/storage/stationCache';
import { shareInFlight } from '@/utils/shareInFlight';
import type { Station } from '@domain/stations/station';
import { MINUTE_MS } from '@domain/time';

import type { HydratableStore } from './persistedStore';

const SYNC_INTERVAL_MS = 15 * MINUTE_MS;

/** Covers writes that were still committing during the previous sync. */
const SYNC_OVERLAP_MS = MINUTE_MS;

export type StationSyncStatus = 'loading' | 'ready' | 'failed';

interface StationState {
  /** Every station, closed ones included. The array changes only when a station does. */
  stations: readonly Station[];
  stationsById: ReadonlyMap<string, Station>;
  /** The outcome of the latest sync. `stations` holds the cached copy in every state. */
  syncStatus: StationSyncStatus;
  /** Fetches the stations changed since the previous sync. Never rejects. */
  syncStations(): Promise<void>;
  syncStationsIfStale(): Promise<void>;
}

export type StationStore = HydratableStore<StationState>;

export function createStationStore({ backend, storage }: Services): StationStore {
  /** The server time up to which the stations are complete. */
  let syncedAt = 0;
  let lastSuccessDeviceTime = 0;

  const store = createStore<StationState>((set, get) => ({
    stations: [],
    stationsById: new Map(),
    syncStatus: 'loading',
    syncStations: shareInFlight(async () => {
      set({ syncStatus: 'loading' });
      try {
        await fetchChanges();
        lastSuccessDeviceTime = Date.now();
        set({ syncStatus: 'ready' });
      } catch (error) {
        logError('Station sync', error);
        set({ syncStatus: 'failed' });
      }
    }),
    async syncStationsIfStale() {
      const elapsedMs = Math.abs(Date.now() - lastSuccessDeviceTime);
      if (elapsedMs >= SYNC_INTERVAL_MS) await get().syncStations();
    },
  }));

  function mergeStations(changedStations: readonly Station[]): void {
    const stationsById = new Map(store.getState().stationsById);
    for (const station of changedStations) stationsById.set(station.id, station);
    store.setState({ stationsById, stations: [...stationsById.values()] });
  }

  async function fetchChanges(): Promise<void> {
    const startedAt = performance.now();
    const changedStations = await backend.fetchStations(Math.max(0, syncedAt - SYNC_OVERLAP_MS));
    if (changedStations.length === 0) return;
    mergeStations(changedStations);
    const serverTime = await fetchServerTime(backend);
    if (serverTime !== null) syncedAt = Math.floor(serverTime - (performance.now() - startedAt));
    await writeStationCache(storage, { stations: store.getState().stations, syncedAt });
  }

  return {
    ...store,
    async hydrate() {
      const cache = await readStationCache(storage);
      if (!cache) return;
      syncedAt = cache.syncedAt;
      mergeStations(cache.stations);
    },
  };
}

/** Firestore Lite exposes no read time, so the time comes from a poll of an empty area. */
async function fetchServerTime(backend: Backend): Promise<number | null> {
  try {
    const bounds = { south: 0, west: 0, north: 0, east: 0 };
    return (await backend.callFunction('getWaitEstimates', { bounds })).serverTime;
  } catch (error) {
    logError('Fetching the server time', error);
    return null;
  }
}
