import { type CleaningStatus, OPEN_STATUSES } from '../cleanings/state';
import type { Media } from '../media/shapes';
import type { Work } from './actions';
import type { Job } from './shapes';

interface Deed {
  id: string;
  work: Work;
  /** By the phone's clock, which serves until the server has dated it. */
  madeAt: number;
}

const MOVES: Partial<Record<Work['type'], { from: readonly CleaningStatus[]; to: CleaningStatus }>> = {
  // The job may have been offered anew while the phone had no signal. Checking in answers that too.
  checkIn: { from: OPEN_STATUSES, to: 'in_progress' },
  undoCheckIn: { from: ['in_progress'], to: 'accepted' },
  finish: { from: ['in_progress'], to: 'done' },
};

export function changesStatus({ type }: Work): boolean {
  return type in MOVES;
}

export function statusAfter(status: CleaningStatus, { type }: Work): CleaningStatus {
  const move = MOVES[type];
  return move?.from.includes(status) ? move.to : status;
}

function withDeed(job: Job, { id, work, madeAt }: Deed): Job {
  const at = (): string => new Date(madeAt).toISOString();
  const status = statusAfter(job.status, work);
  if (work.type === 'checkIn') {
    if (status === job.status) return job;
    const checkIn = { at: at(), place: work.position ? null : ('no_location' as const), distanceM: null };
    return { ...job, status, checkIn, checklist: work.checklist };
  }
  if (job.status !== 'in_progress') return job;

  switch (work.type) {
    case 'undoCheckIn':
      return { ...job, status, checkIn: null };
    case 'tick':
      return { ...job, doneTaskIds: withTick(job.doneTaskIds, work) };
    case 'score':
      return { ...job, score: work.score };
    case 'restock': {
      const latest = new Map([...job.restocks, ...work.restocks].map((item) => [item.supplyId, item]));
      return { ...job, restocks: [...latest.values()] };
    }
    case 'issue': {
      const { kind, note, mediaId } = work;
      if (job.issues.some((issue) => issue.id === id)) return job;
      return {
        ...job,
        issues: [...job.issues, { id, kind, note, mediaId, reportedAt: at(), resolved: false }],
      };
    }
    case 'finish':
      return { ...job, status, score: work.score, finishedAt: at() };
    case 'viewCode':
      return job;
  }
}

export function withTick(
  doneTaskIds: string[],
  { taskId, done }: { taskId: string; done: boolean },
): string[] {
  const others = doneTaskIds.filter((id) => id !== taskId);
  return done ? [...others, taskId] : others;
}

/** The job as it will be once the server has these too. It may already have some, if a reply was lost. */
export function withDeeds(job: Job, deeds: readonly Deed[]): Job {
  return deeds.reduce(withDeed, job);
}

export function withMedia(job: Job, item: Media): Job {
  return job.media.some(({ id }) => id === item.id) ? job : { ...job, media: [...job.media, item] };
}
