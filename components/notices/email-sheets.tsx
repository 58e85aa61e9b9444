import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestEmailCode, useVerifyEmail } from '@/api/accounts';
import * as calls from '@/contract/calls';
import { updateUser } from '@/store/session';

import { Button } from '../button';
import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';
import { toast } from '../toast';

interface StepProps {
  email: string;
  onClose: () => void;
}

/** Asks for an address, and then for the code that was sent to it. */
export function EmailSheets({ onClose }: Pick<StepProps, 'onClose'>): ReactElement {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  return sent ? (
    <CodeSheet email={email} onClose={onClose} onBack={() => setStep({ email, sent: false })} />
  ) : (
    <AddressSheet
      email={email}
      onClose={onClose}
      onSent={(sentTo) => setStep({ email: sentTo, sent: true })}
    />
  );
}

function AddressSheet({
  email,
  onClose,
  onSent,
}: StepProps & { onSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useZodForm(calls.requestEmailCode.body, { email });
  const request = useRequestEmailCode({ onSuccess: (_, { body }) => onSent(body.email) });
  const submit = handleSubmit((body) => request.mutate({ body }));
  return (
    <FormSheet
      title={t('notices.email.add')}
      dirty={formState.isDirty}
      onClose={onClose}
      saving={request}
      submitLabel={t('notices.email.sendCode')}
      onSubmit={submit}
    >
      <TextField
        control={control}
        name="email"
        label={t('notices.email.address')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}

function CodeSheet({ email, onClose, onBack }: StepProps & { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(calls.verifyEmail.body, { email, code: '' });
  const verify = useVerifyEmail({
    async onSuccess(user) {
      await updateUser(user);
      onClose();
      toast(t('notices.email.confirmed'));
    },
  });
  const submit = handleSubmit((body) => verify.mutate({ body }));
  return (
    <FormSheet
      title={t('notices.email.codeTitle')}
      subtitle={t('notices.email.codeSent', { email })}
      dirty
      onClose={onClose}
      saving={verify}
      submitLabel={t('notices.email.confirm')}
      onSubmit={submit}
    >
      <TextField
        control={control}
        name="code"
        label={t('notices.email.code')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <Button variant="link" label={t('notices.email.startAgain')} onPress={onBack} />
    </FormSheet>
  );
}
