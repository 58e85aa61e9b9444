import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditCleaning } from '@/api/cleanings';
import { type CleaningDetail, detailsInput } from '@/contract/cleanings/shapes';

import { changedFields } from '../fields/changed-fields';
import { StepperField } from '../fields/stepper-field';
import { SwitchField } from '../fields/switch-field';
import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';
import { Stack } from '../layout';

interface DetailsSheetProps {
  cleaning: CleaningDetail;
  onClose: () => void;
}

export function DetailsSheet({ cleaning, onClose }: DetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const save = useEditCleaning({ inline: true, onSuccess: onClose });
  const { control, formState, handleSubmit } = useZodForm(detailsInput, detailsInput.parse(cleaning));
  const { dirtyFields, isDirty } = formState;
  // Only what was changed is sent, since sync leaves alone whatever has been set by hand.
  const submit = handleSubmit((details) =>
    save.mutate({ params: { cleaningId: cleaning.id }, body: changedFields(details, dirtyFields) }),
  );
  return (
    <FormSheet
      title={t('cleanings.detail.editDetails')}
      dirty={isDirty}
      onClose={onClose}
      saving={save}
      onSubmit={submit}
    >
      <Stack gap="none">
        <StepperField control={control} name="guests" icon="people-outline" label={t('cleanings.guests')} />
        <SwitchField control={control} name="pet" icon="paw-outline" label={t('cleanings.pet')} />
        <SwitchField control={control} name="baby" icon="happy-outline" label={t('cleanings.baby')} />
      </Stack>
      <TextField
        control={control}
        name="note"
        label={t('cleanings.detail.note')}
        hint={t('cleanings.detail.noteHint')}
        multiline
      />
    </FormSheet>
  );
}
