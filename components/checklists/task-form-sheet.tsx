import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { frequency, type Room, taskDetails } from '@/contract/checklists/shapes';
import { roomName } from '@/locales/checklist-words';

import { PickerField } from '../fields/picker-field';
import { SwitchField } from '../fields/switch-field';
import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';
import type { Saving } from '../submit-button';

/** Without a room, a library task goes to its usual ones. */
const taskForm = taskDetails.extend({ roomId: taskDetails.shape.roomId.nullable() });
export type TaskFormValues = z.infer<typeof taskForm>;

interface TaskFormSheetProps {
  title: string;
  initial: TaskFormValues;
  rooms: Room[];
  /** Names a library task's usual rooms, and offers them as one choice. */
  usualRooms?: string;
  /** The words are still the library's. */
  translated: boolean;
  frequencyHint?: string;
  saving: Saving;
  onSave: (values: TaskFormValues) => void;
  onClose: () => void;
}

export function TaskFormSheet({
  initial,
  rooms,
  usualRooms,
  translated,
  frequencyHint,
  onSave,
  ...sheet
}: TaskFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useZodForm(taskForm, initial);
  const roomOptions = [
    ...(usualRooms ? [{ value: null, label: usualRooms }] : []),
    ...rooms
      .map((room) => ({ value: room.id, label: roomName(t, room.name) }))
      .filter(({ label }) => label !== usualRooms),
  ];
  return (
    <FormSheet dirty={formState.isDirty} onSubmit={handleSubmit(onSave)} {...sheet}>
      <TextField
        control={control}
        name="title"
        label={t('checklists.task.title')}
        hint={translated ? t('checklists.task.translated') : undefined}
        icon="checkbox-outline"
        autoFocus={initial.title === ''}
      />
      <PickerField
        control={control}
        name="roomId"
        label={t('checklists.task.room')}
        icon="home-outline"
        options={roomOptions}
      />
      <PickerField
        control={control}
        name="frequency"
        label={t('checklists.task.frequency')}
        hint={frequencyHint}
        icon="repeat"
        options={frequency.options.map((value) => ({ value, label: t(`checklists.frequency.${value}`) }))}
      />
      <SwitchField
        control={control}
        name="photoRequired"
        label={t('checklists.task.photoRequired')}
        hint={t('checklists.task.photoHint')}
        icon="camera-outline"
      />
    </FormSheet>
  );
}
