import * as calls from '@/contract/calls';
import type { TaskDetails } from '@/contract/checklists/shapes';
import type { Person } from '@/dev/api-client';

type Wanted = string | (Partial<TaskDetails> & { title: string });

/** Replaces a property's checklist with these rooms and tasks, and returns the tasks in order. */
export async function setChecklist(organiser: Person, propertyId: string, rooms: Record<string, Wanted[]>) {
  const params = { propertyId };
  for (const { id } of (await organiser.call(calls.getChecklist, { params })).rooms) {
    await organiser.call(calls.deleteRoom, { params: { propertyId, roomId: id } });
  }
  for (const [name, tasks] of Object.entries(rooms)) {
    const { id: roomId } = await organiser.call(calls.addRoom, { params, body: { name } });
    for (const task of tasks) {
      const details = typeof task === 'string' ? { title: task } : task;
      await organiser.call(calls.addTask, {
        params,
        body: { roomId, frequency: 'every', photoRequired: false, ...details },
      });
    }
  }
  return (await organiser.call(calls.getChecklist, { params })).rooms.flatMap(({ tasks }) => tasks);
}
