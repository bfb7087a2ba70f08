import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useAppStore, useServices, useStores } from '@/hooks/useRuntime';
import { useVisibleInterval } from '@/hooks/useVisibleInterval';
import type { StationDetailResponse } from '@domain/reports/callables';
import { MINUTE_MS } from '@domain/time';

export interface StationDetailQuery {
  /** The latest response. It is kept when a later request fails. */
  detail: StationDetailResponse | undefined;
  error: unknown;
  refresh(): Promise<unknown>;
}

/** Keeps a station's reports current while its screen is visible. The estimate goes to its store. */
export function useStationDetail(stationId: string): StationDetailQuery {
  const { backend } = useServices();
  const { estimates } = useStores();
  const { data, error, refetch } = useQuery({
    queryKey: getStationDetailKey(stationId),
    async queryFn() {
      const requestedAt = Date.now();
      const response = await backend.callFunction('getStationDetail', { stationId });
      estimates.getState().applyEstimates([response.estimate], response, requestedAt);
      return response;
    },
  });
  const refresh = useCallback(() => refetch({ cancelRefetch: false }), [refetch]);
  useVisibleInterval(refresh, MINUTE_MS);
  useRefetchOnAcceptedReport(stationId);
  return { detail: data, error, refresh };
}

function useRefetchOnAcceptedReport(stationId: string): void {
  const queryClient = useQueryClient();
  const latestAcceptance = useAppStore('reportQueue', ({ results }) =>
    results.filter((result) => result.stationId === stationId && !result.failure).at(-1),
  );
  useEffect(() => {
    if (!latestAcceptance) return;
    // A request that is already running may have been answered before the report was stored.
    const filters = { queryKey: getStationDetailKey(stationId) };
    void queryClient.cancelQueries(filters).then(() => queryClient.refetchQueries(filters));
  }, [latestAcceptance, queryClient, stationId]);
}

export function getStationDetailKey(stationId: string): string[] {
  return ['getStationDetail', stationId];
}
