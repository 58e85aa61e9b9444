import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '@/api/accounts';
import { PhoneField } from '@/components/fields/phone-field';
import { useZodForm } from '@/components/fields/use-zod-form';
import { CodeStep } from '@/components/shell/code-step';
import { SignInFrame } from '@/components/shell/sign-in-frame';
import { SubmitButton } from '@/components/submit-button';
import * as calls from '@/contract/calls';
import { useLanguage } from '@/utils/use-format';

const phoneShape = calls.requestCode.body.pick({ phone: true });

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useZodForm(phoneShape, { phone: '' });
  const requestCode = useRequestCode();

  const submit = form.handleSubmit(({ phone }) => {
    if (!requestCode.isPending) requestCode.mutate({ body: { phone, language } });
  });

  if (requestCode.isSuccess)
    return <CodeStep phone={requestCode.variables.body.phone} onBack={requestCode.reset} />;

  return (
    <SignInFrame>
      <PhoneField
        control={form.control}
        name="phone"
        label={t('shell.signIn.phone')}
        hint={t('shell.signIn.phoneHint')}
        autoComplete="tel"
        onSubmitEditing={() => submit()}
      />
      <SubmitButton label={t('shell.signIn.sendCode')} saving={requestCode} onPress={() => submit()} />
    </SignInFrame>
  );
}
