import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditCleaning } from '@/api/cleanings';
import { allows } from '@/contract/cleanings/commands';
import { type CleaningDetail, detailsInput } from '@/contract/cleanings/shapes';
import { useFormat } from '@/utils/use-format';

import { Button } from '../button';
import { ErrorNote } from '../error-note';
import { StepperField } from '../fields/stepper-field';
import { SwitchField } from '../fields/switch-field';
import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { InfoRow } from '../info-row';
import { Stack } from '../layout';
import { Section } from '../section';
import { Sheet } from '../sheet';
import { GuestRows } from './guest-rows';
import { addressOf, dotted } from './words';

export function DetailsSection({ cleaning }: { cleaning: CleaningDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [editing, setEditing] = useState(false);
  const { stayStartDay, checkoutDay, reservationCode, note } = cleaning;
  return (
    <Section
      title={t('cleanings.detail.details')}
      action={
        allows(cleaning, 'edit') && (
          <Button variant="link" label={t('common.edit')} onPress={() => setEditing(true)} />
        )
      }
    >
      <Stack gap="xs">
        <GuestRows cleaning={cleaning} />
        {stayStartDay && checkoutDay && (
          <InfoRow
            icon="calendar-outline"
            caption={t('cleanings.detail.stay')}
            value={dotted(format.dayRange(stayStartDay, checkoutDay), reservationCode)}
          />
        )}
        {note ? <InfoRow icon="chatbox-outline" caption={t('cleanings.detail.note')} value={note} /> : null}
        <InfoRow
          icon="location-outline"
          caption={t('cleanings.detail.property')}
          value={addressOf(cleaning)}
          onPress={() => navigation.navigate('Property', { propertyId: cleaning.property.id })}
        />
      </Stack>
      {editing && <DetailsSheet cleaning={cleaning} onClose={() => setEditing(false)} />}
    </Section>
  );
}

export function DetailsSheet({
  cleaning,
  onClose,
}: {
  cleaning: CleaningDetail;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const save = useEditCleaning({ inline: true, onSuccess: onClose });
  const { control, formState, handleSubmit } = useZodForm(detailsInput, detailsInput.parse(cleaning));
  const { dirtyFields, isDirty } = formState;
  // Only what was changed is sent, since sync leaves alone whatever has been set by hand.
  const submit = handleSubmit((details) => {
    const changed = Object.entries(details).filter(([field]) => dirtyFields[field as keyof typeof details]);
    save.mutate({ params: { cleaningId: cleaning.id }, body: Object.fromEntries(changed) });
  });
  return (
    <Sheet
      title={t('cleanings.detail.editDetails')}
      dirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} loading={save.isPending} onPress={submit} />}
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
      <ErrorNote error={save.error} />
    </Sheet>
  );
}
