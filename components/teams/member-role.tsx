import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeMember } from '@/api/teams';
import type { MemberDetail } from '@/contract/teams/member-detail';
import type { MemberRole } from '@/contract/teams/shapes';

import { ActionSheet } from '../action-menu';
import { confirm } from '../confirm';
import { InfoRow } from '../info-row';
import { ManagedPropertiesSheet } from './managed-properties-sheet';
import { useManagedLabel } from './use-managed-label';

/** A member's role, and a manager's properties. An owner taps either to change it. */
export function MemberRoleRows({ member }: { member: MemberDetail }): ReactElement {
  const { t } = useTranslation();
  const { id, name, role, status, organisationId, propertyIds, changeable } = member;
  const [sheet, setSheet] = useState<'role' | 'properties'>();
  const close = (): void => setSheet(undefined);
  const change = useChangeMember({ onSuccess: close });
  const managed = useManagedLabel(organisationId, propertyIds);
  const params = { membershipId: id };

  async function make(newRole: Exclude<MemberRole, 'manager'>): Promise<void> {
    const agreed = await confirm({
      title: t(`teams.make.${newRole}.question`, { name }),
      message: t(`teams.rights.${newRole}`),
      confirmLabel: t(`teams.make.${newRole}.action`),
    });
    if (agreed) change.mutate({ params, body: { role: newRole } });
  }

  return (
    <>
      <InfoRow
        icon="shield-checkmark-outline"
        caption={t('teams.member.role')}
        value={t(`teams.roles.${role}`)}
        onPress={changeable ? () => setSheet('role') : undefined}
      />
      {role === 'manager' && (
        <InfoRow
          icon="home-outline"
          caption={t('teams.managed.title')}
          value={managed}
          onPress={changeable ? () => setSheet('properties') : undefined}
        />
      )}
      <ActionSheet
        visible={sheet === 'role'}
        title={name}
        onClose={close}
        actions={[
          role !== 'cleaner' && {
            label: t('teams.make.cleaner.action'),
            hint: t('teams.rights.cleaner'),
            icon: 'sparkles-outline',
            onPress: () => make('cleaner'),
          },
          role !== 'manager' && {
            label: t('teams.make.manager.action'),
            hint: t('teams.rights.manager'),
            icon: 'briefcase-outline',
            onPress: () => setSheet('properties'),
          },
          role !== 'owner' &&
            status === 'active' && {
              label: t('teams.make.owner.action'),
              hint: t('teams.rights.owner'),
              icon: 'key-outline',
              onPress: () => make('owner'),
            },
        ]}
      />
      {sheet === 'properties' && (
        <ManagedPropertiesSheet
          organisationId={organisationId}
          propertyIds={propertyIds}
          saving={change.isPending}
          onSave={(chosen) => change.mutate({ params, body: { role: 'manager', propertyIds: chosen } })}
          onClose={close}
        />
      )}
    </>
  );
}
