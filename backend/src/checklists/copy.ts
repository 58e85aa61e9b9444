import { randomUUID } from 'node:crypto';

import type { Additions, Room } from '@/contract/checklists/shapes';

import type { Transaction } from '../platform/transaction';
import { editChecklist } from './change';
import { openRoom, roomNamed } from './edits';
import { loadRooms } from './load';
import { titleIdentity } from './matching';

function addMissingTasks(rooms: Room[], source: Room): Additions['added'] {
  const existing = roomNamed(rooms, source.name);
  const present = new Set(existing?.tasks.map(({ title }) => titleIdentity(title)));
  const missing = source.tasks.filter(({ title }) => !present.has(titleIdentity(title)));
  if (missing.length === 0) return [];

  const room = existing ?? openRoom(rooms, source);
  room.tasks.push(...missing.map((task) => ({ ...task, id: randomUUID(), lastDoneOn: null })));
  return [{ room: room.name, titles: missing.map(({ title }) => title) }];
}

/** Adds one property's tasks that another lacks, matched by title and room. What is there stays as it is. */
export async function copyChecklist(
  tx: Transaction,
  propertyIds: { from: string; to: string },
): Promise<Additions> {
  const sources = await loadRooms(tx, propertyIds.from);
  return editChecklist(tx, propertyIds.to, (rooms) => ({
    added: sources.flatMap((source) => addMissingTasks(rooms, source)),
  }));
}
