import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { AnyInput, Call, CallArguments, CallInput, CallResponse } from '@/contract/call';

import { refreshTopics } from './cache';
import { connection, request } from './client';
import { isUnreachable } from './errors';
import { OFFLINE_LIFE } from './offline-cache';
import { write } from './write';

interface ReadOptions {
  /** Keeps the reply on the device for use without signal. Never for a secret. */
  offline?: boolean;
  /** Shows the last reply while one for a new input loads, as a search should. */
  keepPrevious?: boolean;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  refetchInterval?: number | false;
}

interface Paging<C extends Call, Item> {
  items(page: CallResponse<C>): readonly Item[];
  /** What to add to the query for the page after this one. Nothing, on the last page. */
  next(page: CallResponse<C>): AnyInput['query'] | null;
}

interface WriteOptions<C extends Call> {
  /** The caller shows `error` itself, as a form does. Otherwise a failure is shown in a toast. */
  inline?: boolean;
  /** Runs before reads are refreshed, even if the screen has closed. */
  onSuccess?(response: CallResponse<C>, input: Input<C>): unknown;
}

type Input<C extends Call> = CallArguments<C> extends [] ? void : CallInput<C>;

/** A read that needs an input waits while that is `undefined`. */
type ReadHook<C extends Call, Result> = (input: Input<C> | undefined, options?: ReadOptions) => Result;

type WriteHook<C extends Call> = (
  options?: WriteOptions<C>,
) => UseMutationResult<CallResponse<C>, Error, Input<C>>;

type CommonOptions = Pick<UseQueryOptions, 'queryKey' | 'meta'> &
  Omit<ReadOptions, 'offline' | 'keepPrevious'> & { placeholderData?: typeof keepPreviousData };

/** Where a read is kept in `queryClient`. */
export function keyOf<C extends Call>(call: C, input?: Input<C>): QueryKey {
  return [call.path, input ?? {}];
}

function commonOptions<C extends Call>(
  call: C,
  input: Input<C> | undefined,
  { offline, keepPrevious, enabled = true, ...timing }: ReadOptions,
): CommonOptions {
  const waitsForInput = input === undefined && Boolean(call.params ?? call.query ?? call.body);
  return {
    queryKey: keyOf(call, input),
    meta: { topics: call.topics, offline },
    enabled: enabled && !waitsForInput,
    ...(offline && { gcTime: OFFLINE_LIFE }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...timing,
  };
}

/** A read as react-query's options, for `queryClient.prefetchQuery`, `useQueries` and the like. */
export function readOptions<C extends Call>(
  call: C,
  input: Input<C> | undefined,
  options: ReadOptions = {},
): CommonOptions & { queryFn(): Promise<CallResponse<C>> } {
  return {
    ...commonOptions(call, input, options),
    queryFn: () => request(call, input as AnyInput | undefined),
  };
}

export function readHook<C extends Call>(
  call: C,
  defaults?: ReadOptions,
): ReadHook<C, UseQueryResult<CallResponse<C>>> {
  return function useRead(input, options) {
    return useQuery(
      readOptions(call, input, { ...defaults, ...options }) as UseQueryOptions<CallResponse<C>>,
    );
  };
}

/** A read of a long list. Its `data` is the items of all the pages loaded so far. */
export function pagedHook<C extends Call, Item>(
  call: C,
  { items, next, ...defaults }: Paging<C, Item> & ReadOptions,
): ReadHook<C, UseInfiniteQueryResult<Item[]>> {
  const select = ({ pages }: InfiniteData<CallResponse<C>>): Item[] => pages.flatMap(items);

  return function usePages(input, options) {
    const given = (input ?? {}) as AnyInput;
    return useInfiniteQuery({
      ...commonOptions(call, input, { ...defaults, ...options }),
      queryKey: [...keyOf(call, input), 'pages'],
      queryFn: ({ pageParam }) => request(call, { ...given, query: { ...given.query, ...pageParam } }),
      initialPageParam: {},
      getNextPageParam: (page) => next(page),
      select,
    });
  };
}

/** A write, which refreshes the reads that share a topic with it. */
export function writeHook<C extends Call>(call: C, defaults: WriteOptions<C> = {}): WriteHook<C> {
  return function useWrite({ inline = defaults.inline, onSuccess } = {}) {
    const mutation: ReturnType<WriteHook<C>> = useMutation({
      mutationFn: (input: Input<C>) => write(call, input as AnyInput | undefined),
      async onSuccess(response, input) {
        await defaults.onSuccess?.(response, input);
        await onSuccess?.(response, input);
      },
      onError(error, input) {
        const retry = isUnreachable(error) ? () => mutation.mutate(input) : undefined;
        if (!inline) connection().onFailedWrite(error, retry);
      },
      onSettled(_response, error) {
        // A refusal often means that the screen is out of date.
        if (!isUnreachable(error)) void refreshTopics(call.topics);
      },
    });
    return mutation;
  };
}
