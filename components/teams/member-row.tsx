import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamMember } from '@/contract/teams/shapes';
import { useFormat } from '@/utils/use-format';

import { Avatar } from '../avatar';
import { ListRow } from '../list-row';
import { Pill } from '../pill';
import { useMemberLabel } from './use-member-label';

interface MemberRowProps {
  member: TeamMember;
  /** By default a manager's number of properties, and anybody else's phone number. */
  subtitle?: string;
  action?: ReactNode;
}

export function MemberRow({ member, subtitle, action }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const title = useMemberLabel()(member);
  const usual =
    member.role === 'manager'
      ? t('properties.count', { count: member.propertyIds.length })
      : format.phone(member.phone);
  return (
    <ListRow
      leading={<Avatar name={member.name} size={40} />}
      title={title}
      subtitle={subtitle ?? (usual === title ? null : usual)}
      trailing={member.status === 'invited' && !action && <Pill tone="amber" label={t('teams.invited')} />}
      action={action}
      chevron={member.status === 'active' && !action}
      onPress={() => navigation.navigate('Member', { membershipId: member.id })}
    />
  );
}
