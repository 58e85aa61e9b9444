import type { JobTask } from '../job-runs/shapes';
import type { Report } from './shapes';

export function splitTasks({ tasks, doneTaskIds }: Report): Record<'done' | 'notDone', JobTask[]> {
  const ticked = new Set(doneTaskIds);
  return {
    done: tasks.filter(({ id }) => ticked.has(id)),
    notDone: tasks.filter(({ id }) => !ticked.has(id)),
  };
}
