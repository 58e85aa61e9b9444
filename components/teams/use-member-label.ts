import { useTranslation } from 'react-i18next';

import type { TeamMember } from '@/contract/teams/shapes';
import { useUser } from '@/store/session';
import { useFormat } from '@/utils/use-format';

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
