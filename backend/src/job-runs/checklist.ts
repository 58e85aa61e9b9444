import type { DueTask } from '@/contract/checklists/shapes';
import type { Cleaning } from '@/contract/cleanings/state';
import { type JobTask, type SealedChecklist, sealedChecklistShape } from '@/contract/job-runs/shapes';

import { dueTasksFor } from '../checklists/due';
import type { Context } from '../platform/context';

/** One-off tasks come first, in the general section, so that they are not overlooked. */
function withOneOffs({ id, extraTasks }: Cleaning, due: DueTask[]): JobTask[] {
  const room = { key: 'general', number: null } as const;
  const roomId =
    due.find((task) => typeof task.room !== 'string' && task.room.key === room.key)?.roomId ?? id;
  return [
    ...extraTasks.map((task) => ({ ...task, room, roomId, frequency: 'every' as const, oneOff: true })),
    ...due.map((task) => ({ ...task, oneOff: false })),
  ];
}

/** The tasks that each job would have if it started now, by the cleaning's id. */
export async function tasksAsThingsStand(ctx: Context, jobs: Cleaning[]): Promise<Map<string, JobTask[]>> {
  if (jobs.length === 0) return new Map();
  const due = await dueTasksFor(ctx, jobs);
  return new Map(jobs.map((job) => [job.id, withOneOffs(job, due.get(job.id) ?? [])]));
}

function sealedText(cleaningId: string, tasks: JobTask[]): string {
  // Parsing puts the keys in one order, wherever the tasks have been.
  return `checklist:${cleaningId}:${JSON.stringify(sealedChecklistShape.shape.tasks.parse(tasks))}`;
}

export function sealChecklist({ vault }: Context, cleaningId: string, tasks: JobTask[]): SealedChecklist {
  return { tasks, seal: vault.sign(sealedText(cleaningId, tasks)) };
}

/** The tasks that a phone showed, if this server made that list for this job. */
export function unsealChecklist(
  { vault }: Context,
  cleaningId: string,
  { tasks, seal }: SealedChecklist,
): JobTask[] | undefined {
  return vault.verify(sealedText(cleaningId, tasks), seal) ? tasks : undefined;
}
