import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';

import { DAY } from '@/contract/time';

import { queryClient } from './cache';

export const OFFLINE_LIFE = 14 * DAY;

/** Android cannot read back an entry of over 2 MB, and a browser's 5 MB must leave room for unsent work. */
const MAX_CHARACTERS = 900_000;

/** The newest reads that fit, each as it was when it last succeeded. */
function serialize(saved: PersistedClient): string {
  let size = 0;
  const queries = saved.clientState.queries
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => (size += JSON.stringify(query).length) <= MAX_CHARACTERS);
  return JSON.stringify({ ...saved, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'offline-cache',
  throttleTime: 250,
  serialize,
});

let stopSaving: (() => void) | undefined;

/** Brings back the reads saved under `owner`, discards any other's, and goes on saving. */
export async function openOfflineCache(owner: string): Promise<void> {
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister,
    buster: owner,
    maxAge: OFFLINE_LIFE,
    hydrateOptions: { defaultOptions: { queries: { gcTime: OFFLINE_LIFE } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.offline === true && state.data !== undefined && Date.now() - state.dataUpdatedAt < OFFLINE_LIFE,
    },
  });
  stopSaving = stop;
  // A copy that cannot be read has been discarded, and the app starts without it.
  await Promise.allSettled([restored]);
}

/** Forgets every read, in memory and on disk. */
export async function wipeCache(): Promise<void> {
  // Cleared first, so that a save still waiting its turn has nothing left to write.
  queryClient.clear();
  stopSaving?.();
  await persister.removeClient();
}
