import type { ReactElement } from 'react';

import type { Room, Task } from '@/contract/checklists/shapes';

import { CopySheet } from './copy-sheet';
import { RoomSheet } from './room-sheet';
import { TaskSheet } from './task-sheet';

/** Which sheet is open over the checklist, and on what. */
export type Editing =
  { sheet: 'task'; room: Room; task?: Task } | { sheet: 'room'; room?: Room } | { sheet: 'copy' };

interface EditingSheetProps {
  editing: Editing;
  propertyId: string;
  rooms: Room[];
  onClose: () => void;
}

export function EditingSheet({ editing, rooms, ...common }: EditingSheetProps): ReactElement {
  switch (editing.sheet) {
    case 'task':
      return <TaskSheet rooms={rooms} room={editing.room} task={editing.task} {...common} />;
    case 'room':
      return <RoomSheet room={editing.room} {...common} />;
    case 'copy':
      return <CopySheet {...common} />;
  }
}
