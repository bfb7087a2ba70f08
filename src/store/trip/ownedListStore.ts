import pLimit from 'p-limit';
import * as z from 'zod';

import type { OwnedCollection } from '@/lib/backend/backend';
import { BackendError } from '@/lib/backend/backendError';
import { logError } from '@/lib/logError';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { CoreStores } from '@/store/coreStores';
import { subscribeToForeground } from '@/store/deviceStore';
import { createPersistedStore } from '@/store/persistedStore';
import type { PersistedStore } from '@/store/persistedStore';

export class ListFullError extends Error {}

interface OwnedListOptions<Fields, Document> {
  storage: KeyValueStorage;
  name: string;
  collection: OwnedCollection<Fields, Document>;
  documentSchema: z.ZodType<Document>;
  maxCount: number;
  toDocument(id: string, fields: Fields): Document;
  compareDocuments(first: Document, second: Document): number;
}

interface ListData<Document> {
  /** `null` until the owner's list has been fetched once. */
  documents: readonly Document[] | null;
  /** False after a launch or a failed request, when `documents` may differ from the server's. */
  isSynced: boolean;
  isRefreshing: boolean;
  refreshError: unknown;
}

export interface OwnedListState<Fields, Document> extends ListData<Document> {
  ownerId: string | null;
  /** Never rejects: a failure keeps the cached list and sets `refreshError`. */
  refreshDocuments(): Promise<void>;
  /** Rejects with a `ListFullError` if `id` is new and the list is at its limit. */
  saveDocument(id: string, fields: Fields): Promise<void>;
  deleteDocument(id: string): Promise<void>;
}

export type OwnedListStore<Fields, Document> = PersistedStore<OwnedListState<Fields, Document>>;

const INITIAL_DATA = { documents: null, isSynced: false, isRefreshing: false, refreshError: null };

/** An offline copy of the signed-in driver's documents in one collection. */
export function createOwnedListStore<Fields, Document extends { id: string }>(
  options: OwnedListOptions<Fields, Document>,
  { device, session }: CoreStores,
): OwnedListStore<Fields, Document> {
  const { storage, name, collection, documentSchema, maxCount } = options;
  const schema = z.object({
    ownerId: z.string().nullable(),
    documents: z.array(documentSchema).nullable(),
  });
  // One request at a time, so that a slow refresh cannot undo a later save or delete.
  const runExclusively = pLimit(1);

  const store = createPersistedStore<OwnedListState<Fields, Document>>(
    { storage, name, version: 1, schema },
    (set, get) => ({
      ...INITIAL_DATA,
      ownerId: null,

      async refreshDocuments() {
        const { ownerId, isRefreshing } = get();
        if (ownerId === null || isRefreshing) return;
        set({ isRefreshing: true, refreshError: null });
        try {
          await updateDocuments(() => collection.listDocuments(ownerId));
          setIfOwner(ownerId, { isSynced: true, isRefreshing: false });
        } catch (refreshError) {
          logError(`Refreshing "${name}"`, refreshError);
          setIfOwner(ownerId, { refreshError, isRefreshing: false });
        }
      },

      saveDocument: (id, fields) =>
        updateDocuments(async (ownerId) => {
          const documents = get().documents ?? (await collection.listDocuments(ownerId));
          const otherDocuments = documents.filter((document) => document.id !== id);
          if (otherDocuments.length >= maxCount) {
            throw new ListFullError(`"${name}" already has maxCount (${maxCount}) documents`);
          }
          await collection.saveDocument(ownerId, id, fields);
          return [options.toDocument(id, fields), ...otherDocuments];
        }),

      deleteDocument: (id) =>
        updateDocuments(async () => {
          await collection.deleteDocument(id);
          return (get().documents ?? []).filter((document) => document.id !== id);
        }),
    }),
  );

  /** Runs `request` for the current owner and stores the list that it returns. */
  async function updateDocuments(request: (ownerId: string) => Promise<Document[]>): Promise<void> {
    const { ownerId } = store.getState();
    if (ownerId === null) throw new BackendError('unauthenticated');
    await runExclusively(async () => {
      try {
        const documents = (await request(ownerId)).sort(options.compareDocuments);
        setIfOwner(ownerId, { documents: documents.slice(0, maxCount) });
      } catch (error) {
        // A write that timed out may still have reached the server.
        setIfOwner(ownerId, { isSynced: false });
        throw error;
      }
    });
  }

  /** Ignores a response that arrives after its owner has signed out. */
  function setIfOwner(ownerId: string, changes: Partial<ListData<Document>>): void {
    if (store.getState().ownerId === ownerId) store.setState(changes);
  }

  function resetIfOwnerChanged(): void {
    const { userId } = session.getState();
    if (userId !== store.getState().ownerId) store.setState({ ...INITIAL_DATA, ownerId: userId });
  }

  session.subscribe(resetIfOwnerChanged);
  // The session and the list are stored separately, so they can disagree at launch.
  subscribeToForeground(device, resetIfOwnerChanged);
  return store;
}
