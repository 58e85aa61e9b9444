import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateAccount } from '@/api/accounts';
import * as calls from '@/contract/calls';
import { updateUser } from '@/store/session';

import { OwnNameField } from '../fields/own-name-field';
import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';

const nameShape = calls.updateAccount.body.pick({ name: true }).required();

export function NameSheet({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(nameShape, { name });
  const update = useUpdateAccount({ inline: true, onSuccess: updateUser });
  const submit = form.handleSubmit((body) => update.mutate({ body }, { onSuccess: onClose }));

  return (
    <FormSheet
      title={t('settings.changeName')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      saving={update}
      onSubmit={() => submit()}
    >
      <OwnNameField control={form.control} name="name" autoFocus onSubmitEditing={() => submit()} />
    </FormSheet>
  );
}
