import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useInviteMember } from '@/api/teams';
import type { Property } from '@/contract/properties/shapes';
import { type InvitationInput, invitationInput, type TeamMember } from '@/contract/teams/shapes';
import { useFormat } from '@/utils/use-format';

import { Button } from '../button';
import { confirm } from '../confirm';
import { useDiscardGuard } from '../discard-guard';
import { ErrorNote } from '../error-note';
import { ChooseButton } from '../fields/chosen-value';
import { Field } from '../fields/field';
import { PhoneField } from '../fields/phone-field';
import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { Stack } from '../layout';
import { Page } from '../page';
import { SwitchRow } from '../switch-row';
import { Text } from '../text';
import { toast } from '../toast';
import { ManagedPropertiesSheet } from './managed-properties-sheet';
import { OwnStaffButton } from './own-staff-button';
import { useManagedLabel } from './use-managed-label';

interface ManagedFieldProps {
  organisationId: string;
  propertyIds: string[];
  onChange: (propertyIds: string[]) => void;
}

function ManagedField({ organisationId, propertyIds, onChange }: ManagedFieldProps): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const shown = useManagedLabel(organisationId, propertyIds);
  const label = t('teams.managed.title');

  function save(chosen: string[]): void {
    onChange(chosen);
    setChoosing(false);
  }

  return (
    <Field label={label}>
      <ChooseButton
        label={label}
        icon="home-outline"
        shown={propertyIds.length > 0 ? shown : undefined}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ManagedPropertiesSheet
          organisationId={organisationId}
          propertyIds={propertyIds}
          onSave={save}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}

interface InviteFormProps {
  organisationId: string;
  mayInviteManagers: boolean;
  /** The property that the invitation is for. */
  property?: Pick<Property, 'id' | 'name' | 'defaultCleanerId'>;
}

export function InviteForm({ organisationId, mayInviteManagers, property }: InviteFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { control, formState, handleSubmit, setValue } = useZodForm(invitationInput, {
    phone: '',
    name: '',
    role: 'cleaner',
  });
  const role = useWatch({ control, name: 'role' }) ?? 'cleaner';
  const [chosenIds, setChosenIds] = useState<string[]>();
  // A property that has a default cleaner keeps them, unless the inviter says otherwise.
  const propertyIds =
    chosenIds ?? (property && (role === 'manager' || !property.defaultCleanerId) ? [property.id] : []);
  const otherRole = role === 'cleaner' ? 'manager' : 'cleaner';
  const release = useDiscardGuard(formState.isDirty);
  const invite = useInviteMember({
    onSuccess({ phone }) {
      release();
      navigation.goBack();
      toast(t('teams.invite.sent', { phone: format.phone(phone) }));
    },
  });

  async function send(body: InvitationInput): Promise<void> {
    const rightNumber = await confirm({
      title: t('teams.invite.question', { phone: format.phone(body.phone) }),
      message: t('teams.invite.warning'),
      confirmLabel: t('teams.invite.confirm'),
      cancelLabel: t('teams.invite.correct'),
    });
    if (rightNumber) invite.mutate({ params: { organisationId }, body: { ...body, propertyIds } });
  }

  function fillIn({ phone, name }: TeamMember): void {
    setValue('phone', phone, { shouldValidate: true });
    setValue('name', name);
  }

  function switchRole(): void {
    setValue('role', otherRole);
    setChosenIds(undefined);
  }

  return (
    <Page
      layout="form"
      footer={
        <Button
          icon="paper-plane-outline"
          label={t('teams.invite.send')}
          loading={invite.isPending}
          onPress={handleSubmit(send)}
        />
      }
    >
      <Stack gap="xs">
        <Text variant="title">{t(`teams.invite.${role}.title`)}</Text>
        <Text tone="muted">
          {t(role === 'cleaner' ? 'teams.invite.explanation' : 'teams.rights.manager')}
        </Text>
      </Stack>
      {role === 'cleaner' && <OwnStaffButton organisationId={organisationId} onChoose={fillIn} />}
      <PhoneField
        control={control}
        name="phone"
        label={t('teams.invite.phone')}
        autoFocus
        autoComplete="off"
      />
      <ErrorNote error={invite.error} />
      <TextField
        control={control}
        name="name"
        label={t('teams.invite.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
      />
      {role === 'manager' && (
        <ManagedField organisationId={organisationId} propertyIds={propertyIds} onChange={setChosenIds} />
      )}
      {role === 'cleaner' && property && (
        <SwitchRow
          label={t('teams.invite.makeDefault', { name: property.name })}
          hint={t('properties.team.defaultHint')}
          value={propertyIds.length > 0}
          onChange={(on) => setChosenIds(on ? [property.id] : [])}
        />
      )}
      {mayInviteManagers && (
        <Button variant="link" label={t(`teams.invite.${otherRole}.instead`)} onPress={switchRole} />
      )}
    </Page>
  );
}
