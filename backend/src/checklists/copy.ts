import { randomUUID } from 'node:crypto';

import type { Additions, Room } from '@/contract/checklists/shapes';

import type { Transaction } from '../platform/transaction';
import { editChecklist } from './change';
import { openRoom, roomNamed } from './edits';
import { loadRooms } from './load';
import { titleIdentity } from './matching';

/** The room of the same name. A renamed room keeps its identity: "Galley" here is still "Kitchen" there. */
function counterpart(rooms: Room[], source: Room, sources: Room[]): Room | undefined {
  const unmatched = (among: Room[], others: Room[]): Room[] =>
    among.filter(({ kind, name }) => kind !== null && kind === source.kind && !roomNamed(others, name));
  return (
    roomNamed(rooms, source.name) ?? unmatched(rooms, sources)[unmatched(sources, rooms).indexOf(source)]
  );
}

function addMissingTasks(rooms: Room[], source: Room, existing: Room | undefined): Additions['added'] {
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
  return editChecklist(tx, propertyIds.to, (rooms) => {
    const counterparts = sources.map((source) => counterpart(rooms, source, sources));
    return { added: sources.flatMap((source, index) => addMissingTasks(rooms, source, counterparts[index])) };
  });
}
