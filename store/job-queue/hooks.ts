import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { CleaningStatus } from '@/contract/cleanings/state';
import { changesStatus, statusAfter, withDeeds } from '@/contract/job-runs/reducer';
import type { Job } from '@/contract/job-runs/shapes';

import { type Entry, isAction, isUpload, isWaiting, type QueuedAction, type QueuedUpload } from './entries';
import { useJobQueue } from './queue';

/** Part of the queue. The component is drawn again only when that part changes. */
export function useEntries<Picked extends Entry>(pick: (entries: readonly Entry[]) => Picked[]): Picked[] {
  return useJobQueue(useShallow(({ entries }) => pick(entries)));
}

export function useUploads(cleaningId: string): QueuedUpload[] {
  return useEntries((entries) => entries.filter(isUpload).filter((entry) => entry.cleaningId === cleaningId));
}

export function useWaitingActions(matches: (action: QueuedAction) => boolean): QueuedAction[] {
  return useEntries((entries) => entries.filter(isAction).filter(isWaiting).filter(matches));
}

/** The server's job with what has not been sent yet. There is none until the queue has been read. */
export function useWithUnsent(job: Job | undefined): Job | undefined {
  const ready = useJobQueue(({ userId }) => userId !== null);
  const waiting = useWaitingActions(({ cleaningId }) => cleaningId === job?.id);
  // Deferred, so that on a slow phone a tap is answered before the whole screen catches up with it.
  const actions = useDeferredValue(ready && job ? waiting : undefined);
  return useMemo(() => job && actions && withDeeds(job, actions), [job, actions]);
}

/** A list of jobs, with the statuses that unsent check-ins and finishes give them. */
export function useUnsentStatuses<Item extends { id: string; status: CleaningStatus }>(
  items: readonly Item[] | undefined,
): Item[] | undefined {
  const actions = useWaitingActions(({ work }) => changesStatus(work));
  return useMemo(
    () =>
      items?.map((item) => {
        const own = actions.filter(({ cleaningId }) => cleaningId === item.id);
        const status = own.reduce((before, { work }) => statusAfter(before, work), item.status);
        return status === item.status ? item : { ...item, status };
      }),
    [items, actions],
  );
}
