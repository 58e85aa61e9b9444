import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseOrganisation, useLeaveOrganisation, useRenameOrganisation } from '@/api/teams';
import * as calls from '@/contract/calls';
import type { Organisation } from '@/contract/teams/shapes';

import { ActionMenu } from '../action-menu';
import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';
import { ListRow } from '../list-row';
import { toast } from '../toast';
import { confirmParting } from './confirm-parting';

interface RenameSheetProps {
  organisation: Organisation;
  onClose: () => void;
}

function RenameSheet({ organisation, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(calls.renameOrganisation.body, { name: organisation.name });
  const rename = useRenameOrganisation({ onSuccess: onClose });
  const save = form.handleSubmit((body) =>
    rename.mutate({ params: { organisationId: organisation.id }, body }),
  );
  return (
    <FormSheet
      title={t('teams.organisations.rename')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      saving={rename}
      onSubmit={save}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('teams.organisations.name')}
        hint={t('teams.organisations.nameHint')}
        icon="business-outline"
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={() => save()}
      />
    </FormSheet>
  );
}

export function OrganisationRow({ organisation }: { organisation: Organisation }): ReactElement {
  const { t } = useTranslation();
  const { id: organisationId, name, role, lastOwner } = organisation;
  const [renaming, setRenaming] = useState(false);
  const way = lastOwner ? 'close' : 'leave';
  const onSuccess = (): void => toast(t(`offboarding.${way}.done`, { name }));
  const ways = { leave: useLeaveOrganisation({ onSuccess }), close: useCloseOrganisation({ onSuccess }) };

  async function askToGo(): Promise<void> {
    if (await confirmParting(t, way, name)) ways[way].mutate({ params: { organisationId } });
  }

  const menu = (
    <ActionMenu
      title={name}
      label={t('teams.organisations.menu', { name })}
      actions={[
        role === 'owner' && {
          label: t('teams.organisations.rename'),
          icon: 'create-outline',
          onPress: () => setRenaming(true),
        },
        {
          label: t(`offboarding.${way}.action`),
          hint: lastOwner ? t('offboarding.close.hint') : undefined,
          icon: lastOwner ? 'trash-outline' : 'exit-outline',
          danger: true,
          onPress: askToGo,
        },
      ]}
    />
  );
  return (
    <>
      <ListRow
        icon="business-outline"
        tone="primary"
        title={name}
        subtitle={t(`teams.roles.${role}`)}
        action={menu}
      />
      {renaming && <RenameSheet organisation={organisation} onClose={() => setRenaming(false)} />}
    </>
  );
}
