import { skipToken, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useRuntime';
import { useUserId } from '@/hooks/useSession';
import type { OwnCorrection } from '@/lib/backend/backend';

export const OWN_CORRECTIONS_KEY = 'ownCorrections';

/** The signed-in driver's corrections, newest first. */
export function useOwnCorrections(): UseQueryResult<OwnCorrection[]> {
  const { corrections } = useServices().backend;
  const userId = useUserId();
  return useQuery({
    queryKey: [OWN_CORRECTIONS_KEY, userId],
    queryFn: userId === null ? skipToken : () => corrections.listDocuments(userId),
    select: sortNewestFirst,
  });
}

function sortNewestFirst(corrections: OwnCorrection[]): OwnCorrection[] {
  return [...corrections].sort((first, second) => second.createdAt - first.createdAt);
}
