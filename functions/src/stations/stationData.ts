import type { WaitEstimate } from '@domain/estimates/estimate';
import type { TypicalWaits } from '@domain/estimates/typicalWaits';
import type { Station } from '@domain/stations/station';
import type { ServerContext } from '@functions/core/context';
import { InstanceCache } from '@functions/core/instanceCache';
import { createEstimateReader } from '@functions/reports/estimateReader';
import type { EstimateSnapshot } from '@functions/reports/estimateReader';
import { createTypicalWaitsReader } from '@functions/typicalWaits/typicalWaitsReader';

/** Read access to the instance caches. Each cache loads on first use. */
export interface StationData {
  /** Returns the same array until a station changes, so callers can memoise an index on it. */
  getStations(): Promise<readonly Station[]>;
  getEstimatesByStationId(): Promise<ReadonlyMap<string, WaitEstimate>>;
  getTypicalWaitsByStationId(): Promise<ReadonlyMap<string, TypicalWaits>>;
}

/** For responses that state when their estimates were read. */
export interface TimestampedStationData extends StationData {
  getEstimateSnapshot(): Promise<EstimateSnapshot>;
}

export function createStationData(context: ServerContext): TimestampedStationData {
  const stationCache = new InstanceCache(context, {
    collection: context.collections.stations,
    toValue: (snapshot): Station => {
      const document = snapshot.data();
      return { ...document, id: snapshot.id, updatedAt: document.updatedAt.toMillis() };
    },
  });
  const getEstimateSnapshot = createEstimateReader(context);
  return {
    getStations: async () => (await stationCache.getSnapshot()).values,
    getEstimateSnapshot,
    getEstimatesByStationId: async () => (await getEstimateSnapshot()).estimatesByStationId,
    getTypicalWaitsByStationId: createTypicalWaitsReader(context),
  };
}
