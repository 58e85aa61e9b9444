// What the queue holds, and every decision about it. Nothing here touches the network or the disk.

import {
  type Action,
  type ActionResult,
  MAX_ACTIONS_AT_ONCE,
  MAX_AGE,
  type Work,
} from '@/contract/job-runs/actions';
import { type Media, mediaKind } from '@/contract/media/shapes';
import type { RefusalBody } from '@/contract/shapes';

interface Queued {
  id: string;
  cleaningId: string;
  /** Its place in the queue, which holds even if the phone's clock is put back. */
  order: number;
  /** Once refused, an entry waits for the user and holds up nothing else. */
  refusal?: RefusalBody;
}

export interface QueuedAction extends Queued {
  work: Work;
  madeAt: number;
  offline: boolean;
}

export interface QueuedUpload extends Queued, Pick<Media, 'kind' | 'step' | 'taskId'> {
  file: { name: string; bytes: number };
  /** Its task needs a photo, and the server has none yet. */
  required: boolean;
}

export type Entry = QueuedAction | QueuedUpload;

/** What goes in one request. A lane has one request under way at a time. */
export type Parcel =
  { lane: string; cleaningId: string; actions: QueuedAction[] } | { lane: string; upload: QueuedUpload };

export const isAction = (entry: Entry): entry is QueuedAction => 'work' in entry;
export const isUpload = (entry: Entry): entry is QueuedUpload => 'file' in entry;
export const isWaiting = (entry: Entry): boolean => !entry.refusal;

/** A view of the entry code is the app's own business, and not work that the user should be told of. */
export const isWork = (entry: Entry): boolean => !(isAction(entry) && entry.work.type === 'viewCode');

export function nextOrder(entries: readonly Entry[]): number {
  return (entries.at(-1)?.order ?? 0) + 1;
}

function actionParcels(entries: readonly Entry[]): Parcel[] {
  const lackingPhotos = new Set(
    entries.filter(isUpload).flatMap((upload) => (upload.required ? upload.cleaningId : [])),
  );
  const ready = entries
    .filter(isAction)
    .filter(isWaiting)
    .filter(({ work, cleaningId }) => !(work.type === 'finish' && lackingPhotos.has(cleaningId)));

  return [...new Set(ready.map(({ cleaningId }) => cleaningId))].map((cleaningId) => ({
    lane: cleaningId,
    cleaningId,
    actions: ready.filter((action) => action.cleaningId === cleaningId).slice(0, MAX_ACTIONS_AT_ONCE),
  }));
}

function uploadParcels(entries: readonly Entry[], failures: ReadonlyMap<string, number>): Parcel[] {
  const waiting = entries.filter(isWaiting);
  const notCheckedIn = new Set(
    waiting.filter(isAction).flatMap(({ work, cleaningId }) => (work.type === 'checkIn' ? cleaningId : [])),
  );
  const failuresOf = ({ id }: Entry): number => failures.get(id) ?? 0;
  const ready = waiting
    .filter(isUpload)
    .filter(({ cleaningId }) => !notCheckedIn.has(cleaningId))
    .sort(
      (a, b) => failuresOf(a) - failuresOf(b) || Number(b.required) - Number(a.required) || a.order - b.order,
    );

  return mediaKind.options.flatMap((kind) => {
    const upload = ready.find((entry) => entry.kind === kind);
    return upload ? { lane: kind, upload } : [];
  });
}

/**
 * What each lane sends next. A job's actions go in order, but its finish waits for its required photos.
 * Photos and videos each have a lane, follow their job's check-in, and give way when they keep failing.
 */
export function nextParcels(entries: readonly Entry[], failures: ReadonlyMap<string, number>): Parcel[] {
  return [...actionParcels(entries), ...uploadParcels(entries, failures)];
}

/** However the phone's clock was set meanwhile, the age is one that the server takes. */
export function asSent({ id, work, madeAt, offline }: QueuedAction, now: number): Action {
  return { id, work, offline, ageMs: Math.min(Math.max(0, Math.round(now - madeAt)), MAX_AGE) };
}

/** Drops what the server has taken, and marks what it refused. */
export function withResults(
  entries: readonly Entry[],
  results: readonly Pick<ActionResult, 'id' | 'refusal'>[],
): Entry[] {
  const refusals = new Map(results.map(({ id, refusal }) => [id, refusal]));
  return entries.flatMap((entry) => {
    const refusal = refusals.get(entry.id);
    if (refusal === undefined) return entry;
    return refusal && isWork(entry) ? { ...entry, refusal } : [];
  });
}

/** Drops an upload that has arrived. Its task now has a photo, so the finish need not wait for another. */
export function withUploaded(entries: readonly Entry[], { id, cleaningId, taskId }: QueuedUpload): Entry[] {
  return entries
    .filter((entry) => entry.id !== id)
    .map((entry) =>
      isUpload(entry) && entry.required && entry.cleaningId === cleaningId && entry.taskId === taskId
        ? { ...entry, required: false }
        : entry,
    );
}
