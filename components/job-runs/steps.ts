import { type JobRoom, tasksLackingPhoto } from '@/contract/job-runs/rules';
import type { Job, JobTask } from '@/contract/job-runs/shapes';

import { counts, type Evidence } from './evidence';

/** A job goes from the place as found, through its rooms (each step has its room's id), to the finish. */
export const AS_FOUND = 'asFound';
export const FINISH = 'finish';

export function stillNeedPhoto(tasks: readonly JobTask[], evidence: readonly Evidence[]): JobTask[] {
  return tasksLackingPhoto(tasks, evidence.filter(counts));
}

export function unticked(tasks: readonly JobTask[], { doneTaskIds }: Job): JobTask[] {
  const done = new Set(doneTaskIds);
  return tasks.filter(({ id }) => !done.has(id));
}

export function isRoomDone({ tasks }: JobRoom, job: Job, evidence: readonly Evidence[]): boolean {
  return unticked(tasks, job).length === 0 && stillNeedPhoto(tasks, evidence).length === 0;
}

/** Where somebody who opens the job carries on. */
export function stepToResume(job: Job, rooms: readonly JobRoom[], evidence: readonly Evidence[]): string {
  const lastTicked = job.doneTaskIds.at(-1);
  if (!lastTicked && job.score === null) return AS_FOUND;
  const open = rooms.filter((room) => !isRoomDone(room, job, evidence));
  return (open.find(({ tasks }) => tasks.some(({ id }) => id === lastTicked)) ?? open[0])?.id ?? FINISH;
}
