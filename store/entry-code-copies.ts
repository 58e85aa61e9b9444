// The phone's copies of today's entry codes, for doors without signal. They live in secure storage alone.

import { onlineManager } from '@tanstack/react-query';

import { request } from '@/api/client';
import { hasStatus } from '@/api/errors';
import * as calls from '@/contract/entry-codes/calls';
import { givesEntryCode } from '@/contract/job-runs/rules';
import type { Job } from '@/contract/job-runs/shapes';
import { DAY, HOUR } from '@/contract/time';
import { secureStorage } from '@/device/secure-storage';

import { queueWork } from './job-queue/queue';
import { useSession } from './session';

const COPIES_KEY = 'entry-codes';
/** How long somebody at the door waits for a weak signal before the copy is shown. */
const PATIENCE = 3000;
const LONGEST_DAY = DAY + HOUR;

interface ShownCode {
  code: string | null;
  /** The end of the job's day, on the phone's clock. */
  expiresAt: number;
}

interface Copy extends ShownCode {
  userId: string;
  cleaningId: string;
  setAt: Job['entryCodeSetAt'];
}

function isCurrent({ userId, expiresAt }: Copy): boolean {
  const left = expiresAt - Date.now();
  // More than a day is left only if the clock was put back.
  return userId === useSession.getState().user?.id && left > 0 && left <= LONGEST_DAY;
}

let lastChange: Promise<unknown> = Promise.resolve();

/** Every access goes through here, one at a time, and erases what has expired or is somebody else's. */
function changeCopies(change: (copies: Copy[]) => Copy[] = (copies) => copies): Promise<Copy[]> {
  const changed = lastChange.then(async () => {
    const saved = (await secureStorage.getItem(COPIES_KEY)) ?? '[]';
    const copies = change(JSON.parse(saved)).filter(isCurrent);
    const text = JSON.stringify(copies);
    if (text !== saved) await secureStorage.setItem(COPIES_KEY, text);
    return copies;
  });
  // With a keychain that cannot be opened there are no copies, and codes need signal.
  const settled = changed.catch(() => []);
  lastChange = settled;
  return settled;
}

export async function eraseStaleCopies(): Promise<void> {
  await changeCopies();
}

export async function eraseCopy(cleaningId: string): Promise<void> {
  await changeCopies((copies) => copies.filter((copy) => copy.cleaningId !== cleaningId));
}

async function readCode(
  cleaningId: string,
  purpose: 'view' | 'offlineCopy',
  config?: { timeout: number },
): Promise<ShownCode> {
  const askedAt = Date.now();
  const { code, validForMs } = await request(
    calls.readJobEntryCode,
    { params: { cleaningId }, body: { purpose } },
    config,
  );
  return { code, expiresAt: askedAt + validForMs };
}

/** Every fetch is a line in the owner's log, so none is repeated, even if the keychain fails to keep it. */
const fetched = new Set<string>();

async function fetchCopy(
  userId: string,
  { id: cleaningId, version, entryCodeSetAt: setAt }: Job,
): Promise<void> {
  const occasion = [useSession.getState().token, cleaningId, version, setAt].join();
  if (fetched.has(occasion)) return;
  fetched.add(occasion);
  try {
    const code = await readCode(cleaningId, 'offlineCopy');
    await changeCopies((copies) => [
      ...copies.filter((copy) => copy.cleaningId !== cleaningId),
      { ...code, userId, cleaningId, setAt },
    ]);
  } catch {
    fetched.delete(occasion);
  }
}

/** Given all of a user's coming jobs, keeps the present code of each that gives one today, and no other. */
export async function keepCopiesFor(userId: string, jobs: readonly Job[]): Promise<void> {
  const today = jobs.filter((job) => givesEntryCode(job, new Date()));
  const isFor = (copy: Copy, job: Job): boolean =>
    copy.cleaningId === job.id && copy.setAt === job.entryCodeSetAt;
  const kept = await changeCopies((copies) => copies.filter((copy) => today.some((job) => isFor(copy, job))));
  if (!onlineManager.isOnline()) return;

  const missing = today
    .filter(({ status }) => status === 'accepted' || status === 'in_progress')
    .filter((job) => !kept.some((copy) => isFor(copy, job)));
  await Promise.all(missing.map((job) => fetchCopy(userId, job)));
}

/** Reads a job's code in order to show it: from the server, or else from the copy. Either way it is logged. */
export async function viewEntryCode(cleaningId: string): Promise<ShownCode> {
  const copy = (await changeCopies()).find((kept) => kept.cleaningId === cleaningId);
  try {
    return await readCode(cleaningId, 'view', copy && { timeout: PATIENCE });
  } catch (error) {
    const refused = hasStatus(error, 401, 403, 404);
    if (refused) await eraseCopy(cleaningId);
    if (refused || !copy) throw error;
    queueWork(cleaningId, { type: 'viewCode' });
    return { code: copy.code, expiresAt: copy.expiresAt };
  }
}
