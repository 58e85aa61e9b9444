import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateAccount } from '@/api/accounts';
import { Button } from '@/components/button';
import { ChoiceCard } from '@/components/choice-card';
import { ErrorNote } from '@/components/error-note';
import { Field } from '@/components/fields/field';
import { OwnNameField } from '@/components/fields/own-name-field';
import { useZodForm } from '@/components/fields/use-zod-form';
import { Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { type UserRole, userRole } from '@/contract/accounts/shapes';
import * as calls from '@/contract/calls';
import { signOut, updateUser, useUser } from '@/store/session';

const welcomeShape = calls.updateAccount.body.pick({ role: true, name: true }).required();

const ROLE_ICONS = { organiser: 'home-outline', cleaner: 'sparkles-outline' } as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const form = useZodForm(welcomeShape, { role: user.role ?? undefined, name: user.name ?? '' });
  const { field: chosen, fieldState } = useController({ control: form.control, name: 'role' });
  const update = useUpdateAccount({ inline: true, onSuccess: updateUser });
  const submit = form.handleSubmit((body) => update.mutate({ body }));

  function choose(role: UserRole): void {
    chosen.onChange(role);
    if (!form.getValues('name')) form.setFocus('name');
  }

  return (
    <Screen
      title={t('shell.welcome.title')}
      layout="form"
      footer={
        <Button label={t('shell.welcome.submit')} loading={update.isPending} onPress={() => submit()} />
      }
    >
      <Stack gap="xs">
        <Text variant="title">{t('shell.welcome.question')}</Text>
        <Text tone="muted">{t('shell.welcome.canSwitch')}</Text>
      </Stack>
      <Field error={fieldState.error && t('shell.welcome.chooseRole')}>
        <Stack role="radiogroup" aria-label={t('shell.welcome.question')}>
          {userRole.options.map((role) => (
            <ChoiceCard
              key={role}
              icon={ROLE_ICONS[role]}
              title={t(`shell.welcome.${role}.title`)}
              description={t(`shell.welcome.${role}.body`)}
              selected={chosen.value === role}
              onPress={() => choose(role)}
            />
          ))}
        </Stack>
      </Field>
      <OwnNameField
        control={form.control}
        name="name"
        hint={t('shell.welcome.nameHint')}
        onSubmitEditing={() => submit()}
      />
      <ErrorNote error={update.error} />
      <Button variant="link" label={t('shell.welcome.otherNumber')} onPress={signOut} />
    </Screen>
  );
}
