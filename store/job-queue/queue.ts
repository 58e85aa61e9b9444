import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import type { Work } from '@/contract/job-runs/actions';
import { dropFile } from '@/device/kept-files';
import { newId } from '@/device/new-id';

import { readEntries, writeChanges } from './disk';
import { type Entry, isUpload, isWork, nextOrder, type QueuedUpload } from './entries';

interface JobQueue {
  /** Whose entries these are. Null until they have been read from the disk. */
  userId: string | null;
  entries: readonly Entry[];
  /** A write to the disk failed, so what is unsent would not outlive the app. */
  unsaved: boolean;
}

const closed: JobQueue = { userId: null, entries: [], unsaved: false };

export const useJobQueue = create<JobQueue>(() => closed);

/** Brings back what this user has not sent yet. Once `signal` aborts, it is again only on the disk. */
export async function openQueue(userId: string, signal: AbortSignal): Promise<void> {
  signal.addEventListener('abort', () => useJobQueue.setState(closed));
  const entries = await readEntries(userId);
  if (!signal.aborted) useJobQueue.setState({ userId, entries });
}

export function changeQueue(change: (entries: readonly Entry[]) => Entry[]): void {
  const { userId, entries: before, unsaved } = useJobQueue.getState();
  if (!userId) return;
  const entries = change(before);
  useJobQueue.setState({ entries });
  // Or else a restart would find the later ticks without the check-in that a full disk had refused.
  writeChanges(userId, before, entries, { rewriteAll: unsaved }).then(
    () => unsaved && useJobQueue.setState({ unsaved: false }),
    () => useJobQueue.setState({ unsaved: true }),
  );
}

export function queueWork(cleaningId: string, work: Work): void {
  const action = { id: newId(), cleaningId, work, madeAt: Date.now(), offline: !onlineManager.isOnline() };
  changeQueue((entries) => [...entries, { ...action, order: nextOrder(entries) }]);
}

/**
 * Adds an upload, in place of any with the same id. The session may have ended while the camera was open,
 * and the upload then waits on the disk for its user.
 */
export async function queueUpload(userId: string, upload: Omit<QueuedUpload, 'order'>): Promise<void> {
  const queue = useJobQueue.getState();
  if (queue.userId !== userId) return writeChanges(userId, [], [{ ...upload, order: 0 }]);

  const replaced = queue.entries.filter(isUpload).find(({ id }) => id === upload.id);
  changeQueue((entries) => [
    ...entries.filter((entry) => entry !== replaced),
    { ...upload, order: nextOrder(entries) },
  ]);
  if (replaced) await dropFile(replaced.file.name);
}

export function retryEntry({ id }: Entry): void {
  changeQueue((entries) =>
    entries.map((entry) => (entry.id === id ? { ...entry, refusal: undefined } : entry)),
  );
}

export async function discardEntry(entry: Entry): Promise<void> {
  changeQueue((entries) => entries.filter(({ id }) => id !== entry.id));
  if (isUpload(entry)) await dropFile(entry.file.name);
}

export function countUnsentWork(): number {
  return useJobQueue.getState().entries.filter(isWork).length;
}

/** For a deleted account, whose work can never be sent. */
export async function discardQueue(): Promise<void> {
  await Promise.all(useJobQueue.getState().entries.map(discardEntry));
}
