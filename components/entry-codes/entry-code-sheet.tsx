import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetEntryCode } from '@/api/entry-codes';
import { entryCodeInput } from '@/contract/entry-codes/shapes';

import { Button } from '../button';
import { confirm } from '../confirm';
import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';
import { toast } from '../toast';

interface EntryCodeSheetProps {
  propertyId: string;
  hasCode: boolean;
  onClose: () => void;
}

const filledIn = entryCodeInput.extend({ code: entryCodeInput.shape.code.min(1) });

export function EntryCodeSheet({ propertyId, hasCode, onClose }: EntryCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useZodForm(filledIn, { code: '' });
  const setCode = useSetEntryCode({
    onSuccess(_, { body }) {
      if (body.code) toast(t('entryCodes.form.saved'));
      onClose();
    },
  });
  const save = handleSubmit((body) => setCode.mutate({ params: { propertyId }, body }));

  async function confirmRemoval(): Promise<void> {
    const confirmed = await confirm({
      title: t('entryCodes.remove.title'),
      message: t('entryCodes.remove.message'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (confirmed) setCode.mutate({ params: { propertyId }, body: { code: '' } });
  }

  return (
    <FormSheet
      title={t('entryCodes.form.title')}
      dirty={formState.isDirty}
      onClose={onClose}
      saving={setCode}
      onSubmit={save}
    >
      <TextField
        control={control}
        name="code"
        label={t('entryCodes.title')}
        hint={t('entryCodes.form.hint')}
        icon="key-outline"
        autoFocus
        autoCapitalize="none"
        // Neither the keyboard nor the browser should learn it.
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={save}
      />
      {hasCode && (
        <Button variant="dangerLink" label={t('entryCodes.remove.action')} onPress={confirmRemoval} />
      )}
    </FormSheet>
  );
}
