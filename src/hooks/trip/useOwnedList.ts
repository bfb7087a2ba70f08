import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAppStore } from '@/hooks/useRuntime';
import type { OwnedListState, OwnedListStore } from '@/store/trip/ownedListStore';

/** The state of `store`, refreshed on focus, sign-in and reconnection unless it is synced. */
export function useOwnedList<Fields, Document>(
  store: OwnedListStore<Fields, Document>,
): OwnedListState<Fields, Document> {
  const list = useStore(store);
  const { ownerId } = list;
  const isOnline = useAppStore('device', (state) => state.isOnline);
  useFocusEffect(
    useCallback(() => {
      const { documents, isSynced, refreshDocuments } = store.getState();
      if (ownerId === null || isSynced) return;
      // Offline with no cached list, the failed request gives the screen its error state.
      if (isOnline || documents === null) void refreshDocuments();
    }, [store, ownerId, isOnline]),
  );
  return list;
}
