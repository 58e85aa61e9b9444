import { onlineManager, type Query, QueryCache, QueryClient } from '@tanstack/react-query';

import type { Topic } from '@/contract/topics';

import { hasStatus, UNREACHABLE } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[]; offline?: boolean };
  }
}

/** The socket says when a read is out of date, so this only covers for a socket that cannot connect. */
const FRESH_FOR = 30_000;
/** Changes this close together cause one refresh, as a write's reply and its socket event do. */
const BURST = 50;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // What the user may no longer see leaves the screen and the disk.
      if (hasStatus(error, 403, 404)) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    // Without signal a call fails at once, so that no spinner waits for the network to return.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: FRESH_FOR,
      retry: (failures, error) =>
        failures < 1 && onlineManager.isOnline() && hasStatus(error, UNREACHABLE, 500),
    },
    mutations: { networkMode: 'always' },
  },
});

const changedTopics = new Set<Topic>();
let nextRefresh: Promise<void> | undefined;

function refreshChanged(): Promise<void> {
  const topics = [...changedTopics];
  changedTopics.clear();
  nextRefresh = undefined;
  const predicate = (query: Query): boolean =>
    query.meta?.topics.some((topic) => topics.includes(topic)) ?? false;

  // react-query lets a first read run on, though its reply may predate the change.
  for (const { state, promise, queryKey } of queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })) {
    const readAgain = (): Promise<void> =>
      queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
    if (state.data === undefined) void Promise.allSettled([promise]).then(readAgain);
  }
  return queryClient.invalidateQueries({ predicate });
}

/** Has every read that shows one of these topics made again. Resolves once those on screen are in. */
export function refreshTopics(topics: readonly Topic[]): Promise<void> {
  for (const topic of topics) changedTopics.add(topic);
  return (nextRefresh ??= new Promise<void>((resolve) => setTimeout(resolve, BURST)).then(refreshChanged));
}
