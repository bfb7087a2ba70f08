import { useInfiniteQuery } from '@tanstack/react-query';
import type { InfiniteData, QueryClient, UseInfiniteQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useRuntime';
import type {
  Cursor,
  ModerationListItems,
  ModerationListName,
  Page,
} from '@domain/moderation/callables';

const LIST_KEY = 'moderationList';

export function useModerationList<Name extends ModerationListName>(
  name: Name,
): UseInfiniteQueryResult<ModerationListItems[Name][]> {
  const { backend } = useServices();
  return useInfiniteQuery({
    queryKey: [LIST_KEY, name],
    queryFn: async ({ pageParam: cursor }) =>
      (await backend.callFunction<ModerationListName>(name, { cursor })) as Page<
        ModerationListItems[Name]
      >,
    initialPageParam: null as Cursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

/** Removes `decidedItemId` at once, without waiting for the network, and reloads the lists. */
export function refreshModerationLists(queryClient: QueryClient, decidedItemId?: string): void {
  const filters = { queryKey: [LIST_KEY] };
  queryClient.setQueriesData<InfiniteData<Page<{ id: string }>>>(filters, (data) => {
    if (!data) return undefined;
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.filter(({ id }) => id !== decidedItemId),
    }));
    return { ...data, pages };
  });
  void queryClient.invalidateQueries(filters);
}
