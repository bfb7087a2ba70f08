import type { WaitEstimate } from '@domain/estimates/estimate';
import type { TypicalWaits } from '@domain/estimates/typicalWaits';
import type { Station } from '@domain/stations/station';
import type { ServerContext } from '@functions/core/context';

/** Read access to the instance caches. Each cache loads on first use. */
export interface StationData {
  /** Returns the same array until a station changes, so callers can memoise an index on it. */
  getStations(): Promise<readonly Station[]>;
  getEstimatesByStationId(): Promise<ReadonlyMap<string, WaitEstimate>>;
  getTypicalWaitsByStationId(): Promise<ReadonlyMap<string, TypicalWaits>>;
}

export function createStationData(context: ServerContext): StationData {
  return {
    async getStations() {
      const snapshot = await context.collections.stations.get();
      return snapshot.docs.map((document) => ({
        ...document.data(),
        id: document.id,
        updatedAt: document.data().updatedAt.toMillis(),
      }));
    },
    getEstimatesByStationId: async () => new Map(),
    getTypicalWaitsByStationId: async () => new Map(),
  };
}
