import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddRoom, useRenameRoom } from '@/api/checklists';
import { type Room, roomDetails } from '@/contract/checklists/shapes';
import { roomName } from '@/locales/checklist-words';

import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';

interface RoomSheetProps {
  propertyId: string;
  /** Left out to add one. */
  room?: Room;
  onClose: () => void;
}

export function RoomSheet({ propertyId, room, onClose }: RoomSheetProps): ReactElement {
  const { t } = useTranslation();
  const add = useAddRoom({ onSuccess: onClose });
  const rename = useRenameRoom({ onSuccess: onClose });
  const name = roomName(t, room?.name ?? '');
  const { control, handleSubmit, formState } = useZodForm(roomDetails, { name });

  const save = handleSubmit((body) => {
    if (!room) add.mutate({ params: { propertyId }, body });
    else if (body.name === name) onClose();
    else rename.mutate({ params: { propertyId, roomId: room.id }, body });
  });

  return (
    <FormSheet
      title={t(room ? 'checklists.room.rename' : 'checklists.room.add')}
      dirty={formState.isDirty}
      saving={room ? rename : add}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('checklists.room.name')}
        icon="home-outline"
        autoFocus
        onSubmitEditing={() => save()}
      />
    </FormSheet>
  );
}
