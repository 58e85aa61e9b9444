import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamMember } from '@/contract/teams/shapes';
import { matchesSearch } from '@/utils/matches-search';

import { Avatar } from '../avatar';
import { CheckRow } from '../check-row';
import { Stack } from '../layout';
import { List } from '../list';
import { NoMatches } from '../no-matches';
import { SearchField, WORTH_SEARCHING } from '../search-field';
import { Sheet } from '../sheet';
import { cleanersFirst } from './by-role';
import { useMemberLabel } from './use-member-label';

interface MemberSheetProps {
  title: string;
  subtitle?: string;
  members: TeamMember[];
  chosenId?: string | null;
  busy?: boolean;
  footer?: ReactNode;
  onChoose: (member: TeamMember) => void;
  onClose: () => void;
}

export function MemberSheet({ members, chosenId, busy, onChoose, ...sheet }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const labelOf = useMemberLabel();
  const [search, setSearch] = useState('');
  const shown = cleanersFirst(members).filter(({ name }) => matchesSearch(search, name));

  const rowOf = (member: TeamMember): ReactElement => (
    <CheckRow
      key={member.id}
      kind="radio"
      leading={<Avatar name={member.name} size={36} />}
      label={labelOf(member)}
      hint={member.status === 'invited' ? t('teams.invited') : t(`teams.roles.${member.role}`)}
      checked={member.id === chosenId}
      disabled={busy}
      onChange={() => onChoose(member)}
    />
  );

  return members.length < WORTH_SEARCHING ? (
    <Sheet {...sheet}>
      <Stack gap="none">{shown.map(rowOf)}</Stack>
    </Sheet>
  ) : (
    <Sheet {...sheet} fill header={<SearchField value={search} onChange={setSearch} />}>
      <List layout="rows" items={shown} keyOf={({ id }) => id} renderItem={rowOf} empty={<NoMatches />} />
    </Sheet>
  );
}
