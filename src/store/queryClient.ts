import { QueryClient } from '@tanstack/react-query';

import type { CoreStores } from './coreStores';
import { subscribeToResume } from './deviceStore';

/** The in-memory cache of server data that one screen shows and that is not kept offline. */
export function createQueryClient({ device, session }: CoreStores): QueryClient {
  // An offline request fails at once and the screen offers a retry, instead of pausing silently.
  const requestOptions = { networkMode: 'always', retry: false } as const;
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { ...requestOptions, refetchOnWindowFocus: false },
      mutations: { ...requestOptions, gcTime: 0 },
    },
  });
  subscribeToResume(device, () => void queryClient.refetchQueries({ type: 'active', stale: true }));
  session.subscribe(({ userId }, previous) => {
    if (userId === previous.userId) return;
    // A response may depend on who asked, unless its query sets `meta.isPublic`.
    void queryClient.resetQueries({ predicate: (query) => !query.meta?.isPublic });
  });
  return queryClient;
}
