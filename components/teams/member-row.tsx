import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamMember } from '@/contract/teams/shapes';
import { useUser } from '@/store/session';
import { useFormat } from '@/utils/use-format';

import { Avatar } from '../avatar';
import { ListRow } from '../list-row';
import { Pill } from '../pill';

/** What to call a member in a list: a bare number is spaced for reading, and the reader is marked. */
export function useMemberLabel(): (member: TeamMember) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const reader = useUser();
  return ({ name, phone }) => {
    if (phone === reader.phone) return t('teams.you', { name });
    return name === phone ? format.phone(phone) : name;
  };
}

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
