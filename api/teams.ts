import * as offboarding from '@/contract/offboarding/calls';
import * as portfolio from '@/contract/portfolio/calls';
import * as calls from '@/contract/teams/calls';

import { refreshTopics } from './cache';
import { readHook, writeHook } from './query';

/** Screens that follow take the organisation from the list, so the write is not over until the list has it. */
const awaitList = { onSuccess: () => refreshTopics(['organisations']) };

export const useOrganisations = readHook(calls.listOrganisations, { offline: true });
export const useCreateOrganisation = writeHook(calls.createOrganisation, { ...awaitList, inline: true });
export const useRenameOrganisation = writeHook(calls.renameOrganisation, { inline: true });
export const useMembers = readHook(calls.listMembers, { offline: true });
export const useInviteMember = writeHook(portfolio.inviteMember, { inline: true });
export const useAcceptInvitation = writeHook(calls.acceptInvitation, awaitList);
export const useDeclineInvitation = writeHook(offboarding.declineInvitation, awaitList);
export const useResendInvitation = writeHook(calls.resendInvitation);
export const useMember = readHook(calls.getMember);
export const useChangeMember = writeHook(calls.changeMember);
export const useRemoveMember = writeHook(offboarding.removeMember);
export const useLeaveOrganisation = writeHook(offboarding.leaveOrganisation, awaitList);
export const useCloseOrganisation = writeHook(offboarding.closeOrganisation, awaitList);
export const useHandovers = readHook(offboarding.listHandovers);
export const useDeleteAccount = writeHook(offboarding.deleteAccount, { inline: true });

/** A host with one place is spared what only several need. */
export function useHasSeveralProperties(organisationId: string | undefined): boolean {
  const organisations = useOrganisations().data?.organisations ?? [];
  return organisations.some(({ id, propertyCount }) => id === organisationId && propertyCount > 1);
}
