import { randomUUID } from 'node:crypto';

import type { LibraryKey } from '@/contract/checklists/library';
import { usualRooms } from '@/contract/checklists/placing';
import { type Room, type RoomKind, roomKind, type Task } from '@/contract/checklists/shapes';
import type { PropertyKind } from '@/contract/properties/shapes';

import type { PropertyRow } from '../database/schema/properties';
import type { Transaction } from '../platform/transaction';
import { fromLibrary } from './edits';
import { storeRooms } from './store';

type Place = Pick<PropertyRow, 'id' | 'kind' | 'bedrooms' | 'bathrooms' | 'petsAllowed'>;

const STARTERS: Record<PropertyKind, Partial<Record<RoomKind, LibraryKey[]>>> = {
  rental: {
    general: ['air', 'collectLinen', 'touchPoints', 'cot', 'cobwebs', 'alarms'],
    kitchen: ['dishes', 'fridge', 'hob', 'worktops', 'teaTowels', 'petBowls', 'highChair', 'oven'],
    bathroom: ['toilet', 'shower', 'basin', 'towels', 'toiletries', 'descaleTaps'],
    bedroom: ['leftBehind', 'bedside', 'makeBeds'],
    living: ['dust', 'petHair', 'sofa'],
    leaving: ['vacuum', 'mop', 'bins', 'switchOff', 'lockUp'],
  },
  home: {
    general: ['air', 'touchPoints', 'cobwebs', 'windows'],
    kitchen: ['dishes', 'hob', 'microwave', 'worktops', 'cupboards', 'petBowls', 'oven'],
    bathroom: ['toilet', 'shower', 'basin', 'drains', 'descaleTaps'],
    bedroom: ['bedside', 'makeBeds'],
    living: ['dust', 'petHair', 'sofa', 'glass'],
    leaving: ['vacuum', 'mop', 'bins', 'switchOff', 'lockUp'],
  },
  office: {
    general: ['air', 'reception', 'touchPoints', 'glass', 'petHair', 'cobwebs', 'windows'],
    kitchen: ['dishes', 'coffeeMachine', 'microwave', 'worktops', 'kettle'],
    bathroom: ['toilet', 'basin', 'toiletries', 'wallTiles'],
    office: ['desks', 'paperBins', 'keyboards', 'printers'],
    leaving: ['vacuum', 'mop', 'bins', 'switchOff', 'lockUp'],
  },
};

function emptyRooms(place: Place, kind: RoomKind): Room[] {
  // An office's work rooms are counted in `bedrooms`, and an open-plan one still has desks.
  const counts: Partial<Record<RoomKind, number>> = {
    bathroom: place.bathrooms,
    bedroom: place.bedrooms,
    office: Math.max(1, place.bedrooms),
  };
  const length = counts[kind] ?? 1;
  return Array.from({ length }, (_, index) => ({
    id: randomUUID(),
    kind,
    name: { key: kind, number: length > 1 ? index + 1 : null },
    tasks: [],
  }));
}

function starterTasks(place: Place, kind: RoomKind): Task[] {
  // Photos are evidence for guest disputes. Nobody's home or desk is photographed unless they ask for it.
  const withPhotos = place.kind === 'rental';
  return (STARTERS[place.kind][kind] ?? [])
    .map(fromLibrary)
    .filter(({ frequency }) => frequency !== 'pet' || place.petsAllowed)
    .map((task) => ({ ...task, photoRequired: withPhotos && task.photoRequired }));
}

/** Gives a new property a checklist of library tasks, with a section for each of its rooms. */
export async function startChecklist(tx: Transaction, place: Place): Promise<void> {
  const kinds = roomKind.options.filter((kind) => kind in STARTERS[place.kind]);
  const rooms = kinds.flatMap((kind) => emptyRooms(place, kind));
  for (const kind of kinds) {
    for (const room of usualRooms(rooms, kind)) room.tasks.push(...starterTasks(place, kind));
  }
  await storeRooms(tx, place.id, [], rooms);
}
