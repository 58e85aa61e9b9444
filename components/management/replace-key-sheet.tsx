import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplaceConnectionKey } from '@/api/management';
import { type Connection, credentialsForm } from '@/contract/management/shapes';

import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';
import { toast } from '../toast';
import { KeyFields } from './key-fields';

interface ReplaceKeySheetProps {
  connection: Connection;
  onClose: () => void;
}

export function ReplaceKeySheet({ connection: { id, vendor }, onClose }: ReplaceKeySheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(credentialsForm, { vendor, key: '', secret: '' });
  const replace = useReplaceConnectionKey({
    onSuccess() {
      toast(t('management.keys.replaced'));
      onClose();
    },
  });
  const submit = form.handleSubmit((body) => replace.mutate({ params: { connectionId: id }, body }));

  return (
    <FormSheet
      title={t('management.keys.replace')}
      subtitle={t('management.keys.replaceHint')}
      dirty={form.formState.isDirty}
      saving={replace}
      onSubmit={submit}
      onClose={onClose}
    >
      <KeyFields vendor={vendor} form={form} onSubmit={submit} onChangeText={replace.reset} />
    </FormSheet>
  );
}
