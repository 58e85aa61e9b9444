import { useMembers, useOrganisations } from '@/api/teams';
import { useChosenOrganisation } from '@/store/organisation';
import { useUser } from '@/store/session';

import type { MenuAction } from '../action-menu';
import { useTeamChat } from './use-team-chat';

/** Whom the user can start a chat with: an organiser's team, or the organisations that a cleaner works for. */
export function useContacts(): MenuAction[] {
  const cleans = useUser().role === 'cleaner';
  const { organisation } = useChosenOrganisation();
  const employers = useOrganisations().data?.organisations;
  const team = useMembers(
    !cleans && organisation ? { params: { organisationId: organisation.id } } : undefined,
  );
  const chat = useTeamChat();

  const contacts = cleans
    ? employers?.map(({ membershipId, name, role }) => ({ id: membershipId, name, role }))
    : team.data?.members.filter(({ id, status }) => status === 'active' && id !== organisation?.membershipId);
  return (contacts ?? [])
    .filter(({ role }) => role !== 'owner')
    .map(({ id, name }) => ({
      label: name,
      icon: cleans ? 'business-outline' : 'person-outline',
      onPress: () => chat.open(id),
    }));
}
