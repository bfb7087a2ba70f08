import * as z from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import { logError } from '@/lib/logError';
import type { Services } from '@/lib/services';
import { ageEstimate, createEmptyEstimate, getWaitLevel } from '@domain/estimates/estimate';
import type { WaitEstimate } from '@domain/estimates/estimate';
import { isInBounds } from '@domain/geo/bounds';
import type { Bounds } from '@domain/geo/bounds';
import type { ResponseTimes } from '@domain/reports/callables';
import { PRESSURES, PUMP_STATUSES } from '@domain/reports/report';

import type { ClockStore } from './clockStore';
import { createPersistedStore } from './persistedStore';
import type { PersistedStore } from './persistedStore';
import type { StationStore } from './stationStore';

const estimateSchema: z.ZodType<WaitEstimate> = z.object({
  stationId: z.string(),
  minutes: z.number().nullable(),
  vehicles: z.number().nullable(),
  reportCount: z.number(),
  latestAt: z.number().nullable(),
  freshness: z.enum(['fresh', 'stale', 'none']),
  noGasReportedAt: z.number().nullable(),
  latestPumpStatus: z.enum(PUMP_STATUSES).nullable(),
  latestPressure: z.enum(PRESSURES).optional(),
});

const schema = z.object({
  estimatesByStationId: z.record(z.string(), estimateSchema),
  updatedAt: z.number().nullable(),
});

type EstimatesByStationId = Readonly<Record<string, WaitEstimate | undefined>>;

interface EstimateState {
  /** Aged to the clock. Only stations with a wait or a no-gas state have an entry. */
  estimatesByStationId: EstimatesByStationId;
  /** The server time of the latest successful poll. */
  updatedAt: number | null;
  hasPollFailed: boolean;
  /** Never rejects: a failure keeps the cached values and sets `hasPollFailed`. */
  pollEstimates(bounds: Bounds): Promise<void>;
  /** Stores the estimates of a response, except where a later read is already stored. */
  applyEstimates(
    estimates: readonly WaitEstimate[],
    times: ResponseTimes,
    requestedAt: number,
  ): void;
}

export type EstimateStore = PersistedStore<EstimateState>;

export function createEstimateStore(
  { backend, storage }: Services,
  clock: ClockStore,
  stations: StationStore,
): EstimateStore {
  const readAtByStationId = new Map<string, number>();

  const store = createPersistedStore<EstimateState>(
    { storage, name: 'estimates', version: 1, schema },
    (set, get) => ({
      estimatesByStationId: {},
      updatedAt: null,
      hasPollFailed: false,

      async pollEstimates(bounds) {
        const requestedAt = Date.now();
        try {
          const response = await backend.callFunction('getWaitEstimates', { bounds });
          const { estimates, serverTime } = response;
          get().applyEstimates(
            [...getWithdrawnEstimates(bounds, estimates), ...estimates],
            response,
            requestedAt,
          );
          set({ updatedAt: serverTime, hasPollFailed: false });
        } catch (error) {
          logError('Estimate poll', error);
          set({ hasPollFailed: true });
        }
      },

      applyEstimates(estimates, { serverTime, readAt }, requestedAt) {
        clock.getState().setServerTime(serverTime, requestedAt);
        const newerEstimates = estimates.filter(
          ({ stationId }) => readAt >= (readAtByStationId.get(stationId) ?? 0),
        );
        for (const { stationId } of newerEstimates) readAtByStationId.set(stationId, readAt);
        mergeEstimates(ageEstimates(newerEstimates));
      },
    }),
  );

  function listEstimates(): WaitEstimate[] {
    return Object.values(store.getState().estimatesByStationId).flatMap((value) => value ?? []);
  }

  function ageEstimates(estimates: readonly WaitEstimate[]): WaitEstimate[] {
    const { now } = clock.getState();
    return estimates.map((estimate) => ageEstimate(estimate, now));
  }

  /** A station inside `bounds` that a poll omits has no estimate, as after a report is hidden. */
  function getWithdrawnEstimates(bounds: Bounds, polled: WaitEstimate[]): WaitEstimate[] {
    const polledIds = new Set(polled.map(({ stationId }) => stationId));
    return listEstimates().flatMap(({ stationId }) => {
      const station = stations.getState().stationsById.get(stationId);
      const isWithdrawn = station && isInBounds(station, bounds) && !polledIds.has(stationId);
      return isWithdrawn ? createEmptyEstimate(stationId) : [];
    });
  }

  /** Keeps the identity of every unchanged estimate, so that its row and pin do not re-render. */
  function mergeEstimates(estimates: readonly WaitEstimate[]): void {
    const current = store.getState().estimatesByStationId;
    const merged = { ...current };
    for (const estimate of estimates) {
      const { stationId } = estimate;
      if (getWaitLevel(estimate) === 'unknown') delete merged[stationId];
      else if (!shallow(current[stationId], estimate)) merged[stationId] = estimate;
    }
    const hasChanges = estimates.some(({ stationId }) => merged[stationId] !== current[stationId]);
    if (hasChanges) store.setState({ estimatesByStationId: merged });
  }

  clock.subscribe(() => mergeEstimates(ageEstimates(listEstimates())));
  return store;
}
