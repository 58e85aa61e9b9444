import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestEmailCode, useVerifyEmail } from '@/api/notices';
import * as calls from '@/contract/calls';
import { updateUser } from '@/store/session';

import { Button } from '../button';
import { ErrorNote } from '../error-note';
import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { Sheet } from '../sheet';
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
    <Sheet
      title={t('notices.email.add')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('notices.email.sendCode')} loading={request.isPending} onPress={submit} />}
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
      <ErrorNote error={request.error} />
    </Sheet>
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
    <Sheet
      title={t('notices.email.codeTitle')}
      subtitle={t('notices.email.codeSent', { email })}
      dirty
      onClose={onClose}
      footer={
        <>
          <Button label={t('notices.email.confirm')} loading={verify.isPending} onPress={submit} />
          <Button variant="link" label={t('notices.email.startAgain')} onPress={onBack} />
        </>
      }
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
      <ErrorNote error={verify.error} />
    </Sheet>
  );
}
