import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRequestCode, useVerifyCode } from '@/api/accounts';
import { oneTimeCode } from '@/contract/accounts/shapes';
import * as calls from '@/contract/calls';
import { startSession } from '@/store/session';
import { useFormat, useLanguage } from '@/utils/use-format';

import { Button } from '../button';
import { Callout } from '../callout';
import { ErrorNote } from '../error-note';
import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { IconTile } from '../icon-tile';
import { Stack } from '../layout';
import { Screen } from '../screen';
import { Text } from '../text';
import { font } from '../theme';
import { useHardwareBack } from '../use-hardware-back';

/** A new code ends the old one, so a slow SMS gets this long to arrive. */
const RESEND_AFTER_SECONDS = 30;

const codeShape = calls.verifyCode.body.pick({ code: true });

function ResendButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(RESEND_AFTER_SECONDS);
  const waiting = seconds > 0;

  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => setSeconds((left) => left - 1), 1000);
    return () => clearInterval(timer);
  }, [waiting]);

  return (
    <Button
      variant="link"
      label={waiting ? t('shell.code.resendIn', { seconds }) : t('shell.code.resend')}
      disabled={waiting}
      onPress={onPress}
    />
  );
}

/** The second step of signing in. A whole code is sent without a tap. */
export function CodeStep({ phone, onBack }: { phone: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const unbrokenPhone = useFormat().phone(phone).replaceAll(' ', '\u00A0');
  const form = useZodForm(codeShape, { code: '' });
  const verify = useVerifyCode({ onSuccess: startSession });
  const resend = useRequestCode();
  useHardwareBack(onBack);

  const submit = form.handleSubmit(({ code }) => {
    if (!verify.isPending) verify.mutate({ body: { phone, code, language } });
  });

  function sendAgain(channel: 'sms' | 'email'): void {
    if (resend.isPending) return;
    form.reset();
    verify.reset();
    resend.mutate({ body: { phone, language, channel } });
  }

  return (
    <Screen title={t('shell.code.title')} layout="form" onBack={onBack}>
      <Stack align="center">
        <IconTile icon="chatbubble-ellipses-outline" size={56} />
        <Text variant="lead" tone="secondary" center>
          {t('shell.code.sentTo', { phone: unbrokenPhone })}
        </Text>
      </Stack>
      <TextField
        control={form.control}
        name="code"
        label={t('shell.code.label')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={(typed) => oneTimeCode.safeParse(typed).success && submit()}
        onSubmitEditing={() => submit()}
        style={styles.code}
      />
      <ErrorNote error={verify.error ?? resend.error} />
      {resend.isSuccess && !verify.error && (
        <Callout role="status" tone="green" icon="checkmark-circle">
          {t(`shell.code.resent.${resend.variables.body.channel ?? 'sms'}`)}
        </Callout>
      )}
      <Button label={t('shell.code.submit')} loading={verify.isPending} onPress={() => submit()} />
      <Stack gap="none">
        <ResendButton key={resend.submittedAt} onPress={() => sendAgain('sms')} />
        <Button variant="link" label={t('shell.code.byEmail')} onPress={() => sendAgain('email')} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontFamily: font.semibold, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
});
