import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Destination } from '@domain/trips/callables';

import { useDebouncedValue } from './useDebouncedValue';
import { useLanguage } from './useLanguage';
import { useServices } from './useRuntime';

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 2;

export interface DestinationSearchState {
  status: 'idle' | 'loading' | 'failed' | 'ready';
  /** While loading, the results of the previous query. */
  destinations: Destination[];
  error: unknown;
  retry(): void;
}

export function useDestinationSearch(text: string): DestinationSearchState {
  const { backend } = useServices();
  const language = useLanguage();
  const typedQuery = text.trim();
  const query = useDebouncedValue(typedQuery, DEBOUNCE_MS);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['searchDestinations', query, language],
    queryFn: () => backend.callFunction('searchDestinations', { query, language }),
    enabled: query.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  const state = { destinations: data?.destinations ?? [], error, retry: () => void refetch() };
  if (typedQuery.length < MIN_QUERY_LENGTH) return { ...state, status: 'idle', destinations: [] };
  if (isFetching || query !== typedQuery) return { ...state, status: 'loading' };
  return { ...state, status: error ? 'failed' : 'ready' };
}
