import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddTask, useEditTask } from '@/api/checklists';
import type { Room, Task } from '@/contract/checklists/shapes';
import { taskTitle } from '@/locales/checklist-words';
import { useFormat } from '@/utils/use-format';

import { TaskFormSheet, type TaskFormValues } from './task-form-sheet';

interface TaskSheetProps {
  propertyId: string;
  rooms: Room[];
  room: Room;
  /** Left out to add one. */
  task?: Task;
  onClose: () => void;
}

const BLANK = { title: '', frequency: 'every', photoRequired: false, lastDoneOn: null } as const;

export function TaskSheet({ propertyId, rooms, room, task, onClose }: TaskSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const add = useAddTask({ onSuccess: onClose });
  const edit = useEditTask({ onSuccess: onClose });
  const { title, frequency, photoRequired, lastDoneOn } = task ?? BLANK;

  const save = (values: TaskFormValues): void => {
    const body = { ...values, roomId: values.roomId ?? room.id };
    if (task) edit.mutate({ params: { propertyId, taskId: task.id }, body });
    else add.mutate({ params: { propertyId }, body });
  };

  return (
    <TaskFormSheet
      title={t(task ? 'checklists.task.edit' : 'checklists.task.add')}
      initial={{ roomId: room.id, title: taskTitle(t, title), frequency, photoRequired }}
      rooms={rooms}
      translated={typeof title !== 'string'}
      frequencyHint={lastDoneOn ? t('checklists.task.lastDone', { day: format.date(lastDoneOn) }) : undefined}
      saving={task ? edit : add}
      onSave={save}
      onClose={onClose}
    />
  );
}
