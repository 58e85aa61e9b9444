import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { remarkInput } from '@/contract/cleanings/shapes';

import { Button } from '../button';
import { Chip, ChipRow } from '../chip';
import { ErrorNote } from '../error-note';
import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { Sheet } from '../sheet';
import type { Saving } from '../submit-button';
import { Text } from '../text';

interface RemarkSheetProps {
  title: string;
  /** What follows from saying no. */
  message: string;
  fieldLabel: string;
  confirmLabel: string;
  /** Usual reasons, a tap away. */
  reasons?: string[];
  sending: Saving;
  onSend: (note: string) => void;
  onClose: () => void;
}

/** Says no to a job or a proposal, with a few words on why. */
export function RemarkSheet({
  message,
  fieldLabel,
  confirmLabel,
  reasons,
  sending,
  onSend,
  ...sheet
}: RemarkSheetProps): ReactElement {
  const { control, formState, handleSubmit, setValue } = useZodForm(remarkInput, { note: '' });
  const typed = useWatch({ control, name: 'note' });
  const send = handleSubmit(({ note }) => onSend(note));
  return (
    <Sheet
      {...sheet}
      dirty={formState.dirtyFields.note}
      footer={<Button variant="danger" label={confirmLabel} loading={sending.isPending} onPress={send} />}
    >
      <Text tone="secondary">{message}</Text>
      {reasons && (
        <ChipRow wrap>
          {reasons.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              selected={reason === typed}
              onPress={() => setValue('note', reason === typed ? '' : reason)}
            />
          ))}
        </ChipRow>
      )}
      <TextField control={control} name="note" label={fieldLabel} multiline />
      <ErrorNote error={sending.error} />
    </Sheet>
  );
}
