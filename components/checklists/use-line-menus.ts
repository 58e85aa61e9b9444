import { useTranslation } from 'react-i18next';

import { useDeleteRoom, useDeleteTask, useMoveRoom, useMoveTask } from '@/api/checklists';
import type { Room, Task } from '@/contract/checklists/shapes';
import { roomName, taskTitle } from '@/locales/checklist-words';

import type { MenuAction, MenuActions } from '../action-menu';
import { confirm } from '../confirm';
import type { Editing } from './editing-sheet';

interface LineMenus {
  ofRoom: (room: Room) => MenuActions;
  ofTask: (room: Room, task: Task) => MenuActions;
}

export function useLineMenus(
  propertyId: string,
  rooms: Room[],
  onEdit: (editing: Editing) => void,
): LineMenus {
  const { t } = useTranslation();
  const moveTask = useMoveTask(propertyId);
  const moveRoom = useMoveRoom();
  const deleteTask = useDeleteTask();
  const deleteRoom = useDeleteRoom();

  const moves = (index: number, length: number, moveTo: (position: number) => void): MenuActions => [
    index > 0 && { label: t('checklists.moveUp'), icon: 'arrow-up', onPress: () => moveTo(index - 1) },
    index < length - 1 && {
      label: t('checklists.moveDown'),
      icon: 'arrow-down',
      onPress: () => moveTo(index + 1),
    },
  ];

  const deletion = (
    words: { label: string; name: string; message?: string },
    remove: () => void,
  ): MenuAction => ({
    label: words.label,
    icon: 'trash-outline',
    danger: true,
    onPress: async () => {
      const title = t('checklists.deleteQuestion', { name: words.name });
      if (await confirm({ title, message: words.message, confirmLabel: words.label, danger: true })) remove();
    },
  });

  return {
    ofRoom(room) {
      const params = { propertyId, roomId: room.id };
      const count = room.tasks.length;
      const message = count > 0 ? t('checklists.room.deleteMessage', { count }) : undefined;
      return [
        {
          label: t('checklists.room.rename'),
          icon: 'create-outline',
          onPress: () => onEdit({ sheet: 'room', room }),
        },
        ...moves(rooms.indexOf(room), rooms.length, (position) =>
          moveRoom.mutate({ params, body: { position } }),
        ),
        deletion({ label: t('checklists.room.delete'), name: roomName(t, room.name), message }, () =>
          deleteRoom.mutate({ params }),
        ),
      ];
    },
    ofTask: (room, task) => [
      {
        label: t('checklists.task.edit'),
        icon: 'create-outline',
        onPress: () => onEdit({ sheet: 'task', room, task }),
      },
      ...moves(room.tasks.indexOf(task), room.tasks.length, (position) =>
        moveTask(task.id, { roomId: room.id, position }),
      ),
      deletion(
        {
          label: t('checklists.task.delete'),
          name: taskTitle(t, task.title),
          message: t('checklists.task.deleteMessage'),
        },
        () => deleteTask.mutate({ params: { propertyId, taskId: task.id } }),
      ),
    ],
  };
}
