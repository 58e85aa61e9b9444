import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddConnection } from '@/api/management';
import { useDiscardGuard } from '@/components/discard-guard';
import { useZodForm } from '@/components/fields/use-zod-form';
import { KeyFields } from '@/components/management/key-fields';
import { Screen } from '@/components/screen';
import { SubmitButton } from '@/components/submit-button';
import { Text } from '@/components/text';
import { credentialsForm, VENDOR_NAMES } from '@/contract/management/shapes';

import type { ScreenProps } from '../navigation/routes';

export function AddConnectionScreen({ route, navigation }: ScreenProps<'AddConnection'>): ReactNode {
  const { t } = useTranslation();
  const { organisationId, vendor, ...origin } = route.params;
  const form = useZodForm(credentialsForm, { vendor, key: '', secret: '' });
  const release = useDiscardGuard(form.formState.isDirty);
  const add = useAddConnection({
    onSuccess({ id }) {
      release();
      navigation.replace('Connection', { connectionId: id, ...origin });
    },
  });
  const submit = form.handleSubmit((body) => add.mutate({ params: { organisationId }, body }));

  const footer = <SubmitButton label={t('management.keys.submit')} saving={add} onPress={submit} />;
  return (
    <Screen title={t('management.connectTo', { name: VENDOR_NAMES[vendor] })} layout="form" footer={footer}>
      <Text variant="cardTitle">{t('management.keys.where')}</Text>
      <KeyFields vendor={vendor} form={form} onSubmit={submit} onChangeText={add.reset} />
    </Screen>
  );
}
