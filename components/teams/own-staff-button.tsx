import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembers, useOrganisations } from '@/api/teams';
import type { TeamMember } from '@/contract/teams/shapes';

import { Button } from '../button';
import { MemberSheet } from './member-sheet';

interface OwnStaffButtonProps {
  /** The organisation that they would join. */
  organisationId: string;
  onChoose: (cleaner: TeamMember) => void;
}

/** Spares a cleaning firm typing its staff's numbers again in a host's organisation. */
export function OwnStaffButton({ organisationId, onChoose }: OwnStaffButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const firm = useOrganisations().data?.organisations.find(
    ({ id, role }) => role === 'owner' && id !== organisationId,
  );
  const members = useMembers(firm && { params: { organisationId: firm.id } }).data?.members ?? [];
  const staff = members.filter(({ role }) => role === 'cleaner');
  if (!firm || staff.length === 0) return null;

  function choose(cleaner: TeamMember): void {
    setOpen(false);
    onChoose(cleaner);
  }

  return (
    <>
      <Button
        variant="tinted"
        icon="people-outline"
        label={t('teams.invite.fromFirm', { name: firm.name })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <MemberSheet title={firm.name} members={staff} onChoose={choose} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
